from django.db import models
from django.utils import timezone

from slopeday.accounts.models import Student
from slopeday.billing.models import InvoiceLine, PunchCard
from slopeday.lessons.models import Slot


class BookingState(models.TextChoices):
    BOOKED = "Booked"
    CANCELLED = "Cancelled"
    ATTENDED = "Attended"
    NO_SHOW = "NoShow", "No-show"


class CancelledBy(models.TextChoices):
    ACCOUNT = "account"
    CENTER = "center"


class Booking(models.Model):
    student = models.ForeignKey(Student, models.PROTECT, related_name="bookings")
    slot = models.ForeignKey(Slot, models.PROTECT, related_name="bookings")
    state = models.CharField(max_length=10, choices=BookingState, default=BookingState.BOOKED)
    punch_card = models.ForeignKey(
        PunchCard, models.PROTECT, null=True, blank=True, related_name="bookings"
    )
    charged_credits = models.PositiveSmallIntegerField(default=0)
    invoice_line = models.OneToOneField(
        InvoiceLine, models.PROTECT, null=True, blank=True, related_name="booking"
    )
    created_at = models.DateTimeField(default=timezone.now)
    cancelled_at = models.DateTimeField(null=True, blank=True)
    cancelled_by = models.CharField(max_length=10, choices=CancelledBy, blank=True)
    cancel_reason = models.CharField(max_length=200, blank=True)

    def __str__(self) -> str:
        return f"Booking {self.pk}"
