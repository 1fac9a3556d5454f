from typing import Any

from rest_framework import serializers

from slopeday.bookings.models import LessonRequest, LessonRequestState
from slopeday.bookings.models.lesson_request import MAX_NOTE_LENGTH
from slopeday.common.row_serializer import RowSerializer
from slopeday.common.serializers import CenterDateTimeField, IdField
from slopeday.lessons.models import Discipline

MAX_PREFERRED_DATE_COUNT = 31


class LessonRequestInputSerializer(serializers.Serializer[Any]):
    studentId = IdField(source="student_id")
    discipline = serializers.ChoiceField(Discipline.choices)
    preferredDates = serializers.ListField(
        source="preferred_dates",
        child=serializers.DateField(),
        min_length=1,
        max_length=MAX_PREFERRED_DATE_COUNT,
        help_text="From today in the center's time zone to two years ahead.",
    )
    note = serializers.CharField(required=False, allow_blank=True, max_length=MAX_NOTE_LENGTH)


class LessonRequestSerializer(RowSerializer[LessonRequest]):
    id = IdField()
    studentId = IdField(source="student_id")
    discipline = serializers.ChoiceField(Discipline.choices)
    preferredDates = serializers.ListField(source="preferred_dates", child=serializers.DateField())
    note = serializers.CharField()
    state = serializers.ChoiceField(LessonRequestState.choices)
    bookingId = IdField(source="booking_id", allow_null=True)
    declineReason = serializers.CharField(source="decline_reason")
    createdAt = CenterDateTimeField(source="created_at")
