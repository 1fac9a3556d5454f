"""Amounts are integers in ISO 4217 minor units: cents for EUR, yen for JPY."""

from decimal import Decimal

from babel.numbers import format_currency, get_currency_symbol

DEFAULT_EXPONENT = 2
# Babel's precisions are display conventions that change between releases.
# An upgrade must not change what a stored amount is worth.
EXPONENTS_BY_CURRENCY = {
    **dict.fromkeys(["BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW"], 0),
    **dict.fromkeys(["PYG", "RWF", "UGX", "VND", "VUV", "XAF", "XOF", "XPF"], 0),
    **dict.fromkeys(["BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"], 3),
}


def get_currency_exponent(currency: str) -> int:
    return EXPONENTS_BY_CURRENCY.get(currency, DEFAULT_EXPONENT)


def convert_to_major_units(amount_cents: int, currency: str) -> Decimal:
    return Decimal(amount_cents).scaleb(-get_currency_exponent(currency))


def convert_to_minor_units(amount: Decimal, currency: str) -> int:
    return int(amount.scaleb(get_currency_exponent(currency)))


def format_money(amount_cents: int, currency: str) -> str:
    """Return "€85.00", "¥8,500" or "CHF 85.00", as the app does."""
    is_symbol_alphabetic = get_currency_symbol(currency, locale="en")[-1].isalpha()
    separator = "\N{NO-BREAK SPACE}" if is_symbol_alphabetic else ""
    fraction_digits = "0" * get_currency_exponent(currency)
    return format_currency(
        convert_to_major_units(amount_cents, currency),
        currency,
        format=f"¤{separator}#,##0.{fraction_digits}",
        locale="en",
        currency_digits=False,
    )
