import uuid

from django.db import models
from django.utils import timezone

from slopeday.accounts.models.account import Account


class DeviceSession(models.Model):
    """One sign-in on one phone. Deleting the row revokes its tokens and its push token."""

    # Random, so that a token never names another sign-in after a backup is restored.
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    account = models.ForeignKey(Account, models.CASCADE, related_name="device_sessions")
    refresh_generation = models.PositiveIntegerField(default=0)
    push_token = models.CharField(
        max_length=512, blank=True, db_collation="utf8mb4_bin", db_index=True
    )
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"Device session {self.pk}"
