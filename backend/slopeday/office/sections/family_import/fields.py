from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.core.validators import RegexValidator
from django.db import models

TRUE_WORDS = {"yes", "y", "true", "1", "x"}
FALSE_WORDS = {"no", "n", "false", "0", ""}

# The wrong code page gives symbols ("£ucja", "RenÃ©") or a run of accents ("Äàðèíà"), and Excel
# saves "?" for a letter that its code page lacks.
validate_not_garbled = RegexValidator(
    r"[\x00-\x1f?£¤¥¦§¨±³¶¹¼½¾¿†‡Ÿ\ufffd]|Ã[\xa1-\xbf]|[À-ÿ]{4}",
    "Some letters are damaged. Save the original as Excel (.xlsx) or as CSV UTF-8.",
    inverse_match=True,
)
validate_not_scientific = RegexValidator(
    r"\d[eE]\+\d",
    "The spreadsheet has shortened this number. Format the column as text and retype it.",
    inverse_match=True,
)


class YesNoField(forms.Field):
    def to_python(self, value: str | None) -> bool:
        word = (value or "").casefold()
        if word not in TRUE_WORDS and word not in FALSE_WORDS:
            raise ValidationError("Enter yes or no.")
        return word in TRUE_WORDS


def build_text_field(
    model_field: "models.Field[Any, Any]", validator: RegexValidator
) -> forms.CharField:
    return forms.CharField(
        required=False, max_length=model_field.max_length, validators=[validator]
    )
