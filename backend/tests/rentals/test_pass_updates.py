from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from slopeday.rentals.models import RentalCard, WalletPass
from slopeday.rentals.services import change_rental_card, erase_rental_cards, return_rental_card
from slopeday.rentals.tasks import upload_outdated_passes
from slopeday.rentals.wallet.passes import upload_pass
from tests.rentals.factories import RentalCardFactory
from tests.rentals.helpers import request_save_link


@pytest.fixture
def pass_object(google, rental_card):
    request_save_link(rental_card)
    return google.get_only_object()


def change_item(card, item):
    change_rental_card(
        rental_card=card, item=item, valid_from=card.valid_from, valid_to=card.valid_to
    )


def test_change_updates_the_pass(rental_card, pass_object):
    change_item(rental_card, "Race skis")

    upload_outdated_passes()

    assert pass_object["header"]["defaultValue"]["value"] == "Race skis"


def test_return_expires_the_pass(rental_card, pass_object):
    return_rental_card(rental_card=rental_card)

    upload_outdated_passes()

    assert pass_object["state"] == "EXPIRED"


def test_card_without_a_pass_is_never_sent_to_google(google, rental_card, httpserver):
    change_item(rental_card, "Race skis")

    upload_outdated_passes()

    assert httpserver.log == []


def test_uploaded_change_is_not_sent_again(rental_card, pass_object, httpserver):
    change_item(rental_card, "Race skis")
    upload_outdated_passes()
    httpserver.clear_log()

    upload_outdated_passes()

    assert httpserver.log == []


def test_update_survives_a_google_outage(google, rental_card, pass_object):
    google.start_outage()
    return_rental_card(rental_card=rental_card)
    upload_outdated_passes()
    google.end_outage()

    upload_outdated_passes()

    assert pass_object["state"] == "EXPIRED"


def test_update_survives_a_broker_outage(
    rental_card, pass_object, django_capture_on_commit_callbacks
):
    with (
        patch.object(upload_outdated_passes, "delay", side_effect=OperationalError) as enqueue,
        django_capture_on_commit_callbacks(execute=True),
    ):
        return_rental_card(rental_card=rental_card)

    upload_outdated_passes()

    enqueue.assert_called_once()
    assert pass_object["state"] == "EXPIRED"


def test_upload_that_started_before_a_change_is_repeated(rental_card, pass_object):
    stale_pass = WalletPass.objects.get()
    change_item(rental_card, "Race skis")
    upload_outdated_passes()

    upload_pass(wallet_pass=stale_pass)

    assert WalletPass.objects.get().is_outdated


def test_erasure_expires_the_pass_and_removes_its_personal_fields(account, pass_object):
    erase_rental_cards(account=account)

    upload_outdated_passes()

    assert pass_object["state"] == "EXPIRED"
    assert "Mia" not in str(pass_object)
    assert "AH-4471-0932" not in str(pass_object)


def test_erasure_deletes_the_pass_row_after_the_upload(account, pass_object):
    erase_rental_cards(account=account)

    upload_outdated_passes()

    assert not WalletPass.objects.exists()


def test_erasure_deletes_only_the_accounts_cards(account, rental_card):
    other_card = RentalCardFactory(student__account__center=account.center)

    erase_rental_cards(account=account)

    assert RentalCard.objects.get() == other_card
