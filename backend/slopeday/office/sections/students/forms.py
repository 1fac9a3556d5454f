from django.core.exceptions import ValidationError

from slopeday.accounts.models import Student
from slopeday.office.base.forms import CenterModelForm

SECOND_HOLDER_MESSAGE = "Only one student of a family can be its account holder."


class StudentForm(CenterModelForm[Student]):
    class Meta:
        model = Student
        fields = ["first_name", "birth_year", "level", "is_self"]
        labels = {"is_self": "This student is the account holder"}
        error_messages = {"level": {"required": "Choose a level. You add them under Levels."}}

    def clean_birth_year(self) -> int | None:
        birth_year: int | None = self.cleaned_data["birth_year"]
        if birth_year and birth_year > self.center.get_local_date().year:
            raise ValidationError("This year is in the future.")
        return birth_year

    def clean_is_self(self) -> bool:
        is_self: bool = self.cleaned_data["is_self"]
        holders = Student.objects.filter(account_id=self.instance.account_id, is_self=True)
        if is_self and holders.exclude(pk=self.instance.pk).exists():
            raise ValidationError(SECOND_HOLDER_MESSAGE)
        return is_self
