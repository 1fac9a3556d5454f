"""Form fields for money and for dates and times on the center's wall clock."""

from datetime import UTC, date, datetime, time, tzinfo
from decimal import Decimal
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator, MinValueValidator

from slopeday.billing.services.validation import MAX_AMOUNT_CENTS
from slopeday.common.dates import format_date
from slopeday.common.money import convert_to_major_units, convert_to_minor_units, format_money

YEAR_RANGE_MESSAGE = "Check the year of this date."


class DateField(forms.DateField):
    widget = forms.DateInput(attrs={"type": "date"}, format="%Y-%m-%d")
    default_validators = [
        MinValueValidator(date(2000, 1, 1), YEAR_RANGE_MESSAGE),
        MaxValueValidator(date(2099, 12, 31), YEAR_RANGE_MESSAGE),
    ]


class TimeField(forms.TimeField):
    widget = forms.TimeInput(attrs={"type": "time"}, format="%H:%M")


class MultilineTextField(forms.CharField):
    def to_python(self, value: str | None) -> str:
        # A browser counts a line break as one character but submits it as two.
        return (super().to_python(value) or "").replace("\r\n", "\n")


class MoneyField(forms.DecimalField):
    """Shows major units. Its initial and cleaned values are minor units.

    The center's form sets `currency`.
    """

    currency: str

    def __init__(self, *, min_cents: int = 1, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.min_cents = min_cents
        self.widget.attrs["inputmode"] = "decimal"

    def prepare_value(self, value: Any) -> Any:
        return convert_to_major_units(value, self.currency) if isinstance(value, int) else value

    def has_changed(self, initial: Any, data: Any) -> bool:
        return super().has_changed(self.prepare_value(initial), data)

    def clean(self, value: Any) -> int | None:
        amount: Decimal | None = super().clean(value)
        if amount is None:
            return None
        if amount < convert_to_major_units(self.min_cents, self.currency):
            raise ValidationError(f"Enter at least {format_money(self.min_cents, self.currency)}.")
        if amount > convert_to_major_units(MAX_AMOUNT_CENTS, self.currency):
            raise ValidationError("This amount is too large.")
        amount_cents = convert_to_minor_units(amount, self.currency)
        if convert_to_major_units(amount_cents, self.currency) != amount:
            raise ValidationError(f"This amount has too many decimals for {self.currency}.")
        return amount_cents


def combine_local_datetime(day: date, local_time: time, zone: tzinfo) -> datetime:
    """Return the instant in UTC. Raises ValidationError if a clock change skips or repeats it."""
    local_datetime = datetime.combine(day, local_time, zone)
    first_instant = local_datetime.astimezone(UTC)
    second_instant = local_datetime.replace(fold=1).astimezone(UTC)
    if first_instant == second_instant:
        return first_instant
    problem = (
        "happens twice, because the clocks go back"
        if first_instant < second_instant
        else "doesn’t exist, because the clocks go forward"
    )
    raise ValidationError(
        f"{local_time:%H:%M} on {format_date(day)} {problem}. Choose another time."
    )
