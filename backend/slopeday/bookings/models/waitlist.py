from django.db import models
from django.utils import timezone

from slopeday.accounts.models import Student
from slopeday.lessons.models import Slot


class WaitlistState(models.TextChoices):
    WAITING = "Waiting"
    OFFERED = "Offered"
    ACCEPTED = "Accepted"
    EXPIRED = "Expired"
    LEFT = "Left"


class WaitlistEntry(models.Model):
    student = models.ForeignKey(Student, models.PROTECT, related_name="waitlist_entries")
    slot = models.ForeignKey(Slot, models.PROTECT, related_name="waitlist_entries")
    state = models.CharField(max_length=10, choices=WaitlistState, default=WaitlistState.WAITING)
    offer_expires_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Waitlist entry {self.pk}"
