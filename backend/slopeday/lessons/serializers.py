from rest_framework import serializers

from slopeday.common.row_serializer import RowSerializer
from slopeday.common.serializers import CenterDateTimeField, IdField
from slopeday.lessons.models import Discipline, Slot


class SlotSerializer(RowSerializer[Slot]):
    id = IdField()
    centerId = IdField(source="center_id")
    title = serializers.CharField()
    description = serializers.CharField()
    notes = serializers.CharField()
    start = CenterDateTimeField()
    end = CenterDateTimeField()
    discipline = serializers.ChoiceField(Discipline.choices)
    levelCode = serializers.CharField(source="level.code")
    levelName = serializers.CharField(source="level.name")
    instructorFirstName = serializers.CharField(source="instructor.first_name")
    meetingPoint = serializers.CharField(source="meeting_point")
    capacity = serializers.IntegerField()
    booked = serializers.IntegerField()
    freeSeatCount = serializers.IntegerField(
        source="free_seat_count", help_text="Excludes the seats that are due to the waitlist."
    )
    priceCredits = serializers.IntegerField(source="price_credits", allow_null=True)
    priceCents = serializers.IntegerField(source="price_cents", allow_null=True)
