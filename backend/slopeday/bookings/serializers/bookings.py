from datetime import datetime
from typing import Any

from rest_framework import serializers

from slopeday.billing.serializers import PunchCardSerializer
from slopeday.bookings.models import Booking, BookingState, CancelledBy, Evaluation, SkillScore
from slopeday.bookings.models.evaluation import MAX_SCORE, MIN_SCORE
from slopeday.bookings.serializers.common import ChargeSerializer
from slopeday.centers.models import Feature
from slopeday.common.row_serializer import RowSerializer
from slopeday.common.serializers import CenterDateTimeField, IdField
from slopeday.lessons.serializers import SlotSerializer


class SkillScoreSerializer(serializers.Serializer[SkillScore]):
    name = serializers.CharField()
    score = serializers.IntegerField(min_value=MIN_SCORE, max_value=MAX_SCORE)


class EvaluationSerializer(RowSerializer[Evaluation]):
    id = IdField()
    bookingId = IdField(source="booking_id")
    skills = SkillScoreSerializer(many=True)
    comment = serializers.CharField()
    previousLevelCode = serializers.CharField(source="previous_level.code")
    previousLevelName = serializers.CharField(source="previous_level.name")
    newLevelCode = serializers.CharField(source="new_level.code", allow_null=True)
    newLevelName = serializers.CharField(source="new_level.name", allow_null=True)
    levelRaised = serializers.BooleanField(source="is_level_raised")


class CancellationSerializer(RowSerializer[Booking]):
    cancelledAt = CenterDateTimeField(source="cancelled_at")
    cancelledBy = serializers.ChoiceField(CancelledBy.choices, source="cancelled_by")
    reason = serializers.CharField(source="cancel_reason")
    refunded = serializers.BooleanField(source="is_refunded")

    def get_attribute(self, instance: Booking) -> Booking | None:
        return instance if instance.state == BookingState.CANCELLED else None


class CancelDeadlineField(CenterDateTimeField):
    def get_attribute(self, instance: Booking) -> datetime:
        return instance.slot.get_cancel_deadline(self.context["center"])


class BookingSerializer(RowSerializer[Booking]):
    id = IdField()
    studentId = IdField(source="student_id")
    slotId = IdField(source="slot_id")
    slot = SlotSerializer()
    state = serializers.ChoiceField(BookingState.choices)
    createdAt = CenterDateTimeField(source="created_at")
    charge = ChargeSerializer(help_text="What was charged, which is what a cancel refunds.")
    punchCardId = IdField(source="punch_card_id", allow_null=True)
    punchCard = PunchCardSerializer(source="punch_card", allow_null=True)
    invoiceId = IdField(source="invoice_id", allow_null=True)
    invoiceNumber = serializers.CharField(source="invoice_number", allow_null=True)
    cancelDeadline = CancelDeadlineField(help_text="Inclusive.")
    canCancel = serializers.SerializerMethodField("is_cancellable")
    cancellation = CancellationSerializer(allow_null=True)
    evaluation = EvaluationSerializer(allow_null=True)

    def is_cancellable(self, booking: Booking) -> bool:
        return booking.is_cancellable(self.context["center"])

    def to_representation(self, instance: Booking) -> dict[str, Any]:
        data = super().to_representation(instance)
        if not self.context["center"].has_feature(Feature.INVOICES):
            data.update(invoiceId=None, invoiceNumber=None)
        return data
