from django import forms

from slopeday.centers.models import Center
from slopeday.office.sections.center_settings.choices import (
    list_currency_choices,
    list_timezone_choices,
)


class CenterCreationForm(forms.ModelForm[Center]):
    timezone = forms.ChoiceField(label="Time zone", choices=list_timezone_choices)
    currency = forms.ChoiceField(choices=list_currency_choices)

    class Meta:
        model = Center
        fields = ["name", "town", "timezone", "currency", "email"]
        labels = {"name": "Center name", "email": "Contact e-mail"}
        help_texts = {"email": "Families see this address."}

    fieldsets = {"Center": Meta.fields}
