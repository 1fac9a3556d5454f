from datetime import date, datetime

import pytest

from slopeday.billing.models import Invoice
from slopeday.bookings.models import Booking
from tests.accounts.factories import StudentFactory
from tests.billing.factories import PunchCardFactory
from tests.bookings.factories import BookingFactory, FullSlotFactory
from tests.bookings.helpers import (
    DAY,
    END,
    HOUR,
    NOW,
    SECOND,
    START,
    get_quote_line,
    list_notifications,
    post_booking,
    post_cancel,
    reload_row,
    update_row,
)
from tests.helpers import disable_features, get_error
from tests.lessons.factories import SlotFactory

pytestmark = pytest.mark.usefixtures("clock")


def test_booking_one_credit_at_three_of_ten_leaves_six(student, card, credit_slot):
    response = post_booking(student, credit_slot)
    assert (response.status_code, response.json()["state"]) == (201, "Booked")
    assert response.json()["punchCard"]["creditsLeft"] == 6


def test_records_a_credit_transaction(student, card, credit_slot):
    post_booking(student, credit_slot)
    charge = card.transactions.latest("pk")
    assert (charge.used_delta, charge.description) == (1, "Parallel turns · Tue 12 Jan, 10:00")


def test_takes_a_seat(student, slot):
    post_booking(student, slot)
    assert reload_row(slot).booked == 1


def test_money_price_is_invoiced(student, money_slot):
    booking = post_booking(student, money_slot).json()
    invoice = Invoice.objects.get(pk=booking["invoiceId"])
    assert (invoice.amount_cents, invoice.number) == (6800, booking["invoiceNumber"])


def test_invoice_line_states_the_student_and_the_full_date(student, money_slot):
    post_booking(student, money_slot)
    assert Invoice.objects.get().lines.get().detail == "Mia · Tue 12 Jan 2027, 10:00"


def test_invoice_is_hidden_when_invoices_are_off(student, center, money_slot):
    disable_features(center, "invoices")
    booking = post_booking(student, money_slot).json()
    assert (booking["invoiceId"], booking["invoiceNumber"]) == (None, None)
    assert Invoice.objects.count() == 1


def test_free_lesson_charges_nothing(student, card, slot):
    assert post_booking(student, slot).status_code == 201
    assert (reload_row(card).used, Invoice.objects.count()) == (3, 0)


def test_schedules_both_reminders(student, slot):
    booking = BookingFactory(student=student, slot=slot)
    assert set(booking.reminders.values_list("due_at", flat=True)) == {
        START - DAY,
        START - 2 * HOUR,
    }


def test_notifies_the_account(student, card, credit_slot):
    post_booking(student, credit_slot)
    [notification] = list_notifications(student, "booking_created")
    assert notification.title == "Lesson booked for Mia"
    assert notification.body == (
        "Parallel turns on Tue 12 Jan, 10:00. Meeting point: Gondola base. "
        "1 credit charged to 10-lesson card."
    )


def test_refuses_a_credit_price_without_a_card(student, credit_slot):
    assert get_error(post_booking(student, credit_slot)) == (409, "insufficient_credits")


def test_refuses_a_full_slot(student, center):
    assert get_error(post_booking(student, FullSlotFactory(center=center))) == (409, "slot_full")


def test_refuses_a_cancelled_slot(student, center):
    slot = SlotFactory(center=center, cancelled_at=NOW)
    assert get_error(post_booking(student, slot)) == (409, "slot_cancelled")


def test_refuses_a_slot_at_its_start(student, slot, clock):
    clock.move_to(START)
    assert get_error(post_booking(student, slot)) == (409, "slot_started")


def test_books_a_slot_one_second_before_its_start(student, slot, clock):
    clock.move_to(START - SECOND)
    assert post_booking(student, slot).status_code == 201


@pytest.mark.parametrize(
    ("start", "end"),
    [
        (START, END),
        (START - HOUR, START + SECOND),
        (END - SECOND, END + HOUR),
        (START + SECOND, END - SECOND),
        (START - HOUR, END + HOUR),
    ],
)
def test_refuses_an_overlapping_lesson(student, center, slot, start, end):
    BookingFactory(student=student, slot=slot)
    other_slot = SlotFactory(center=center, start=start, end=end)
    assert get_error(post_booking(student, other_slot)) == (409, "time_clash")


@pytest.mark.parametrize(("start", "end"), [(START - HOUR, START), (END, END + HOUR)])
def test_books_an_adjacent_lesson(student, center, slot, start, end):
    BookingFactory(student=student, slot=slot)
    other_slot = SlotFactory(center=center, start=start, end=end)
    assert post_booking(student, other_slot).status_code == 201


def test_cancelled_booking_does_not_clash(student, slot):
    post_cancel(BookingFactory(student=student, slot=slot))
    assert post_booking(student, slot).status_code == 201


def test_booking_of_a_sibling_does_not_clash(student, slot):
    BookingFactory(student=StudentFactory(account=student.account), slot=slot)
    assert post_booking(student, slot).status_code == 201


def test_accepts_the_quoted_charge(student, card, credit_slot):
    charge = get_quote_line(student, credit_slot)["charge"]
    assert post_booking(student, credit_slot, expectedCharge=charge).status_code == 201


def test_refuses_a_price_that_changed_after_the_quote(student, money_slot):
    charge = get_quote_line(student, money_slot)["charge"]
    update_row(money_slot, price_cents=6801)
    response = post_booking(student, money_slot, expectedCharge=charge)
    assert get_error(response) == (409, "price_changed")


def test_refuses_more_credits_than_were_quoted(student, card, credit_slot):
    charge = get_quote_line(student, credit_slot)["charge"]
    update_row(credit_slot, price_credits=2)
    response = post_booking(student, credit_slot, expectedCharge=charge)
    assert get_error(response) == (409, "price_changed")


def test_does_not_invoice_when_credits_were_expected(student, center):
    slot = SlotFactory(center=center, price_credits=1, price_cents=4500)
    response = post_booking(student, slot, expectedCharge={"credits": 1, "amountCents": 0})
    assert get_error(response) == (409, "price_changed")
    assert (Booking.objects.count(), Invoice.objects.count()) == (0, 0)


def test_refuses_another_card_than_the_quoted_one(student, card, credit_slot):
    charge = get_quote_line(student, credit_slot)["charge"]
    PunchCardFactory(student=student, expires_on=date(2027, 2, 1))
    response = post_booking(student, credit_slot, expectedCharge=charge)
    assert get_error(response) == (409, "price_changed")


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [
        ("2027-02-28T17:30:00-07:00", 201),
        ("2027-02-28T23:59:59-07:00", 201),
        ("2027-03-01T00:00:00-07:00", 409),
    ],
)
def test_card_is_valid_until_local_midnight(student, center, clock, now, expected_status):
    update_row(center, timezone="America/Denver")
    PunchCardFactory(student=student, expires_on=date(2027, 2, 28))
    clock.move_to(datetime.fromisoformat(now))
    slot = SlotFactory(center=center, price_credits=1)
    assert post_booking(student, slot).status_code == expected_status
