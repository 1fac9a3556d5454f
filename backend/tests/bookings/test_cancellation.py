from datetime import date

import pytest

from slopeday.billing.models import Invoice
from slopeday.bookings.services.attendance import record_attendance
from slopeday.bookings.services.cancellation import cancel_booking, cancel_booking_as_staff
from tests.billing.factories import PunchCardFactory, credit_invoice, pay_invoice
from tests.bookings.factories import BookingFactory
from tests.bookings.helpers import (
    DAY,
    END,
    HOUR,
    SECOND,
    START,
    expect_error,
    get_booking_json,
    list_notifications,
    post_cancel,
    reload_row,
    update_row,
)
from tests.helpers import get_error

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def booking(student, card, credit_slot):
    return BookingFactory(student=student, slot=credit_slot)


@pytest.fixture
def invoiced_booking(student, money_slot):
    return BookingFactory(student=student, slot=money_slot)


def test_reply_says_who_cancelled(booking):
    reply = post_cancel(booking).json()
    assert (reply["state"], reply["canCancel"]) == ("Cancelled", False)
    assert reply["cancellation"] == {
        "cancelledAt": "2027-01-08T09:00:00+01:00",
        "cancelledBy": "account",
        "reason": "",
        "refunded": True,
    }


def test_frees_the_seat(booking):
    post_cancel(booking)
    assert reload_row(booking.slot).booked == 0


def test_removes_the_reminders(booking):
    post_cancel(booking)
    assert not booking.reminders.exists()


def test_refunds_what_was_charged_after_a_price_change(booking, card):
    update_row(booking.slot, price_credits=3)
    post_cancel(booking)
    assert reload_row(card).credits_left == 7


def test_refunds_to_the_same_card_even_if_it_has_expired(booking, card):
    PunchCardFactory(student=booking.student)
    update_row(card, expires_on=date(2027, 1, 7))
    refunded_card = post_cancel(booking).json()["punchCard"]
    assert (refunded_card["creditsLeft"], refunded_card["state"]) == (7, "Expired")


def test_repeat_after_the_deadline_succeeds_and_refunds_once(booking, card, clock):
    post_cancel(booking)
    clock.move_to(START)
    assert (post_cancel(booking).status_code, reload_row(card).credits_left) == (200, 7)


def test_deadline_is_inclusive(booking, clock):
    clock.move_to(START - DAY)
    assert post_cancel(booking).status_code == 200


def test_refuses_one_second_after_the_deadline(booking, clock):
    clock.move_to(START - DAY + SECOND)
    assert get_error(post_cancel(booking)) == (409, "cancel_window_closed")


def test_lesson_five_hours_away_cannot_be_cancelled(booking, clock):
    clock.move_to(START - 5 * HOUR)
    assert get_booking_json(booking)["canCancel"] is False


def test_credits_the_invoice(invoiced_booking):
    post_cancel(invoiced_booking)
    assert Invoice.objects.get().get_status(START.date()) == "Cancelled"


def test_paid_money_becomes_a_refund_due(invoiced_booking):
    pay_invoice(Invoice.objects.get(), 5000)
    post_cancel(invoiced_booking)
    assert Invoice.objects.get().refund_due_cents == 5000


def test_does_not_credit_a_line_that_staff_have_credited(invoiced_booking):
    credit_invoice(Invoice.objects.get())
    assert post_cancel(invoiced_booking).status_code == 200
    assert Invoice.objects.get().credited_cents == 6800


def test_own_cancel_sends_no_notification(booking):
    post_cancel(booking)
    assert list_notifications(booking.student, "booking_cancelled") == []


def test_staff_refund_a_no_show_after_the_lesson(booking, card, clock):
    clock.move_to(END)
    record_attendance(booking=booking, state="NoShow")
    cancel_booking_as_staff(booking=booking, reason="Ill", refund=True)
    assert reload_row(card).credits_left == 7


def test_staff_cancel_without_a_refund(booking, card):
    cancel_booking_as_staff(booking=booking, reason="Late notice", refund=False)
    assert get_booking_json(booking)["cancellation"]["refunded"] is False
    assert reload_row(card).credits_left == 6


@pytest.mark.parametrize(
    ("expires_on", "expected_expiry"),
    [
        (date(2027, 1, 1), date(2027, 1, 22)),
        (date(2027, 1, 21), date(2027, 1, 22)),
        (date(2027, 1, 23), date(2027, 1, 23)),
        (None, None),
    ],
)
def test_staff_refund_keeps_the_card_valid_for_fourteen_days(
    booking, card, expires_on, expected_expiry
):
    update_row(card, expires_on=expires_on)
    cancel_booking_as_staff(booking=booking, reason="Wind", refund=True)
    assert reload_row(card).expires_on == expected_expiry


@pytest.mark.parametrize(
    ("refund", "expected_ending"), [(True, "€68.00 credited."), (False, "There is no refund.")]
)
def test_staff_cancel_states_the_reason_and_the_refund(invoiced_booking, refund, expected_ending):
    cancel_booking_as_staff(booking=invoiced_booking, reason="Wind", refund=refund)
    [notification] = list_notifications(invoiced_booking.student, "booking_cancelled")
    assert notification.body == f"Mia: Parallel turns on Tue 12 Jan, 10:00\nWind. {expected_ending}"


def test_staff_cancel_leaves_a_cancelled_booking_unchanged(booking):
    post_cancel(booking)
    cancel_booking_as_staff(booking=booking, reason="Wind", refund=True)
    assert reload_row(booking).cancelled_by == "account"


def test_refuses_a_reason_over_200_characters(booking):
    with expect_error("invalid"):
        cancel_booking_as_staff(booking=booking, reason="x" * 201, refund=True)


def test_booking_deleted_before_the_lock_is_not_found(booking):
    reload_row(booking).delete()
    with expect_error("not_found"):
        cancel_booking(booking=booking)
