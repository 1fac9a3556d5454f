from typing import Any

from django import forms
from django.core.exceptions import ValidationError


def parse_query_value(field: forms.Field, value: object) -> Any:
    """Return the cleaned value of a query parameter, or None if it is missing or invalid."""
    try:
        return field.clean(value)
    except ValidationError:
        return None
