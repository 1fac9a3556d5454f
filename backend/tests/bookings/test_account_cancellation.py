import pytest

from slopeday.bookings.services.account_cancellation import cancel_account_bookings
from tests.bookings.factories import (
    BookingFactory,
    LessonRequestFactory,
    WaitlistEntryFactory,
    book_seats,
)
from tests.bookings.helpers import SECOND, START, list_notifications, reload_row, run_commit_hooks

pytestmark = pytest.mark.usefixtures("clock")


def test_cancels_and_refunds_a_booking_past_its_deadline(
    account, student, card, credit_slot, clock
):
    booking = BookingFactory(student=student, slot=credit_slot)
    clock.move_to(START - SECOND)
    cancel_account_bookings(account=account)
    assert (reload_row(booking).state, reload_row(card).credits_left) == ("Cancelled", 7)


def test_keeps_a_started_lesson(account, student, slot, clock):
    booking = BookingFactory(student=student, slot=slot)
    clock.move_to(START)
    cancel_account_bookings(account=account)
    assert reload_row(booking).state == "Booked"


def test_keeps_the_bookings_of_other_accounts(account, student, slot):
    BookingFactory(student=student, slot=slot)
    [other_booking] = book_seats(slot, 1)
    cancel_account_bookings(account=account)
    assert reload_row(other_booking).state == "Booked"


def test_withdraws_a_pending_request(account, student):
    lesson_request = LessonRequestFactory(student=student)
    cancel_account_bookings(account=account)
    assert reload_row(lesson_request).state == "Withdrawn"


def test_freed_seat_skips_the_entries_of_the_account(account, student):
    slot = BookingFactory(student=student, slot__capacity=1).slot
    own_entry = WaitlistEntryFactory(slot=slot, student__account=account)
    other_entry = WaitlistEntryFactory(slot=slot, student__account__center=account.center)
    with run_commit_hooks():
        cancel_account_bookings(account=account)
    assert (reload_row(own_entry).state, reload_row(other_entry).state) == ("Left", "Offered")


def test_sends_no_notification(account, student):
    BookingFactory(student=student)
    cancel_account_bookings(account=account)
    assert list_notifications(student, "booking_cancelled") == []
