from typing import Any

from rest_framework import serializers

from slopeday.bookings.models import Charge
from slopeday.bookings.selectors.bookings import BookingPeriod
from slopeday.bookings.serializers.common import (
    OptionalStudentQuerySerializer,
    StudentSlotInputSerializer,
)
from slopeday.bookings.services.quotes import MAX_LINE_COUNT
from slopeday.common.serializers import IdField


class BookingQuerySerializer(OptionalStudentQuerySerializer):
    period = serializers.ChoiceField(BookingPeriod.choices, default=BookingPeriod.ALL.value)


class ExpectedChargeInputSerializer(serializers.Serializer[Any]):
    credits = serializers.IntegerField(min_value=0)
    amountCents = serializers.IntegerField(source="amount_cents", min_value=0)
    punchCardId = IdField(source="punch_card_id", required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> Charge:
        return Charge(**attrs)


class BookingInputSerializer(StudentSlotInputSerializer):
    expectedCharge = ExpectedChargeInputSerializer(
        source="expected_charge",
        required=False,
        help_text="The quoted charge. Any other charge is refused with `price_changed`.",
    )


class BookingBatchInputSerializer(serializers.Serializer[Any]):
    lines = serializers.ListField(
        child=BookingInputSerializer(), min_length=1, max_length=MAX_LINE_COUNT
    )
