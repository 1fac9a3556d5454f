from unittest import mock

import pytest
from django.db import OperationalError

from slopeday.bookings.models import Reminder
from slopeday.bookings.services import slot_cancellation
from slopeday.bookings.services.slot_cancellation import cancel_slots, list_affected_bookings
from slopeday.bookings.tasks import finish_slot_cancellations
from tests.bookings.factories import BookingFactory, book_seats
from tests.bookings.helpers import (
    HOUR,
    NOW,
    create_daily_slots,
    list_notifications,
    post_cancel,
    reload_row,
)

pytestmark = pytest.mark.usefixtures("clock", "bookings")


@pytest.fixture
def slots(center):
    return create_daily_slots(center, 2, price_credits=1, price_cents=4500)


@pytest.fixture
def bookings(student, card, slots):
    return [BookingFactory(student=student, slot=slot) for slot in slots]


def interrupt_after_first_booking(slots):
    side_effect = [mock.DEFAULT, OperationalError(2013, "Lost connection to MySQL server")]
    with (
        mock.patch.object(
            slot_cancellation,
            "lock_booking",
            wraps=slot_cancellation.lock_booking,
            side_effect=side_effect,
        ),
        pytest.raises(OperationalError),
    ):
        cancel_slots(slots=slots, reason="Wind", refund=True)


def test_preview_lists_the_active_bookings(slots, bookings):
    post_cancel(bookings[0])
    assert list(list_affected_bookings(slots)) == [bookings[1]]


def test_records_the_reason_on_each_booking(student, slots):
    assert cancel_slots(slots=slots, reason="Wind", refund=True) == 2
    rows = student.bookings.values_list("state", "cancelled_by", "cancel_reason")
    assert list(rows) == [("Cancelled", "center", "Wind")] * 2


@pytest.mark.parametrize(("refund", "expected_credits"), [(True, 7), (False, 5)])
def test_refunds_on_request(card, slots, refund, expected_credits):
    cancel_slots(slots=slots, reason="Wind", refund=refund)
    assert reload_row(card).credits_left == expected_credits


def test_removes_the_reminders(slots):
    cancel_slots(slots=slots, reason="Wind", refund=True)
    assert not Reminder.objects.exists()


def test_account_gets_one_notification_for_all_its_lessons(student, slots):
    cancel_slots(slots=slots, reason="Wind", refund=True)
    [notification] = list_notifications(student, "booking_cancelled")
    assert notification.title == "2 lessons cancelled"
    assert notification.body == (
        "Mia: Parallel turns on Tue 12 Jan, 10:00. Mia: Parallel turns on Wed 13 Jan, 10:00. "
        "Wind. 2 credits refunded."
    )


def test_notification_names_only_lessons_of_its_account(slots):
    [other_booking] = book_seats(slots[0], 1)
    cancel_slots(slots=slots, reason="Wind", refund=True)
    [notification] = list_notifications(other_booking.student, "booking_cancelled")
    assert (notification.title, notification.target_id) == ("Lesson cancelled", other_booking.pk)


def test_separate_actions_notify_separately(student, slots, clock):
    cancel_slots(slots=slots[:1], reason="Wind", refund=True)
    clock.move_to(NOW + HOUR)
    cancel_slots(slots=slots[1:], reason="Fog", refund=True)
    assert len(list_notifications(student, "booking_cancelled")) == 2


def test_second_run_changes_nothing(student, card, slots, clock):
    cancel_slots(slots=slots, reason="Wind", refund=False)
    clock.move_to(NOW + HOUR)
    assert cancel_slots(slots=slots, reason="Fog", refund=True) == 0
    [notification] = list_notifications(student, "booking_cancelled")
    assert (
        notification.created_at,
        reload_row(slots[0]).cancel_reason,
        reload_row(card).credits_left,
    ) == (NOW, "Wind", 5)


def test_interrupted_run_keeps_the_finished_bookings(card, slots):
    interrupt_after_first_booking(slots)
    assert reload_row(card).credits_left == 6


def test_second_run_finishes_an_interrupted_one(card, slots):
    interrupt_after_first_booking(slots)
    assert cancel_slots(slots=slots, reason="Wind", refund=True) == 1
    assert reload_row(card).credits_left == 7


def test_periodic_task_finishes_an_interrupted_run(student, card, slots, clock):
    interrupt_after_first_booking(slots)
    clock.move_to(NOW + HOUR)
    finish_slot_cancellations()
    assert reload_row(card).credits_left == 7
    assert len(list_notifications(student, "booking_cancelled")) == 1
