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
    CANCELLED = "Cancelled"


ACTIVE_WAITLIST_STATES = [WaitlistState.WAITING, WaitlistState.OFFERED]


class WaitlistEntry(models.Model):
    """Entries queue in order of their primary key, and change only under their slot's lock."""

    student = models.ForeignKey(
        Student, models.PROTECT, related_name="waitlist_entries", db_index=False
    )
    slot = models.ForeignKey(Slot, models.PROTECT, related_name="waitlist_entries")
    state = models.CharField(
        max_length=10, choices=WaitlistState, default=WaitlistState.WAITING, db_index=True
    )
    offer_expires_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name_plural = "waitlist entries"
        constraints = [
            models.UniqueConstraint(fields=["student", "slot"], name="unique_waitlist_entry")
        ]

    def __str__(self) -> str:
        return f"Waitlist entry {self.pk}"

    @property
    def current_state(self) -> str:
        """`state`, or Expired from `offer_expires_at` on, even before the periodic task runs."""
        has_expired = self.offer_expires_at is not None and self.offer_expires_at <= timezone.now()
        if self.state == WaitlistState.OFFERED and has_expired:
            return WaitlistState.EXPIRED
        return self.state
