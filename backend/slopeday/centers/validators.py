from zoneinfo import available_timezones

from babel.numbers import is_currency
from django.core.exceptions import ValidationError
from django.core.validators import RegexValidator
from stdnum import iban

validate_hex_color = RegexValidator(r"^#[0-9a-fA-F]{6}\Z", "Enter a color such as #0f4c81.")


def validate_timezone(value: str) -> None:
    if value not in available_timezones():
        raise ValidationError("Enter a time zone such as Europe/Vienna.")


def validate_currency(value: str) -> None:
    if not is_currency(value):
        raise ValidationError("Enter a currency code such as EUR.")


def validate_iban(value: str) -> None:
    if not iban.is_valid(value):
        raise ValidationError("This IBAN is not valid. Check it for typing mistakes.")
