from functools import cache
from zoneinfo import available_timezones

from babel.core import get_global
from babel.numbers import get_currency_name, get_territory_currencies

EMPTY_CHOICE = ("", "Choose…")


@cache
def list_timezone_choices() -> list[tuple[str, str]]:
    """Return the zones named after a city, labelled city first so that typing finds one."""
    choices = []
    for name in available_timezones():
        region, _, city = name.replace("_", " ").rpartition("/")
        if region and region != "Etc":
            choices.append((name, f"{city} ({region})"))
    return [EMPTY_CHOICE, *sorted(choices, key=lambda choice: choice[1])]


@cache
def list_currency_choices() -> list[tuple[str, str]]:
    """Return the currencies that are legal tender somewhere today."""
    codes = {
        code
        for territory in get_global("territory_currencies")
        for code in get_territory_currencies(territory)
    }
    choices = [(code, f"{code} · {get_currency_name(code, locale='en')}") for code in codes]
    return [EMPTY_CHOICE, *sorted(choices)]
