"""Search-as-you-type fields for families and students, which are too many for a dropdown."""

from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.urls import reverse_lazy
from unfold.widgets import UnfoldAdminAutocompleteWidget

from slopeday.accounts.models import Account, AccountStatus, Student


class LookupWidget(UnfoldAdminAutocompleteWidget):
    option_template_name = forms.Select.option_template_name

    def optgroups(self, name: str, value: list[str], attrs: Any = None) -> list[Any]:
        """Render only the selected row, not one option for each row of the queryset."""
        choices: Any = self.choices
        options = [self.create_option(name, "", "", selected=False, index=0)]
        try:
            row = choices.field.to_python(value[0])
        except ValidationError:
            row = None
        if row:
            label = choices.field.label_from_instance(row)
            options.append(self.create_option(name, row.pk, label, selected=True, index=1))
        return [(None, options, 0)]


class LookupField(forms.ModelChoiceField[Any]):
    search_fields: list[str]

    def __init__(self, queryset: Any, url_name: str, **kwargs: Any) -> None:
        super().__init__(queryset, widget=LookupWidget, **kwargs)
        self.widget.attrs["data-ajax--url"] = reverse_lazy(url_name)
        self.widget.attrs["data-placeholder"] = "Search by name or e-mail"
        self.widget.attrs["data-allow-clear"] = "false"


class AccountField(LookupField):
    search_fields = ["name", "email", "students__first_name"]

    def __init__(self) -> None:
        accounts = Account.objects.filter(status=AccountStatus.ACTIVE).order_by("name")
        super().__init__(accounts, "admin:account_lookup", label="Family")

    def label_from_instance(self, obj: Account) -> str:
        return f"{obj.name} · {obj.email}"


class StudentField(LookupField):
    search_fields = ["first_name", "account__name", "account__email"]

    def __init__(self) -> None:
        students = Student.objects.filter(account__status=AccountStatus.ACTIVE)
        super().__init__(
            students.select_related("account__center", "level").order_by("account__name"),
            "admin:student_lookup",
        )

    def label_from_instance(self, obj: Student) -> str:
        return f"{obj.first_name} · {obj.account.name} · {obj.account.email}"
