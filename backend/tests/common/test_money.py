import pytest

from slopeday.common.money import format_money


@pytest.mark.parametrize(
    ("currency", "expected_text"),
    [
        ("EUR", "€85.00"),
        ("JPY", "¥8,500"),
        ("CHF", "CHF\N{NO-BREAK SPACE}85.00"),
        ("HUF", "HUF\N{NO-BREAK SPACE}85.00"),
        ("IQD", "IQD\N{NO-BREAK SPACE}8.500"),
    ],
)
def test_amount_follows_the_iso_4217_exponent(currency, expected_text):
    assert format_money(8500, currency) == expected_text
