from datetime import date, datetime

import pytest

from slopeday.billing.services.credits import charge_credits, refund_credits
from slopeday.centers.models import Feature
from tests.accounts.factories import StudentFactory
from tests.billing.factories import PunchCardFactory
from tests.helpers import count_queries, create_api_client, disable_features


def list_cards(student):
    return create_api_client(student.account).get("/punchcards", {"studentId": student.pk}).json()


def list_transactions(card):
    client = create_api_client(card.student.account)
    return client.get(f"/punchcards/{card.pk}/transactions").json()["results"]


def test_list_has_only_the_students_cards(student):
    card = PunchCardFactory(student=student, used=3, expires_on=date(2027, 3, 28))
    PunchCardFactory(student=StudentFactory(account=student.account))

    assert list_cards(student) == [
        {
            "id": str(card.pk),
            "studentId": str(student.pk),
            "name": "10-lesson card",
            "total": 10,
            "used": 3,
            "creditsLeft": 7,
            "expiresOn": "2027-03-28",
            "expiresSoon": False,
            "state": "Active",
        }
    ]


def test_list_starts_with_the_card_that_is_charged_next(student):
    PunchCardFactory(student=student, name="expired", expires_on=date(2027, 1, 7))
    PunchCardFactory(student=student, name="empty", used=10)
    PunchCardFactory(student=student, name="no expiry")
    PunchCardFactory(student=student, name="March", expires_on=date(2027, 3, 1))
    PunchCardFactory(student=student, name="February", expires_on=date(2027, 2, 1))

    names = [card["name"] for card in list_cards(student)]

    assert names == ["February", "March", "no expiry", "empty", "expired"]


@pytest.mark.parametrize(
    ("used", "expires_on", "expected"),
    [
        (0, date(2027, 1, 23), ("Active", False)),
        (0, date(2027, 1, 22), ("Active", True)),
        (0, date(2027, 1, 8), ("Active", True)),
        (0, date(2027, 1, 7), ("Expired", False)),
        (10, date(2027, 1, 9), ("Empty", False)),
    ],
)
def test_state_and_expiry_warning(student, used, expires_on, expected):
    PunchCardFactory(student=student, used=used, expires_on=expires_on)

    [card] = list_cards(student)

    assert (card["state"], card["expiresSoon"]) == expected


@pytest.mark.parametrize(
    ("instant", "expected_state"),
    [("2027-03-01T06:59:59Z", "Active"), ("2027-03-01T07:00Z", "Expired")],
)
def test_card_expires_at_the_centers_midnight(time_machine, instant, expected_state):
    time_machine.move_to(datetime.fromisoformat(instant))
    card = PunchCardFactory(
        student__account__center__timezone="America/Denver", expires_on=date(2027, 2, 28)
    )

    assert list_cards(card.student)[0]["state"] == expected_state


def test_detail_equals_the_list_row(api_client, student):
    card = PunchCardFactory(student=student)

    assert [api_client.get(f"/punchcards/{card.pk}").json()] == list_cards(student)


def test_history_is_newest_first(student):
    card = PunchCardFactory(student=student)
    charge_credits(punch_card=card, credits=2, description="Camp")
    refund_credits(punch_card=card, credits=2, description="Camp")

    history = [(row["kind"], row["creditsDelta"]) for row in list_transactions(card)]

    assert history == [("refund", 2), ("charge", -2)]


@pytest.mark.parametrize("path", ["/punchcards/{}", "/punchcards/{}/transactions"])
def test_another_accounts_card_is_not_found(api_client, center, path):
    card = PunchCardFactory(student__account__center=center)

    assert api_client.get(path.format(card.pk)).status_code == 404


@pytest.mark.parametrize("path", ["/punchcards", "/punchcards/1", "/punchcards/1/transactions"])
def test_disabled_feature_is_refused(api_client, center, path):
    disable_features(center, Feature.PUNCH_CARDS)

    assert api_client.get(path).json()["code"] == "feature_disabled"


def test_list_query_count_is_constant(student):
    PunchCardFactory(student=student)
    expected_count = count_queries(lambda: list_cards(student))

    PunchCardFactory.create_batch(5, student=student)

    assert count_queries(lambda: list_cards(student)) == expected_count


def test_history_query_count_is_constant(student):
    card = PunchCardFactory(student=student, used=1)
    expected_count = count_queries(lambda: list_transactions(card))

    charge_credits(punch_card=card, credits=1, description="Camp")

    assert count_queries(lambda: list_transactions(card)) == expected_count
