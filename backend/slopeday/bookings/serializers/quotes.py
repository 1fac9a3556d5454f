from typing import Any

from rest_framework import serializers

from slopeday.billing.serializers import PunchCardSerializer
from slopeday.bookings.serializers.common import ChargeSerializer, StudentSlotInputSerializer
from slopeday.bookings.services.quotes import MAX_LINE_COUNT, REFUSAL_CODES, Quote, QuoteLine
from slopeday.common.serializers import CenterDateTimeField, IdField
from slopeday.lessons.serializers import SlotSerializer


class QuoteInputSerializer(serializers.Serializer[Any]):
    lines = serializers.ListField(
        child=StudentSlotInputSerializer(), min_length=1, max_length=MAX_LINE_COUNT
    )


class QuoteLineSerializer(serializers.Serializer[QuoteLine]):
    studentId = IdField(source="student.pk")
    slotId = IdField(source="slot.pk")
    slot = SlotSerializer()
    charge = ChargeSerializer(
        allow_null=True, help_text="Null if the price is in credits only and no card can pay it."
    )
    punchCard = PunchCardSerializer(source="punch_card", allow_null=True)
    creditsBefore = serializers.IntegerField(
        source="credits_before",
        allow_null=True,
        help_text="The credits left on the card after the preceding lines.",
    )
    creditsAfter = serializers.IntegerField(source="credits_after", allow_null=True)
    cancelDeadline = CenterDateTimeField(source="cancel_deadline")
    cancelDeadlinePassed = serializers.BooleanField(source="has_cancel_deadline_passed")
    levelMismatch = serializers.BooleanField(source="has_level_mismatch")
    refusal = serializers.ChoiceField(REFUSAL_CODES, allow_null=True)


class QuoteSerializer(serializers.Serializer[Quote]):
    lines = QuoteLineSerializer(many=True)
    totalCredits = serializers.IntegerField(source="total_credits")
    totalAmountCents = serializers.IntegerField(source="total_amount_cents")
