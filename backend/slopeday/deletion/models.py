from django.db import models
from django.utils import timezone

from slopeday.accounts.models import Account


class DeletionRequestState(models.TextChoices):
    OPEN = "Open"
    DONE = "Done"


class DeletionRequest(models.Model):
    # A completed request leaves an account that cannot sign in, so there is never a second one.
    account = models.OneToOneField(Account, models.PROTECT, related_name="deletion_request")
    state = models.CharField(
        max_length=4, choices=DeletionRequestState, default=DeletionRequestState.OPEN, db_index=True
    )
    requested_at = models.DateTimeField(default=timezone.now)
    completed_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return f"Deletion request {self.pk}"
