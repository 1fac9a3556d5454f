import re
from collections.abc import Sequence
from email.utils import parseaddr
from typing import Any

from django.conf import settings
from django.core import checks
from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from django.db import connections

HTTPS_ORIGIN_PATTERN = re.compile(r"https://[a-zA-Z0-9.-]+(:\d+)?")


def check_database_character_set(
    *, databases: Sequence[str] | None, **kwargs: Any
) -> list[checks.CheckMessage]:
    """Refuse a database whose default character set cannot store emoji."""
    errors: list[checks.CheckMessage] = []
    for alias in databases or []:
        with connections[alias].cursor() as cursor:
            cursor.execute("SELECT DATABASE(), @@character_set_database")
            database_name, character_set = cursor.fetchone()
        if character_set != "utf8mb4":
            errors.append(
                checks.Error(
                    f"Database {database_name} has character set {character_set}, not utf8mb4.",
                    hint=f"Run: ALTER DATABASE {database_name} CHARACTER SET utf8mb4",
                    id="slopeday.E001",
                )
            )
    return errors


def check_public_url(**kwargs: Any) -> list[checks.CheckMessage]:
    """With any other form the server passes its health check, but its links do not work."""
    if HTTPS_ORIGIN_PATTERN.fullmatch(settings.PUBLIC_URL):
        return []
    message = f"PUBLIC_URL must be https://HOST with no path, but is {settings.PUBLIC_URL!r}."
    return [checks.Error(message, id="slopeday.E002")]


def check_sender_address(**kwargs: Any) -> list[checks.CheckMessage]:
    try:
        validate_email(parseaddr(settings.DEFAULT_FROM_EMAIL)[1])
    except ValidationError:
        message = f"EMAIL_FROM must be an e-mail address, but is {settings.DEFAULT_FROM_EMAIL!r}."
        return [checks.Error(message, id="slopeday.E003")]
    return []
