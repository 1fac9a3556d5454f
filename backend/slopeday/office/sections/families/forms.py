from django import forms
from django.core.exceptions import ValidationError

from slopeday.accounts.models import Account
from slopeday.accounts.models.email_user import normalize_email
from slopeday.office.base.forms import CenterModelForm
from slopeday.office.sections.students.forms import SECOND_HOLDER_MESSAGE, StudentForm

MAX_STUDENT_ROW_COUNT = 8


class AccountForm(CenterModelForm[Account]):
    class Meta:
        model = Account
        fields = ["name", "email", "phone"]
        labels = {"name": "Full name"}
        widgets = {"phone": forms.TelInput}

    fieldsets = {"Account holder": Meta.fields}

    def clean_email(self) -> str:
        email = normalize_email(self.cleaned_data["email"])
        if self.center.accounts.filter(email=email).exclude(pk=self.instance.pk).exists():
            raise ValidationError("Another family already has this e-mail address.")
        return email


class BaseStudentFormSet(forms.BaseFormSet[StudentForm]):
    def clean(self) -> None:
        if sum(form.instance.is_self for form in self.forms) > 1:
            raise ValidationError(SECOND_HOLDER_MESSAGE)


StudentFormSet = forms.formset_factory(
    StudentForm,
    BaseStudentFormSet,
    extra=MAX_STUDENT_ROW_COUNT,
    max_num=MAX_STUDENT_ROW_COUNT,
    absolute_max=MAX_STUDENT_ROW_COUNT,
)
