from datetime import date

from django import forms
from django.core.exceptions import ValidationError

from slopeday.billing.services.validation import MAX_CREDITS, MAX_TEXT_LENGTH
from slopeday.office.base.card_sales import CardSaleForm
from slopeday.office.base.fields import DateField
from slopeday.office.base.forms import CenterForm


class PunchCardEditForm(CenterForm):
    name = forms.CharField(label="Card name", max_length=100, help_text="Such as “10-lesson card”.")
    expires_on = DateField(
        label="Last valid day", required=False, help_text="Without it, the card never expires."
    )


class PunchCardIssueForm(CardSaleForm, PunchCardEditForm):
    total = forms.IntegerField(label="Credits", min_value=1, max_value=MAX_CREDITS)

    field_order = ["student", "name", "total", "expires_on", "price_cents"]

    def clean_expires_on(self) -> date | None:
        expires_on: date | None = self.cleaned_data["expires_on"]
        if expires_on and expires_on < self.center.get_local_date():
            raise ValidationError("This day has already passed.")
        return expires_on


class CreditAdjustmentForm(CenterForm):
    sign = forms.TypedChoiceField(
        label="Change",
        choices=[(1, "Add credits"), (-1, "Take credits off")],
        coerce=int,
        initial=1,
        widget=forms.RadioSelect,
    )
    credits = forms.IntegerField(label="Number of credits", min_value=1, max_value=MAX_CREDITS)
    description = forms.CharField(
        label="Reason", max_length=MAX_TEXT_LENGTH, help_text="The family sees this on the card."
    )
