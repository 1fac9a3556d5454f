from django.utils.text import Truncator

from slopeday.common.errors import ErrorCode, InvalidInputError

MAX_AMOUNT_CENTS = 999_999_999
MAX_CREDITS = 1000
MAX_LINE_COUNT = 100
MAX_TEXT_LENGTH = 200


def validate_range(name: str, value: int, *, maximum: int) -> None:
    if not 1 <= value <= maximum:
        raise InvalidInputError(
            ErrorCode.INVALID, f"{name} must be between 1 and {maximum}, got {value}."
        )


def truncate_text(text: str) -> str:
    """Fit a text that callers compose from titles, names and reasons into its column."""
    # Truncator does not count combining characters, which MySQL does.
    return Truncator(text).chars(MAX_TEXT_LENGTH)[:MAX_TEXT_LENGTH]
