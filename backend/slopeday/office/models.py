from django.db import models
from django.utils import timezone

from slopeday.accounts.models import StaffUser
from slopeday.centers.models import Center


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


class FormSubmission(models.Model):
    """A form that was saved. The row commits with the form's changes, so a repeat finds it."""

    id = models.UUIDField(primary_key=True)
    result_url = models.TextField()
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return str(self.pk)


class ImportLock(models.Model):
    """Serializes a center's imports. Locking the center's own row would block its invoices."""

    center = models.OneToOneField(Center, models.CASCADE, primary_key=True, related_name="+")

    def __str__(self) -> str:
        return f"Import lock of center {self.pk}"
