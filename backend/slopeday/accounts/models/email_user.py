from typing import Any

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models


def normalize_email(email: str) -> str:
    return email.strip().lower()


class EmailUser(AbstractBaseUser):
    """Someone who signs in with an e-mail address, which is stored in lower case."""

    # The default collations would treat addresses that differ by an accent as equal.
    email = models.EmailField("e-mail", db_collation="utf8mb4_bin")

    USERNAME_FIELD = "email"

    class Meta:
        abstract = True

    def save(self, *args: Any, **kwargs: Any) -> None:
        self.email = normalize_email(self.email)
        super().save(*args, **kwargs)

    def clean(self) -> None:
        self.email = normalize_email(self.email)
