from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

import pytest
from django.core.exceptions import ValidationError

from slopeday.office.base.fields import DateField, MoneyField, combine_local_datetime

ZURICH = ZoneInfo("Europe/Zurich")


def build_money_field(currency):
    field = MoneyField()
    field.currency = currency
    return field


@pytest.mark.parametrize(
    ("currency", "text", "expected_cents"),
    [("EUR", "85", 8500), ("EUR", " 0.29 ", 29), ("JPY", "8500", 8500), ("KWD", "1.234", 1234)],
)
def test_money_is_entered_in_major_units(currency, text, expected_cents):
    assert build_money_field(currency).clean(text) == expected_cents


@pytest.mark.parametrize(("currency", "expected"), [("EUR", "85.00"), ("JPY", "8500")])
def test_money_is_shown_in_major_units(currency, expected):
    assert str(build_money_field(currency).prepare_value(8500)) == expected


@pytest.mark.parametrize(
    ("currency", "text", "message"),
    [
        ("EUR", "1.005", "too many decimals"),
        ("JPY", "85.5", "too many decimals"),
        ("EUR", "-5", "at least €0.01"),
        ("EUR", "1e999999", "too large"),
        ("EUR", "NaN", "Enter a number"),
    ],
)
def test_invalid_amount_is_refused(currency, text, message):
    with pytest.raises(ValidationError, match=message):
        build_money_field(currency).clean(text)


def test_mistyped_year_is_refused():
    with pytest.raises(ValidationError, match="Check the year"):
        DateField().clean("0027-01-08")


def test_local_time_uses_the_offset_of_its_day():
    instant = combine_local_datetime(date(2027, 3, 28), time(10), ZURICH)

    assert instant == datetime(2027, 3, 28, 8, tzinfo=UTC)


@pytest.mark.parametrize(
    ("day", "message"),
    [
        (date(2027, 3, 28), "02:30 on 28 March 2027 doesn’t exist"),
        (date(2027, 10, 31), "02:30 on 31 October 2027 happens twice"),
    ],
)
def test_local_time_in_a_clock_change_is_refused(day, message):
    with pytest.raises(ValidationError, match=message):
        combine_local_datetime(day, time(2, 30), ZURICH)
