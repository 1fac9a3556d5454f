from rest_framework import serializers

from slopeday.common.serializers import CenterDateTimeField, IdField
from slopeday.deletion.models import DeletionRequest, DeletionRequestState


class DeletionRequestSerializer(serializers.Serializer[DeletionRequest]):
    id = IdField()
    accountId = IdField(source="account_id")
    requestedAt = CenterDateTimeField(source="requested_at")
    state = serializers.ChoiceField(DeletionRequestState.choices)
