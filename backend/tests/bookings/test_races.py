"""Each call runs on its own connection. The test client re-raises what would be a 500."""

from functools import partial

import pytest

from slopeday.billing.models import CreditTransaction, Invoice
from slopeday.bookings.models import Booking
from slopeday.bookings.selectors.bookings import list_clashing_bookings
from slopeday.bookings.services.booking import create_booking
from slopeday.bookings.services.cancellation import cancel_booking_as_staff
from slopeday.bookings.services.lesson_requests import accept_request
from slopeday.bookings.services.slot_cancellation import cancel_slots
from slopeday.bookings.services.slot_changes import update_slot
from slopeday.bookings.tasks import advance_waitlists
from tests.accounts.factories import AccountFactory, StudentFactory
from tests.billing.factories import PunchCardFactory, credit_invoice
from tests.bookings.factories import (
    BookingFactory,
    FullSlotFactory,
    LessonRequestFactory,
    WaitlistEntryFactory,
    book_seats,
)
from tests.bookings.helpers import (
    END,
    START,
    count_outcomes,
    create_daily_slots,
    create_students,
    list_notifications,
    post_batch,
    post_booking,
    post_cancel,
    post_json,
    reload_row,
    update_row,
)
from tests.helpers import run_concurrently
from tests.lessons.factories import SlotFactory

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("clock")]


@pytest.fixture(autouse=True)
def disable_deadlock_retry(monkeypatch):
    """A retry would hide a wrong lock order."""
    monkeypatch.setattr("slopeday.common.transactions.MYSQL_DEADLOCK_ERROR", None)


def build_booking_calls(students, slots, key=None):
    return [partial(post_booking, student, slot, key) for student in students for slot in slots]


def build_opposite_batch_calls(center, slots, account_count):
    calls = []
    for account in AccountFactory.create_batch(account_count, center=center):
        students = StudentFactory.create_batch(2, account=account)
        calls += [
            partial(post_batch, students, slots),
            partial(post_batch, students[::-1], slots[::-1]),
        ]
    return calls


def test_200_students_racing_for_8_seats_get_8(center, slot):
    calls = build_booking_calls(create_students(center, 200), [slot])
    assert count_outcomes(calls) == {"success": 8, "slot_full": 192}
    assert (reload_row(slot).booked, slot.bookings.count()) == (8, 8)


def test_student_racing_for_20_overlapping_slots_gets_1(student, center):
    slots = SlotFactory.create_batch(20, center=center, start=START)
    assert count_outcomes(build_booking_calls([student], slots)) == {"success": 1, "time_clash": 19}


def test_3_credits_spent_in_parallel_buy_3(student, center):
    card = PunchCardFactory(student=student, total=3)
    calls = build_booking_calls([student], create_daily_slots(center, 20, price_credits=1))
    assert count_outcomes(calls) == {"success": 3, "insufficient_credits": 17}
    assert (reload_row(card).used, card.transactions.count()) == (3, 3)


def test_two_accounts_and_staff_share_one_last_seat(center):
    slot = SlotFactory(center=center, capacity=6, price_credits=1, price_cents=4500)
    book_seats(slot, 5)
    cards = PunchCardFactory.create_batch(3, student__account__center=center)
    calls = [
        partial(post_booking, cards[0].student, slot),
        partial(post_booking, cards[1].student, slot),
        partial(create_booking, student=cards[2].student, slot=slot),
    ]
    assert count_outcomes(calls) == {"success": 1, "slot_full": 2}
    assert CreditTransaction.objects.count() == 1


def test_account_and_staff_cancelling_together_refund_once(student, card):
    booking = BookingFactory(student=student, slot__price_credits=2)
    update_row(booking.slot, price_credits=3)
    calls = [
        partial(post_cancel, booking),
        partial(cancel_booking_as_staff, booking=booking, reason="Wind", refund=True),
    ]
    assert count_outcomes(calls * 3) == {"success": 6}
    assert card.transactions.get(kind="refund").used_delta == -2


def test_concurrent_replays_create_one_booking(student, card, credit_slot):
    calls = build_booking_calls([student], [credit_slot] * 10, key="key")
    assert count_outcomes(calls) == {"success": 10}
    assert (Booking.objects.count(), reload_row(card).credits_left) == (1, 6)


def test_one_key_sent_for_several_students_books_one(account, center):
    students = StudentFactory.create_batch(2, account=account)
    slots = create_daily_slots(center, 2)
    calls = [
        partial(post_booking, students[0], slots[0], "key"),
        partial(post_booking, students[1], slots[1], "key"),
    ]
    assert count_outcomes(calls) == {"success": 1, "idempotency_key_reused": 1}
    assert Booking.objects.count() == 1


def test_batches_in_opposite_orders_do_not_deadlock(center):
    slots = create_daily_slots(center, 4, capacity=20, price_cents=4500)
    calls = build_opposite_batch_calls(center, slots, account_count=8)
    assert count_outcomes(calls) == {"success": 8, "time_clash": 8}
    assert (Booking.objects.count(), Invoice.objects.count()) == (64, 8)


def test_first_of_accept_and_withdraw_wins(student, slot):
    lesson_request = LessonRequestFactory(student=student)
    calls = [
        partial(post_json, student, f"/requests/{lesson_request.pk}/withdraw"),
        partial(accept_request, lesson_request=lesson_request, slot=slot),
    ]
    assert count_outcomes(calls) == {"success": 1, "invalid_state": 1}
    assert (reload_row(lesson_request).state, Booking.objects.count()) in [
        ("Accepted", 1),
        ("Withdrawn", 0),
    ]


def test_freed_seat_goes_to_the_queue_while_others_try_to_book(student, center):
    slot = FullSlotFactory(center=center)
    WaitlistEntryFactory(student=student, slot=slot)
    calls = [
        partial(post_cancel, slot.bookings.get()),
        *build_booking_calls(create_students(center, 10), [slot]),
        *[advance_waitlists] * 3,
    ]
    assert count_outcomes(calls) == {"success": 4, "slot_full": 10}
    assert len(list_notifications(student, "waitlist_offered")) == 1


def test_move_and_booking_together_create_no_overlap(student, center, slot):
    BookingFactory(student=student, slot=slot)
    other_slot = SlotFactory(center=center)
    calls = [
        partial(create_booking, student=student, slot=other_slot),
        partial(update_slot, slot=other_slot, start=START, end=END),
    ]
    assert count_outcomes(calls) == {"success": 1, "time_clash": 1}
    assert list_clashing_bookings([student.pk], START, END).count() == 1


def test_slot_cancelled_during_bookings_keeps_none(center, slot):
    book_seats(slot, 2)
    cancel_call = partial(cancel_slots, slots=[slot], reason="Wind", refund=True)
    run_concurrently(
        [*build_booking_calls(create_students(center, 6), [slot]), cancel_call, cancel_call]
    )
    assert (reload_row(slot).booked, slot.bookings.filter(state="Booked").count()) == (0, 0)


def test_slot_cancellation_own_cancels_and_credit_notes_together_refund_once(account, center):
    slots = create_daily_slots(center, 4, price_cents=4500)
    bookings = [BookingFactory(student__account=account, slot=slot) for slot in slots]
    calls = [
        *[partial(cancel_slots, slots=slots, reason="Wind", refund=True)] * 2,
        *[partial(post_cancel, booking) for booking in bookings],
        *[partial(credit_invoice, invoice) for invoice in Invoice.objects.all()],
    ]
    assert count_outcomes(calls) == {"success": 10}
    assert list(Invoice.objects.values_list("credited_cents", flat=True)) == [4500] * 4
