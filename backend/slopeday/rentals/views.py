from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from slopeday.accounts.api import AccountAPIView
from slopeday.accounts.serializers import StudentQuerySerializer
from slopeday.centers.models import Feature
from slopeday.rentals.models import RentalCard
from slopeday.rentals.selectors import get_account_rental_cards, list_rental_cards
from slopeday.rentals.serializers import RentalCardSerializer, WalletSaveLinkSerializer
from slopeday.rentals.wallet.passes import create_save_url, refresh_saved_state


class RentalCardAPIView(AccountAPIView):
    enabling_features = (Feature.WALLET,)

    def get_rental_card(self, rental_card_id: int) -> RentalCard:
        return get_object_or_404(get_account_rental_cards(account=self.account), pk=rental_card_id)


class RentalCardListView(RentalCardAPIView):
    @extend_schema(
        operation_id="listRentalCards",
        parameters=[StudentQuerySerializer],
        responses=RentalCardSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        student = self.get_student(self.parse_query(StudentQuerySerializer)["student_id"])
        return self.build_response(RentalCardSerializer, list_rental_cards(student=student))


class RentalCardDetailView(RentalCardAPIView):
    @extend_schema(operation_id="getRentalCard", responses=RentalCardSerializer)
    def get(self, request: Request, id: int) -> Response:
        return self.build_response(RentalCardSerializer, self.get_rental_card(id))


class WalletSaveView(RentalCardAPIView):
    @extend_schema(
        operation_id="createWalletSaveLink", request=None, responses=WalletSaveLinkSerializer
    )
    def post(self, request: Request, id: int) -> Response:
        """Return a link to Google Wallet's save screen. This does not change `walletSaved`."""
        save_url = request.build_absolute_uri(create_save_url(rental_card=self.get_rental_card(id)))
        return self.build_response(WalletSaveLinkSerializer, {"save_url": save_url})


class WalletCheckView(RentalCardAPIView):
    @extend_schema(operation_id="checkWalletSaved", request=None, responses=RentalCardSerializer)
    def post(self, request: Request, id: int) -> Response:
        """Ask Google whether the pass is saved, and return the card with that `walletSaved`."""
        rental_card = self.get_rental_card(id)
        if hasattr(rental_card, "wallet_pass"):
            refresh_saved_state(wallet_pass=rental_card.wallet_pass)
        return self.build_response(RentalCardSerializer, rental_card)
