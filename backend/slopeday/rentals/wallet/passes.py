"""Keeps WalletPass rows and Google's objects in step. No request to Google holds a row lock."""

from django.utils import timezone

from slopeday.common.errors import ErrorCode, ServiceError
from slopeday.rentals.models import RentalCard, WalletPass
from slopeday.rentals.wallet.client import get_wallet_client
from slopeday.rentals.wallet.pass_fields import build_erased_pass_fields, build_pass_fields


def create_save_url(*, rental_card: RentalCard) -> str:
    client = get_wallet_client()
    if rental_card.has_ended(rental_card.student.account.center.get_local_date()):
        raise ServiceError(ErrorCode.INVALID_STATE, f"Rental card {rental_card.pk} has ended.")
    wallet_pass, _ = WalletPass.objects.update_or_create(
        rental_card_id=rental_card.pk, defaults={"link_issued_at": timezone.now()}
    )
    upload_pass(wallet_pass=wallet_pass)
    return client.create_save_url(wallet_pass.object_suffix)


def upload_pass(*, wallet_pass: WalletPass) -> None:
    """Send the card's current details to Google, or erase them there if the card is deleted."""
    client = get_wallet_client()
    unchanged_row = WalletPass.objects.filter(pk=wallet_pass.pk, revision=wallet_pass.revision)
    rental_card = RentalCard.objects.filter(wallet_pass=wallet_pass).first()

    if rental_card:
        fields = build_pass_fields(rental_card)
        if not client.update_object(wallet_pass.object_suffix, fields):
            client.create_object(wallet_pass.object_suffix, fields)
        row_count = unchanged_row.update(is_outdated=False)
    else:
        client.update_object(wallet_pass.object_suffix, build_erased_pass_fields())
        row_count, _ = unchanged_row.delete()

    if not row_count:
        # The card changed during this upload, which may have overwritten a newer one.
        WalletPass.objects.update_or_create(pk=wallet_pass.pk, defaults={"is_outdated": True})


def refresh_saved_state(*, wallet_pass: WalletPass) -> None:
    wallet_pass.is_saved = get_wallet_client().has_users(wallet_pass.object_suffix)
    WalletPass.objects.filter(pk=wallet_pass.pk).update(is_saved=wallet_pass.is_saved)
