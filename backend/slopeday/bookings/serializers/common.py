from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from slopeday.bookings.models import Charge, ChargeKind
from slopeday.common.row_serializer import RowSerializer
from slopeday.common.serializers import IdField


class OptionalStudentQuerySerializer(serializers.Serializer[Any]):
    studentId = IdField(source="student_id", required=False)


class StudentSlotInputSerializer(serializers.Serializer[Any]):
    studentId = IdField(source="student_id")
    slotId = IdField(source="slot_id")


class ChargeSerializer(RowSerializer[Charge]):
    kind = serializers.SerializerMethodField()
    credits = serializers.IntegerField()
    amountCents = serializers.IntegerField(source="amount_cents")
    punchCardId = IdField(source="punch_card_id", allow_null=True)

    @extend_schema_field(serializers.ChoiceField(ChargeKind.choices))
    def get_kind(self, charge: Charge) -> str:
        return charge.get_kind(self.context["center"])
