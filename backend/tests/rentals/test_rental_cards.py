import re
from datetime import date, timedelta

import pytest

from slopeday.centers.models import Feature
from slopeday.common.errors import InvalidInputError
from slopeday.rentals.services import issue_rental_card, return_rental_card
from tests.helpers import count_queries, create_api_client, disable_features
from tests.rentals.factories import RentalCardFactory
from tests.rentals.helpers import fetch_card, request_save_link

TODAY = date(2027, 1, 8)
DAY = timedelta(days=1)
CARD_ROUTES = [("GET", ""), ("POST", "/wallet-save"), ("POST", "/wallet-check")]


def list_cards(student):
    return create_api_client(student.account).get("/rental-cards", {"studentId": student.pk}).json()


def test_list_has_only_the_students_cards(rental_card, student):
    RentalCardFactory(student__account=student.account)

    assert list_cards(student) == [
        {
            "id": str(rental_card.pk),
            "studentId": str(student.pk),
            "item": "Junior skis and boots",
            "code": "AH-4471-0932",
            "validFrom": "2027-01-05",
            "validTo": "2027-03-28",
            "returnedOn": None,
            "state": "Active",
            "walletAvailable": True,
            "walletSaved": False,
        }
    ]


def test_ended_rentals_are_listed_last(student):
    RentalCardFactory(student=student, valid_from=TODAY - 9 * DAY, returned_on=TODAY)
    RentalCardFactory(student=student, valid_from=TODAY - DAY, valid_to=TODAY - DAY)
    RentalCardFactory(student=student, valid_from=TODAY + DAY)
    RentalCardFactory(student=student, valid_from=TODAY, valid_to=TODAY)

    states = [card["state"] for card in list_cards(student)]

    assert states == ["Active", "Upcoming", "Expired", "Returned"]


def test_missing_code_is_generated(student):
    card = issue_rental_card(student=student, item="Helmet", valid_from=TODAY, valid_to=TODAY)

    assert re.fullmatch(r"\w{4}-\w{4}-\w{4}", card.code)


def test_reversed_period_is_refused(student):
    with pytest.raises(InvalidInputError, match="valid_to"):
        issue_rental_card(student=student, item="Helmet", valid_from=TODAY, valid_to=TODAY - DAY)


def test_repeated_return_keeps_the_first_date(rental_card, time_machine):
    return_rental_card(rental_card=rental_card)
    time_machine.shift(DAY)

    assert return_rental_card(rental_card=rental_card).returned_on == TODAY


def test_returned_rental_cannot_be_added_to_the_wallet(rental_card):
    return_rental_card(rental_card=rental_card)

    assert fetch_card(rental_card)["walletAvailable"] is False
    assert request_save_link(rental_card).json()["code"] == "invalid_state"


def test_wallet_is_unavailable_without_an_issuer(rental_card, settings):
    settings.WALLET_CLIENT = None

    assert fetch_card(rental_card)["walletAvailable"] is False
    assert request_save_link(rental_card).json()["code"] == "invalid_state"


@pytest.mark.parametrize(("method", "suffix"), CARD_ROUTES)
def test_another_accounts_card_is_not_found(api_client, center, method, suffix):
    card = RentalCardFactory(student__account__center=center)

    assert api_client.generic(method, f"/rental-cards/{card.pk}{suffix}").status_code == 404


@pytest.mark.parametrize(("method", "suffix"), CARD_ROUTES)
def test_disabled_feature_is_refused(api_client, center, rental_card, method, suffix):
    disable_features(center, Feature.WALLET)

    response = api_client.generic(method, f"/rental-cards/{rental_card.pk}{suffix}")

    assert response.json()["code"] == "feature_disabled"


def test_list_query_count_is_constant(rental_card, student):
    expected_count = count_queries(lambda: list_cards(student))

    request_save_link(RentalCardFactory(student=student))

    assert count_queries(lambda: list_cards(student)) == expected_count
