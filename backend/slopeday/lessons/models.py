from django.db import models
from django.db.models import F, Q

from slopeday.centers.models import Center, Level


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
    """A published lesson. `booked` and `held` change only under this row's lock."""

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
    capacity = models.PositiveSmallIntegerField()
    booked = models.PositiveSmallIntegerField(default=0)
    held = models.PositiveSmallIntegerField("held for the waitlist", default=0)
    price_credits = models.PositiveSmallIntegerField(null=True, blank=True)
    price_cents = models.PositiveIntegerField(null=True, blank=True)
    cancelled_at = models.DateTimeField(null=True, blank=True)
    cancel_reason = models.CharField(max_length=200, blank=True)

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
    def free_seat_count(self) -> int:
        return self.capacity - self.booked - self.held
