from collections.abc import Mapping, Sequence
from typing import Any

from django import forms

from slopeday.centers.models import Center
from slopeday.office.base.fields import MoneyField
from slopeday.office.base.scoping import ModelT, filter_by_center


class CenterFormMixin(forms.BaseForm):
    """Limits every model choice to the center's rows and gives money fields its currency."""

    # Field names by heading. Without it, the form is one card with no heading.
    fieldsets: Mapping[str, Sequence[str]] = {}

    def __init__(self, *args: Any, center: Center, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.center = center
        for field in self.fields.values():
            if isinstance(field, MoneyField):
                field.currency = center.currency
            if isinstance(field, forms.ModelChoiceField) and field.queryset is not None:
                if field.required and field.empty_label:
                    field.empty_label = "Choose…"
                field.queryset = filter_by_center(field.queryset, center)


class CenterForm(CenterFormMixin, forms.Form):
    pass


class CenterModelForm(CenterFormMixin, forms.ModelForm[ModelT]):
    pass
