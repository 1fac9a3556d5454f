from django.db import models
from django.utils import timezone

from slopeday.accounts.models import StaffUser


class HistoryEntry(models.Model):
    """Who changed a row. `text` is a fixed phrase, so a data deletion has nothing to erase here.

    Django's LogEntry stores the row's name and has no index on its id.
    """

    model_label = models.CharField(max_length=60)
    object_id = models.PositiveBigIntegerField()
    staff_user = models.ForeignKey(StaffUser, models.PROTECT, related_name="+")
    text = models.CharField(max_length=100)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["model_label", "object_id"])]

    def __str__(self) -> str:
        return self.text
