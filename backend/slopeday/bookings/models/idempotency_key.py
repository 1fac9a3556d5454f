from django.db import models
from django.utils import timezone

from slopeday.accounts.models import Account


class IdempotencyKey(models.Model):
    """The rows that a request created, so that a replay returns them and creates nothing."""

    account = models.ForeignKey(
        Account, models.CASCADE, related_name="idempotency_keys", db_index=False
    )
    # A hash, because the column's collation would equate keys that differ in letter case.
    key_hash = models.CharField(max_length=64)
    request_hash = models.CharField(max_length=64)
    created_ids = models.JSONField()
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["account", "key_hash"], name="unique_idempotency_key")
        ]

    def __str__(self) -> str:
        return f"Idempotency key {self.pk}"
