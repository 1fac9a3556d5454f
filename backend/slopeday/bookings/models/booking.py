from django.db import models
from django.utils import timezone

from slopeday.accounts.models import Student
from slopeday.billing.models import InvoiceLine, PunchCard
from slopeday.bookings.models.charge import Charge
from slopeday.centers.models import Center
from slopeday.lessons.models import MAX_REASON_LENGTH, Slot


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
    slot = models.ForeignKey(Slot, models.PROTECT, related_name="bookings", db_index=False)
    state = models.CharField(max_length=10, choices=BookingState, default=BookingState.BOOKED)
    punch_card = models.ForeignKey(
        PunchCard, models.PROTECT, null=True, blank=True, related_name="bookings"
    )
    charged_credits = models.PositiveSmallIntegerField(default=0)
    invoice_line = models.OneToOneField(
        InvoiceLine, models.PROTECT, null=True, blank=True, related_name="booking"
    )
    charged_cents = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    cancelled_at = models.DateTimeField(null=True, blank=True)
    cancelled_by = models.CharField(max_length=10, choices=CancelledBy, blank=True)
    cancel_reason = models.CharField(max_length=MAX_REASON_LENGTH, blank=True)
    is_refunded = models.BooleanField("refunded", default=False)

    class Meta:
        # The slot list joins one student's booking. Without this index MySQL sorts all the slots.
        indexes = [models.Index(fields=["slot", "student"])]

    def __str__(self) -> str:
        return f"Booking {self.pk}"

    @property
    def charge(self) -> Charge:
        return Charge(self.charged_credits, self.charged_cents, self.punch_card_id)

    def is_cancellable(self, center: Center) -> bool:
        """Whether the account can cancel now. Staff can cancel at any time."""
        if self.state != BookingState.BOOKED:
            return False
        return timezone.now() <= self.slot.get_cancel_deadline(center)
