from django.db import models

from slopeday.bookings.models.booking import Booking


class Reminder(models.Model):
    """A scheduled reminder. It becomes a notification at `due_at`."""

    booking = models.ForeignKey(Booking, models.CASCADE, related_name="reminders", db_index=False)
    lead_hours = models.PositiveSmallIntegerField()
    due_at = models.DateTimeField(db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["booking", "lead_hours"], name="unique_reminder")
        ]

    def __str__(self) -> str:
        return f"{self.lead_hours} h reminder of booking {self.booking_id}"
