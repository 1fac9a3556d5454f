from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from slopeday.common.serializers import IdField
from slopeday.rentals.models import RentalCard, RentalCardState
from slopeday.rentals.wallet.client import is_wallet_configured


class RentalCardSerializer(serializers.Serializer[RentalCard]):
    id = IdField()
    studentId = IdField(source="student_id")
    item = serializers.CharField()
    code = serializers.CharField()
    validFrom = serializers.DateField(source="valid_from")
    validTo = serializers.DateField(source="valid_to")
    returnedOn = serializers.DateField(source="returned_on", allow_null=True)
    state = serializers.SerializerMethodField()
    walletAvailable = serializers.SerializerMethodField(
        "is_wallet_available", help_text="An issuer is configured and the rental has not ended."
    )
    walletSaved = serializers.SerializerMethodField("is_wallet_saved")

    @extend_schema_field(serializers.ChoiceField(RentalCardState.choices))
    def get_state(self, rental_card: RentalCard) -> str:
        return rental_card.get_state(self.context["center"].get_local_date())

    def is_wallet_available(self, rental_card: RentalCard) -> bool:
        local_date = self.context["center"].get_local_date()
        return is_wallet_configured() and not rental_card.has_ended(local_date)

    def is_wallet_saved(self, rental_card: RentalCard) -> bool:
        return hasattr(rental_card, "wallet_pass") and rental_card.wallet_pass.is_saved


class WalletSaveLinkSerializer(serializers.Serializer[Any]):
    saveUrl = serializers.URLField(source="save_url")
