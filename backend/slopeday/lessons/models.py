from datetime import datetime, timedelta

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import F, Q

from slopeday.centers.models import Center, Level
from slopeday.lessons.wall_clock import resolve_local_datetime

MAX_REASON_LENGTH = 200
MAX_COUNT = 1000
COUNT_VALIDATORS = [MinValueValidator(1), MaxValueValidator(MAX_COUNT)]
AMOUNT_VALIDATORS = [MinValueValidator(1), MaxValueValidator(999_999_999)]


class Discipline(models.TextChoices):
    SKI = "ski"
    SNOWBOARD = "snowboard"
    OTHER = "other"


class Instructor(models.Model):
    center = models.ForeignKey(Center, models.PROTECT, related_name="instructors")
    first_name = models.CharField(max_length=60)
    last_name = models.CharField(max_length=90, blank=True)
    is_active = models.BooleanField("active", default=True)

    class Meta:
        ordering = ["first_name", "last_name"]

    def __str__(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()


class Slot(models.Model):
    """A published lesson. `booked`, `held` and `waiting` change only under this row's lock."""

    center = models.ForeignKey(Center, models.PROTECT, related_name="slots", db_index=False)
    title = models.CharField(max_length=100)
    description = models.TextField(max_length=2000, blank=True)
    notes = models.TextField(max_length=2000, blank=True)
    start = models.DateTimeField()
    end = models.DateTimeField()
    discipline = models.CharField(max_length=10, choices=Discipline)
    level = models.ForeignKey(Level, models.PROTECT, related_name="slots", db_index=False)
    instructor = models.ForeignKey(Instructor, models.PROTECT, related_name="slots")
    meeting_point = models.CharField(max_length=150)
    capacity = models.PositiveSmallIntegerField(validators=COUNT_VALIDATORS)
    booked = models.PositiveSmallIntegerField(default=0)
    held = models.PositiveSmallIntegerField("held for the waitlist", default=0)
    waiting = models.PositiveSmallIntegerField("on the waitlist", default=0)
    price_credits = models.PositiveSmallIntegerField(
        null=True, blank=True, validators=COUNT_VALIDATORS
    )
    price_cents = models.PositiveIntegerField(null=True, blank=True, validators=AMOUNT_VALIDATORS)
    cancelled_at = models.DateTimeField(null=True, blank=True)
    cancel_reason = models.CharField(max_length=MAX_REASON_LENGTH, blank=True)
    is_cancelled_with_refund = models.BooleanField(default=False)
    # True until every booking of a cancelled slot is cancelled. `cancelled_at` must stay unindexed,
    # or MySQL picks that index for `IS NULL` and sorts the whole table to list one page.
    is_cancellation_pending = models.BooleanField(default=False, db_index=True)

    class Meta:
        indexes = [
            models.Index(fields=["center", "start"]),
            models.Index(fields=["level", "start"]),
        ]
        constraints = [
            models.CheckConstraint(condition=Q(end__gt=F("start")), name="slot_ends_after_start"),
            models.CheckConstraint(
                condition=Q(capacity__gte=F("booked") + F("held")), name="slot_within_capacity"
            ),
        ]

    def __str__(self) -> str:
        return self.title

    @property
    def vacant_seat_count(self) -> int:
        return self.capacity - self.booked - self.held

    @property
    def free_seat_count(self) -> int:
        """The seats that anyone can book. A vacant seat goes to a waiting student first."""
        return max(self.vacant_seat_count - self.waiting, 0)

    def overlaps_period(self, start: datetime, end: datetime) -> bool:
        return self.start < end and start < self.end

    def get_cancel_deadline(self, center: Center) -> datetime:
        """Return the last instant to cancel at, counted on the center's wall clock."""
        zone = center.zone
        local_start = self.start.astimezone(zone).replace(tzinfo=None)
        local_deadline = local_start - timedelta(hours=center.cancel_window_hours)
        return min(resolve_local_datetime(local_deadline, zone), self.start)
