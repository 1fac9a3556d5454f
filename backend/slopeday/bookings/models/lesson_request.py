from django.db import models
from django.utils import timezone

from slopeday.accounts.models import Student
from slopeday.bookings.models.booking import Booking
from slopeday.lessons.models import MAX_REASON_LENGTH, Discipline

MAX_NOTE_LENGTH = 500


class LessonRequestState(models.TextChoices):
    PENDING = "Pending"
    ACCEPTED = "Accepted"
    DECLINED = "Declined"
    WITHDRAWN = "Withdrawn"


class LessonRequest(models.Model):
    student = models.ForeignKey(Student, models.PROTECT, related_name="lesson_requests")
    discipline = models.CharField(max_length=10, choices=Discipline)
    # ISO 8601 dates, ascending.
    preferred_dates = models.JSONField()
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    state = models.CharField(
        max_length=10, choices=LessonRequestState, default=LessonRequestState.PENDING, db_index=True
    )
    booking = models.OneToOneField(
        Booking, models.PROTECT, null=True, blank=True, related_name="lesson_request"
    )
    decline_reason = models.CharField(max_length=MAX_REASON_LENGTH, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Lesson request {self.pk}"
