"""Amounts are integers in ISO 4217 minor units: cents for EUR, yen for JPY."""

from decimal import Decimal

from babel.numbers import format_currency, get_currency_precision


def get_currency_exponent(currency: str) -> int:
    return get_currency_precision(currency)


def convert_to_major_units(amount_cents: int, currency: str) -> Decimal:
    return Decimal(amount_cents).scaleb(-get_currency_exponent(currency))


def convert_to_minor_units(amount: Decimal, currency: str) -> int:
    return int(amount.scaleb(get_currency_exponent(currency)))


def format_money(amount_cents: int, currency: str) -> str:
    return format_currency(convert_to_major_units(amount_cents, currency), currency, locale="en")
