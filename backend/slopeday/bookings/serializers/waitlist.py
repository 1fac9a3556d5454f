from rest_framework import serializers

from slopeday.bookings.models import WaitlistEntry, WaitlistState
from slopeday.common.serializers import CenterDateTimeField, IdField
from slopeday.lessons.serializers import SlotSerializer


class WaitlistEntrySerializer(serializers.Serializer[WaitlistEntry]):
    id = IdField()
    studentId = IdField(source="student_id")
    slotId = IdField(source="slot_id")
    slot = SlotSerializer()
    state = serializers.ChoiceField(WaitlistState.choices, source="current_state")
    position = serializers.IntegerField(allow_null=True, help_text="From 1. Null unless Waiting.")
    offerExpiresAt = CenterDateTimeField(source="offer_expires_at", allow_null=True)
    createdAt = CenterDateTimeField(source="created_at")
