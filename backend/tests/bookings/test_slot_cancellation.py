from unittest import mock

import pytest
from django.db import OperationalError

from slopeday.billing.models import CreditNote
from slopeday.bookings.models import Reminder
from slopeday.bookings.services import slot_cancellation
from slopeday.bookings.services.attendance import record_attendance
from slopeday.bookings.services.slot_cancellation import cancel_slots, list_affected_bookings
from slopeday.bookings.tasks import finish_slot_cancellations
from slopeday.notifications import dispatch
from tests.accounts.factories import StudentFactory
from tests.bookings.factories import BookingFactory, book_seats
from tests.bookings.helpers import (
    HOUR,
    NOW,
    START,
    create_daily_slots,
    list_notifications,
    post_batch,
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


def interrupt_cancellation(slots, *, finished_account_count, refund=True):
    error = OperationalError(2013, "Lost connection to MySQL server")
    with (
        mock.patch.object(
            slot_cancellation,
            "lock_bookings",
            wraps=slot_cancellation.lock_bookings,
            side_effect=[*[mock.DEFAULT] * finished_account_count, error],
        ),
        pytest.raises(OperationalError),
    ):
        cancel_slots(slots=slots, reason="Wind", refund=refund)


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


@pytest.mark.parametrize("state", ["Attended", "NoShow"])
def test_keeps_a_booking_with_recorded_attendance(slots, bookings, clock, state):
    clock.move_to(START)
    record_attendance(booking=bookings[0], state=state)
    cancel_slots(slots=slots, reason="Wind", refund=True)
    assert reload_row(bookings[0]).state == state


def test_removes_the_reminders(slots):
    cancel_slots(slots=slots, reason="Wind", refund=True)
    assert not Reminder.objects.exists()


def test_account_gets_one_notification_for_all_its_lessons(student, slots):
    cancel_slots(slots=slots, reason="Wind", refund=True)
    [notification] = list_notifications(student, "booking_cancelled")
    assert notification.title == "2 lessons cancelled"
    assert notification.body == (
        "Mia: Parallel turns on Tue 12 Jan, 10:00\n"
        "Mia: Parallel turns on Wed 13 Jan, 10:00\n"
        "Wind. 2 credits refunded."
    )


@pytest.mark.django_db(transaction=True)
def test_account_is_alerted_once_while_a_worker_is_dispatching(slots, monkeypatch):
    dispatch.dispatch_pending_notifications()
    published_events = []
    monkeypatch.setattr(dispatch, "publish_events", lambda events: published_events.extend(events))
    monkeypatch.setattr(
        "slopeday.notifications.tasks._enqueue_dispatch", dispatch.dispatch_pending_notifications
    )
    cancel_slots(slots=slots, reason="Wind", refund=True)
    assert len(published_events) == 1


def test_lessons_on_one_invoice_share_one_credit_note(center, slots):
    post_batch([StudentFactory(account__center=center)], slots)
    cancel_slots(slots=slots, reason="Wind", refund=True)
    credit_note = CreditNote.objects.get()
    assert (credit_note.amount_cents, credit_note.reason) == (9000, "2 lessons cancelled")


def test_frees_the_seats_of_siblings(account, slots):
    BookingFactory(student__account=account, slot=slots[0])
    cancel_slots(slots=slots, reason="Wind", refund=True)
    assert reload_row(slots[0]).booked == 0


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


def test_interrupted_run_keeps_the_finished_accounts(card, slots):
    [other_booking] = book_seats(slots[0], 1)
    interrupt_cancellation(slots, finished_account_count=1)
    assert (reload_row(card).credits_left, reload_row(other_booking).state) == (7, "Booked")


def test_second_run_finishes_an_interrupted_one(slots):
    book_seats(slots[0], 1)
    interrupt_cancellation(slots, finished_account_count=1)
    assert cancel_slots(slots=slots, reason="Wind", refund=True) == 1


def test_periodic_task_finishes_each_interrupted_run_on_its_own_terms(student, slots):
    interrupt_cancellation(slots[:1], finished_account_count=0, refund=True)
    interrupt_cancellation(slots[1:], finished_account_count=0, refund=False)
    finish_slot_cancellations()
    rows = student.bookings.order_by("pk").values_list("state", "is_refunded")
    assert list(rows) == [("Cancelled", True), ("Cancelled", False)]
