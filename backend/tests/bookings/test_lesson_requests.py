import pytest

from slopeday.bookings.services.lesson_requests import accept_request, decline_request
from tests.bookings.factories import LessonRequestFactory
from tests.bookings.helpers import (
    DAY,
    NOW,
    expect_error,
    get_ids,
    get_json,
    list_notifications,
    post_booking,
    post_json,
    reload_row,
)
from tests.helpers import disable_features, get_error
from tests.lessons.factories import SlotFactory

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def lesson_request(student):
    return LessonRequestFactory(student=student)


def post_request(student, key=None, **values):
    body = {"studentId": str(student.pk), "discipline": "ski", "preferredDates": ["2027-01-08"]}
    return post_json(student, "/requests", body | values, key)


def post_withdrawal(lesson_request):
    return post_json(lesson_request.student, f"/requests/{lesson_request.pk}/withdraw")


def test_sent_request_is_listed_as_pending(student):
    reply = post_request(student, note="Mornings, please").json()
    assert (reply["state"], reply["note"]) == ("Pending", "Mornings, please")
    assert get_json(student, "/requests")["results"] == [reply]


def test_lists_the_requests_of_the_student_newest_first(student, lesson_request):
    older_request = LessonRequestFactory(student=student, created_at=NOW - DAY)
    LessonRequestFactory(student__account=student.account)
    assert get_ids(get_json(student, "/requests")["results"]) == [
        lesson_request.pk,
        older_request.pk,
    ]


def test_sorts_and_deduplicates_the_dates(student):
    response = post_request(student, preferredDates=["2027-02-02", "2027-01-20", "2027-02-02"])
    assert response.json()["preferredDates"] == ["2027-01-20", "2027-02-02"]


@pytest.mark.parametrize(("length", "expected_status"), [(0, 201), (500, 201), (501, 400)])
def test_note_holds_500_characters(student, length, expected_status):
    assert post_request(student, note="🎿" * length).status_code == expected_status


@pytest.mark.parametrize(
    "dates",
    [
        [],
        ["2027-01-07"],
        ["2029-01-09"],
        ["0001-01-01"],
        ["9999-12-31"],
        ["2027-02-30"],
        ["2027-02-01"] * 32,
    ],
)
def test_refuses_invalid_dates(student, dates):
    assert get_error(post_request(student, preferredDates=dates)) == (400, "invalid")


def test_replay_after_midnight_returns_the_same_request(student, clock):
    lost_response = post_request(student, key="key")
    clock.move_to(NOW + DAY)
    assert post_request(student, key="key").json()["id"] == lost_response.json()["id"]


def test_refuses_a_key_that_created_a_booking(student, slot):
    post_booking(student, slot, key="key")
    assert get_error(post_request(student, key="key")) == (409, "idempotency_key_reused")


def test_withdraws_a_pending_request(lesson_request):
    assert post_withdrawal(lesson_request).json()["state"] == "Withdrawn"


def test_repeated_withdrawal_succeeds(lesson_request):
    post_withdrawal(lesson_request)
    assert post_withdrawal(lesson_request).status_code == 200


def test_accepted_request_cannot_be_withdrawn(lesson_request, slot):
    accept_request(lesson_request=lesson_request, slot=slot)
    assert get_error(post_withdrawal(lesson_request)) == (409, "invalid_state")


def test_withdrawn_request_cannot_be_accepted(lesson_request, slot):
    post_withdrawal(lesson_request)
    with expect_error("invalid_state"):
        accept_request(lesson_request=lesson_request, slot=slot)


def test_accepted_request_cannot_be_declined(lesson_request, slot):
    accept_request(lesson_request=lesson_request, slot=slot)
    with expect_error("invalid_state"):
        decline_request(lesson_request=lesson_request, reason="No instructor")


def test_accepted_request_names_its_booking(student, lesson_request, slot):
    accept_request(lesson_request=lesson_request, slot=slot)
    [row] = get_json(student, "/requests")["results"]
    assert (row["state"], row["bookingId"]) == ("Accepted", str(slot.bookings.get().pk))


def test_refused_booking_leaves_the_request_pending(lesson_request, credit_slot):
    with expect_error("insufficient_credits"):
        accept_request(lesson_request=lesson_request, slot=credit_slot)
    assert reload_row(lesson_request).state == "Pending"


def test_cannot_accept_into_a_slot_of_another_center(lesson_request):
    with expect_error("not_found"):
        accept_request(lesson_request=lesson_request, slot=SlotFactory())


@pytest.mark.parametrize(
    ("disabled_features", "expected_ending"),
    [([], "€68.00 invoiced."), (["invoices"], "Pay €68.00 at the center.")],
)
def test_acceptance_states_the_charge(
    student, center, lesson_request, money_slot, disabled_features, expected_ending
):
    disable_features(center, *disabled_features)
    accept_request(lesson_request=lesson_request, slot=money_slot)
    [notification] = list_notifications(student, "request_accepted")
    assert notification.body.endswith(expected_ending)


def test_acceptance_sends_one_notification(account, lesson_request, slot):
    accept_request(lesson_request=lesson_request, slot=slot)
    assert account.notifications.get().title == "Request accepted for Mia"


def test_declined_request_shows_its_reason(student, lesson_request):
    decline_request(lesson_request=lesson_request, reason="No instructor")
    [row] = get_json(student, "/requests")["results"]
    assert (row["state"], row["declineReason"]) == ("Declined", "No instructor")


def test_decline_notifies_the_account(student, lesson_request):
    decline_request(lesson_request=lesson_request, reason="No instructor")
    [notification] = list_notifications(student, "request_declined")
    assert notification.body == "No instructor. Nothing was charged."
