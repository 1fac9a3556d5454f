from datetime import timedelta

from slopeday.rentals.tasks import poll_unsaved_passes
from tests.rentals.helpers import check_wallet, fetch_card, request_save_link


def save_pass(google, rental_card):
    request_save_link(rental_card)
    google.get_only_object()["hasUsers"] = True


def test_issuing_a_link_does_not_save_the_pass(google, rental_card):
    request_save_link(rental_card)

    assert check_wallet(rental_card).json()["walletSaved"] is False


def test_check_stores_that_google_reports_the_pass_saved(google, rental_card):
    save_pass(google, rental_card)

    assert check_wallet(rental_card).json()["walletSaved"] is True
    assert fetch_card(rental_card)["walletSaved"] is True


def test_check_detects_a_removed_pass(google, rental_card):
    save_pass(google, rental_card)
    check_wallet(rental_card)

    del google.get_only_object()["hasUsers"]

    assert check_wallet(rental_card).json()["walletSaved"] is False


def test_check_without_a_link_sends_nothing_to_google(google, rental_card, httpserver):
    assert check_wallet(rental_card).json()["walletSaved"] is False
    assert httpserver.log == []


def test_outage_keeps_the_saved_state(google, rental_card):
    save_pass(google, rental_card)
    check_wallet(rental_card)

    google.start_outage()

    assert check_wallet(rental_card).status_code == 503
    assert fetch_card(rental_card)["walletSaved"] is True


def test_polling_detects_a_save_while_the_app_is_closed(google, rental_card):
    save_pass(google, rental_card)

    poll_unsaved_passes()

    assert fetch_card(rental_card)["walletSaved"] is True


def test_polling_stops_after_15_minutes(google, rental_card, time_machine):
    save_pass(google, rental_card)
    time_machine.shift(timedelta(minutes=16))

    poll_unsaved_passes()

    assert fetch_card(rental_card)["walletSaved"] is False


def test_saving_on_the_stand_in_page_sets_wallet_saved(client, rental_card):
    client.post(request_save_link(rental_card).json()["saveUrl"], {"action": "save"})

    assert check_wallet(rental_card).json()["walletSaved"] is True


def test_closing_the_stand_in_page_leaves_wallet_saved_false(client, rental_card):
    save_page = client.get(request_save_link(rental_card).json()["saveUrl"])

    assert "Save to wallet" in save_page.text
    assert check_wallet(rental_card).json()["walletSaved"] is False
