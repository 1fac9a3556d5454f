import pytest

from slopeday.billing.models import Invoice
from slopeday.bookings.models import Booking
from tests.accounts.factories import StudentFactory
from tests.bookings.factories import FullSlotFactory
from tests.bookings.helpers import (
    END,
    START,
    create_daily_slots,
    get_values,
    list_notifications,
    post_batch,
    post_cancel,
    reload_row,
)
from tests.helpers import get_error
from tests.lessons.factories import SlotFactory

pytestmark = pytest.mark.usefixtures("clock")


def test_books_three_students_for_five_days(account, center):
    response = post_batch(
        StudentFactory.create_batch(3, account=account), create_daily_slots(center, 5)
    )
    assert get_values(response.json(), "state") == ["Booked"] * 15
    assert list(center.slots.values_list("booked", flat=True)) == [3] * 5


def test_reply_has_the_order_of_the_lines(student, center):
    first_slot, second_slot = create_daily_slots(center, 2)
    response = post_batch([student], [second_slot, first_slot])
    assert get_values(response.json(), "slotId") == [str(second_slot.pk), str(first_slot.pk)]


def test_lines_beyond_the_card_share_one_invoice(student, card, center):
    post_batch([student], create_daily_slots(center, 4, price_credits=3, price_cents=4500))
    assert (reload_row(card).credits_left, Invoice.objects.get().amount_cents) == (1, 9000)


def test_one_refused_line_books_nothing(student, card, center, credit_slot):
    response = post_batch([student], [credit_slot, FullSlotFactory(center=center)])
    assert get_error(response) == (409, "slot_full")
    assert (student.bookings.count(), reload_row(card).used, reload_row(credit_slot).booked) == (
        0,
        3,
        0,
    )


@pytest.mark.parametrize(("first_start", "second_start"), [(START, END), (END, START)])
def test_books_adjacent_lessons_in_either_order(student, center, first_start, second_start):
    slots = [
        SlotFactory(center=center, start=first_start),
        SlotFactory(center=center, start=second_start),
    ]
    assert post_batch([student], slots).status_code == 201


def test_refuses_a_repeated_line(student, slot):
    assert get_error(post_batch([student], [slot, slot])) == (409, "time_clash")


def test_student_of_another_account_books_nothing(student, center, slot):
    response = post_batch([student, StudentFactory(account__center=center)], [slot])
    assert (get_error(response), Booking.objects.count()) == ((404, "not_found"), 0)


def test_slot_of_another_center_books_nothing(student, slot):
    response = post_batch([student], [slot, SlotFactory()])
    assert (get_error(response), Booking.objects.count()) == ((404, "not_found"), 0)


@pytest.mark.parametrize(("line_count", "expected_status"), [(0, 400), (40, 201), (41, 400)])
def test_takes_one_to_forty_lines(student, center, line_count, expected_status):
    slots = create_daily_slots(center, line_count, level=student.level)
    assert post_batch([student], slots).status_code == expected_status


def test_sends_one_notification(student, center):
    sibling = StudentFactory(account=student.account, first_name="Theo")
    post_batch([student, sibling], create_daily_slots(center, 4))
    [notification] = list_notifications(student, "booking_created")
    assert notification.title == "8 lessons booked for Mia and Theo"
    assert notification.body.endswith("Theo: Parallel turns on Tue 12 Jan, 10:00\nAnd 3 more")


def test_cancelling_one_booking_credits_only_its_line(student, center, money_slot):
    post_batch([student], [SlotFactory(center=center, price_cents=1000), money_slot])
    post_cancel(money_slot.bookings.get())
    assert Invoice.objects.get().due_cents == 1000
