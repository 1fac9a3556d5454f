from typing import Any

from django import forms
from django.core.exceptions import ValidationError

from slopeday.centers.models import Center, Feature
from slopeday.office.base.forms import CenterModelForm
from slopeday.office.sections.center_settings.choices import (
    list_currency_choices,
    list_timezone_choices,
)
from slopeday.office.sections.center_settings.logo import LogoField


class CenterSettingsForm(CenterModelForm[Center]):
    features = forms.MultipleChoiceField(
        label="What families can use",
        choices=Feature.choices,
        required=False,
        widget=forms.CheckboxSelectMultiple,
        help_text="What you switch off disappears from the app. Nothing is deleted.",
    )
    timezone = forms.ChoiceField(
        label="Time zone",
        choices=list_timezone_choices,
        help_text="Fixed once you have published a lesson.",
    )
    currency = forms.ChoiceField(
        choices=list_currency_choices, help_text="Fixed once you have a price or an invoice."
    )
    new_logo = LogoField(
        label="Logo", required=False, help_text="A square PNG, JPEG or WebP of up to 5 MB."
    )
    remove_logo = forms.BooleanField(label="Remove the logo", required=False)

    fieldsets = {
        "In the app": ["features", "cancel_window_hours", "timezone"],
        "Contact": ["name", "town", "email", "phone", "address"],
        "Branding": ["brand_color", "new_logo", "remove_logo"],
        "Invoices": ["currency", "tax_rate", "tax_number", "iban", "payment_instructions"],
    }

    class Meta:
        model = Center
        fields = [
            "name",
            "town",
            "email",
            "phone",
            "address",
            "features",
            "cancel_window_hours",
            "timezone",
            "brand_color",
            "currency",
            "tax_rate",
            "tax_number",
            "iban",
            "payment_instructions",
        ]
        labels = {"cancel_window_hours": "Cancel window (hours)"}
        help_texts = {
            "cancel_window_hours": "Families can cancel until this long before a lesson.",
            "email": "Replies to your e-mails go here.",
            "brand_color": "Used on sign-in, e-mails, rental cards and invoices.",
            "tax_rate": "Prices include tax. Issued invoices keep their rate.",
            "payment_instructions": "Shown on every open invoice.",
        }
        widgets = {"brand_color": forms.ColorInput, "phone": forms.TelInput}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        # A center keeps its currency or zone after that has left the list of current ones.
        for name in ["currency", "timezone"]:
            field: Any = self.fields[name]
            if not field.valid_value(self.initial[name]):
                field.choices = [*field.choices, (self.initial[name], self.initial[name])]

    def clean_timezone(self) -> str:
        timezone: str = self.cleaned_data["timezone"]
        if timezone != self.center.timezone and self.center.slots.exists():
            raise ValidationError(
                f"Your lessons were published in {self.center.timezone} time. "
                "Another zone would shift them all."
            )
        return timezone

    def clean_currency(self) -> str:
        currency: str = self.cleaned_data["currency"]
        if currency != self.center.currency and (
            self.center.invoices.exists() or self.center.slots.filter(price_cents__gt=0).exists()
        ):
            raise ValidationError(
                f"Your prices and invoices are in {self.center.currency}. "
                "Another currency would change what they are worth."
            )
        return currency
