"""The columns of an import file: their headings, and how each cell is validated."""

from dataclasses import dataclass

from django import forms

from slopeday.accounts.models import Account, Student
from slopeday.office.sections.family_import.fields import (
    YesNoField,
    build_text_field,
    validate_not_garbled,
    validate_not_scientific,
)


@dataclass(frozen=True)
class Column:
    name: str
    heading: str
    aliases: tuple[str, ...]
    description: str
    field: forms.Field


COLUMNS = [
    Column(
        "email",
        "E-mail",
        ("e-mail address", "mail"),
        "On every row. Rows with the same address are one family.",
        forms.EmailField(
            max_length=Account._meta.get_field("email").max_length,
            error_messages={"invalid": "Enter an address such as name@example.com."},
        ),
    ),
    Column(
        "name",
        "Full name",
        ("name", "account name", "guardian", "guardian name", "parent", "parent name"),
        "The account holder’s name, on at least one row of a new family.",
        build_text_field(Account._meta.get_field("name"), validate_not_garbled),
    ),
    Column(
        "phone",
        "Phone",
        ("phone number", "telephone", "mobile"),
        "Optional.",
        build_text_field(Account._meta.get_field("phone"), validate_not_scientific),
    ),
    Column(
        "first_name",
        "Student",
        ("student name", "student first name", "child"),
        "The student’s first name. Empty for a family with no students yet.",
        build_text_field(Student._meta.get_field("first_name"), validate_not_garbled),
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
