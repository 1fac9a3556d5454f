"""Decodes a CSV file. Staff name its code page, because the same bytes are valid in most."""

import webencodings
from django.core.exceptions import ValidationError

DEFAULT_ENCODING = "utf-8"
ENCODING_ERROR_CODE = "encoding"
# What Excel's plain "CSV" is in, by the language of the computer that saved it.
CODE_PAGE_CHOICES = [
    ("windows-1252", "Western European"),
    ("windows-1250", "Central European"),
    ("windows-1257", "Baltic"),
    ("windows-1251", "Cyrillic"),
    ("windows-1253", "Greek"),
    ("windows-1254", "Turkish"),
    ("shift_jis", "Japanese"),
    ("macintosh", "Western, from a Mac"),
]


def decode_text(content: bytes, encoding: str) -> str:
    """A byte order mark, as in Excel's "CSV UTF-8" and "Unicode Text", overrides `encoding`."""
    try:
        text: str = webencodings.decode(content, encoding, errors="strict")[0]
    except UnicodeDecodeError as error:
        raise ValidationError(
            "This file doesn’t say which alphabet it uses. "
            "Choose one below, or save it as Excel (.xlsx) or CSV UTF-8.",
            ENCODING_ERROR_CODE,
        ) from error
    return text
