"""The columns of an import file: their headings, and how each cell is validated."""

from dataclasses import dataclass

from django import forms
from django.core.exceptions import ValidationError
from django.core.validators import RegexValidator

from slopeday.accounts.models import Account, Student

TRUE_WORDS = {"yes", "y", "true", "1", "x"}
FALSE_WORDS = {"no", "n", "false", "0", ""}


class YesNoField(forms.Field):
    def to_python(self, value: str | None) -> bool:
        word = (value or "").casefold()
        if word not in TRUE_WORDS and word not in FALSE_WORDS:
            raise ValidationError("Enter yes or no.")
        return word in TRUE_WORDS


@dataclass(frozen=True)
class Column:
    name: str
    heading: str
    aliases: tuple[str, ...]
    description: str
    field: forms.Field


_account_fields = forms.fields_for_model(Account, ["email", "name", "phone"])
_student_fields = forms.fields_for_model(Student, ["first_name"])
_account_fields["name"].required = False
_student_fields["first_name"].required = False
_account_fields["phone"].validators.append(
    RegexValidator(
        r"\d[eE]\+\d",
        "The spreadsheet has shortened this number. Format the column as text and retype it.",
        inverse_match=True,
    )
)

COLUMNS = [
    Column(
        "email",
        "E-mail",
        ("e-mail address", "mail"),
        "On every row. Rows with the same address are one family.",
        _account_fields["email"],
    ),
    Column(
        "name",
        "Full name",
        ("name", "account name", "guardian", "guardian name", "parent", "parent name"),
        "The account holder’s name, on at least one row of a new family.",
        _account_fields["name"],
    ),
    Column(
        "phone",
        "Phone",
        ("phone number", "telephone", "mobile"),
        "Optional.",
        _account_fields["phone"],
    ),
    Column(
        "first_name",
        "Student",
        ("student name", "student first name", "child"),
        "The student’s first name. Empty for a family with no students yet.",
        _student_fields["first_name"],
    ),
    Column(
        "birth_year",
        "Birth year",
        ("year of birth", "born"),
        "Optional.",
        forms.IntegerField(
            required=False, error_messages={"invalid": "Enter a year such as 2016."}
        ),
    ),
    Column(
        "level_name",
        "Level",
        (),
        "The name of one of your levels. Empty means the easiest.",
        forms.CharField(required=False),
    ),
    Column(
        "is_self",
        "Student is account holder",
        ("is account holder", "self"),
        "“yes” if the account holder takes lessons as this student.",
        YesNoField(required=False),
    ),
]
REQUIRED_COLUMN_NAMES = {"email", "name"}


def normalize_heading(heading: str) -> str:
    return "".join(filter(str.isalnum, heading.casefold()))


COLUMNS_BY_HEADING = {
    normalize_heading(heading): column
    for column in COLUMNS
    for heading in (column.heading, *column.aliases)
}
