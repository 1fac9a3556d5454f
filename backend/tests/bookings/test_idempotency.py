import pytest

from slopeday.billing.models import Invoice
from slopeday.bookings.models import IdempotencyKey
from slopeday.bookings.tasks import prune_idempotency_keys
from tests.billing.factories import PunchCardFactory
from tests.bookings.helpers import (
    DAY,
    NOW,
    SECOND,
    START,
    create_daily_slots,
    create_students,
    list_notifications,
    post_batch,
    post_booking,
    post_cancel,
    reload_row,
)
from tests.helpers import get_error

pytestmark = pytest.mark.usefixtures("clock")


def test_replay_after_a_lost_response_returns_the_same_booking(student, card, credit_slot):
    lost_response = post_booking(student, credit_slot, key="key")
    response = post_booking(student, credit_slot, key="key")
    assert (response.status_code, response.json()) == (201, lost_response.json())
    assert reload_row(card).credits_left == 6


def test_replay_of_a_batch_issues_no_second_invoice(student, center):
    slots = create_daily_slots(center, 3, price_cents=4500)
    lost_response = post_batch([student], slots, key="key")
    assert post_batch([student], slots, key="key").json() == lost_response.json()
    assert Invoice.objects.count() == 1


def test_replay_does_not_notify_again(student, slot):
    post_booking(student, slot, key="key")
    post_booking(student, slot, key="key")
    assert len(list_notifications(student, "booking_created")) == 1


def test_replay_succeeds_after_the_slot_has_started(student, slot, clock):
    post_booking(student, slot, key="key")
    clock.move_to(START)
    assert post_booking(student, slot, key="key").status_code == 201


def test_replay_does_not_restore_a_cancelled_booking(student, slot):
    post_booking(student, slot, key="key")
    post_cancel(student.bookings.get())
    assert post_booking(student, slot, key="key").json()["state"] == "Cancelled"


def test_refuses_the_same_key_for_another_request(student, center):
    first_slot, second_slot = create_daily_slots(center, 2)
    post_booking(student, first_slot, key="key")
    response = post_booking(student, second_slot, key="key")
    assert get_error(response) == (409, "idempotency_key_reused")


@pytest.mark.parametrize("other_key", ["KEY", "kéy", "k" * 5000], ids=["case", "accent", "long"])
def test_similar_key_is_another_key(student, center, other_key):
    first_slot, second_slot = create_daily_slots(center, 2)
    post_booking(student, first_slot, key="key")
    assert post_booking(student, second_slot, key=other_key).status_code == 201


def test_keys_are_scoped_to_the_account(center, slot):
    first_student, second_student = create_students(center, 2)
    post_booking(first_student, slot, key="key")
    assert post_booking(second_student, slot, key="key").json()["studentId"] == str(
        second_student.pk
    )


def test_refusal_leaves_the_key_unused(student, credit_slot):
    post_booking(student, credit_slot, key="key")
    PunchCardFactory(student=student)
    assert post_booking(student, credit_slot, key="key").status_code == 201


@pytest.mark.parametrize(("age", "expected_count"), [(7 * DAY, 1), (7 * DAY + SECOND, 0)])
def test_keeps_a_key_for_seven_days(student, slot, clock, age, expected_count):
    post_booking(student, slot, key="key")
    clock.move_to(NOW + age)
    prune_idempotency_keys()
    assert IdempotencyKey.objects.count() == expected_count
