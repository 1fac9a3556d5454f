import os

from django.core.exceptions import ImproperlyConfigured


def get_required_variable(name: str) -> str:
    """Refuse an empty value too, which an unfilled line of .env produces."""
    value = os.environ.get(name, "").strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    return value
