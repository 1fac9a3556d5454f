from collections.abc import Sequence
from typing import Any

from django.core import checks
from django.db import connections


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
