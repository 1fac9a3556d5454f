from datetime import date

from django import forms
from django.core.exceptions import ValidationError
from django.utils.timezone import localdate

from slopeday.office.base.card_sales import CardSaleForm
from slopeday.office.base.fields import DateField
from slopeday.office.base.forms import CenterForm


class RentalCardEditForm(CenterForm):
    item = forms.CharField(max_length=100, help_text="Such as “Junior skis and boots”.")
    code = forms.CharField(
        max_length=40, required=False, help_text="The text of the QR code. Without it, we make one."
    )
    valid_from = DateField(label="First day", initial=localdate)
    valid_to = DateField(label="Last day")

    def clean_valid_to(self) -> date:
        valid_to: date = self.cleaned_data["valid_to"]
        if valid_to < self.cleaned_data.get("valid_from", date.min):
            raise ValidationError("The last day can’t be before the first day.")
        return valid_to


class RentalCardIssueForm(CardSaleForm, RentalCardEditForm):
    field_order = ["student"]
