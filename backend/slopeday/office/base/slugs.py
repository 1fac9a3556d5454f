from itertools import count
from typing import Any

from django.db.models import QuerySet
from django.utils.text import slugify

MAX_STEM_LENGTH = 24


def build_unique_slug(name: str, *, queryset: QuerySet[Any], field_name: str) -> str:
    """Return a slug of `name` that no row of `queryset` has in `field_name`."""
    # A name in another script has an empty ASCII slug.
    stem = slugify(name)[:MAX_STEM_LENGTH].strip("-") or str(queryset.model._meta.model_name)
    candidates = (stem if number == 1 else f"{stem}-{number}" for number in count(1))
    return next(slug for slug in candidates if not queryset.filter(**{field_name: slug}).exists())
