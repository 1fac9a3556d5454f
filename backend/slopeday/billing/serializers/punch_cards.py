from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from slopeday.billing.models import (
    CreditTransaction,
    CreditTransactionKind,
    PunchCard,
    PunchCardState,
)
from slopeday.common.row_serializer import RowSerializer
from slopeday.common.serializers import CenterDateTimeField, IdField


class PunchCardSerializer(RowSerializer[PunchCard]):
    id = IdField()
    studentId = IdField(source="student_id")
    name = serializers.CharField()
    total = serializers.IntegerField()
    used = serializers.IntegerField()
    creditsLeft = serializers.IntegerField(source="credits_left")
    expiresOn = serializers.DateField(source="expires_on", allow_null=True)
    expiresSoon = serializers.SerializerMethodField("is_expiring_soon")
    state = serializers.SerializerMethodField()

    def is_expiring_soon(self, punch_card: PunchCard) -> bool:
        return punch_card.is_expiring_soon(self.context["center"].get_local_date())

    @extend_schema_field(serializers.ChoiceField(PunchCardState.choices))
    def get_state(self, punch_card: PunchCard) -> str:
        return punch_card.get_state(self.context["center"].get_local_date())


class CreditTransactionSerializer(RowSerializer[CreditTransaction]):
    id = IdField()
    kind = serializers.ChoiceField(CreditTransactionKind.choices)
    creditsDelta = serializers.IntegerField(
        source="credits_delta", help_text="The change in credits left: negative for a charge."
    )
    description = serializers.CharField()
    createdAt = CenterDateTimeField(source="created_at")
