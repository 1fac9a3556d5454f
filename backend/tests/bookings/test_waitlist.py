import pytest

from slopeday.billing.models import Invoice
from slopeday.bookings.tasks import advance_waitlists
from tests.bookings.factories import BookingFactory, FullSlotFactory, WaitlistEntryFactory
from tests.bookings.helpers import (
    NOW,
    START,
    build_line,
    get_json,
    get_values,
    post_json,
    reload_row,
    update_row,
)
from tests.helpers import get_error

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def full_slot(center):
    return FullSlotFactory(center=center, start=START, price_credits=1, price_cents=4500)


def post_join(student, slot):
    return post_json(student, "/waitlist", build_line(student, slot))


def post_leave(entry):
    return post_json(entry.student, f"/waitlist/{entry.pk}/leave")


def create_other_entry(slot):
    return WaitlistEntryFactory(slot=slot, student__account__center=slot.center)


def test_joins_at_the_end_of_the_queue(student, full_slot):
    create_other_entry(full_slot)
    reply = post_join(student, full_slot).json()
    assert (reply["state"], reply["position"]) == ("Waiting", 2)


def test_repeated_join_keeps_the_entry(student, full_slot):
    first_reply = post_join(student, full_slot).json()
    create_other_entry(full_slot)
    assert post_join(student, full_slot).json() == first_reply


def test_joining_charges_nothing(student, card, full_slot):
    post_join(student, full_slot)
    assert (reload_row(card).used, Invoice.objects.filter(account=student.account).count()) == (
        3,
        0,
    )


def test_refuses_a_slot_with_a_free_seat(student, slot):
    assert get_error(post_join(student, slot)) == (409, "slot_not_full")


def test_refuses_a_slot_that_the_student_holds(student):
    booking = BookingFactory(student=student, slot__capacity=1)
    assert get_error(post_join(student, booking.slot)) == (409, "time_clash")


def test_refuses_a_cancelled_slot(student, full_slot):
    update_row(full_slot, cancelled_at=NOW)
    assert get_error(post_join(student, full_slot)) == (409, "slot_cancelled")


def test_refuses_a_started_slot(student, full_slot, clock):
    clock.move_to(START)
    assert get_error(post_join(student, full_slot)) == (409, "slot_started")


def test_position_advances_when_an_earlier_student_leaves(student, full_slot):
    other_entry = create_other_entry(full_slot)
    post_join(student, full_slot)
    post_leave(other_entry)
    assert get_values(get_json(student, "/waitlist"), "position") == [1]


def test_leaving_removes_the_entry_from_the_list(student):
    reply = post_leave(WaitlistEntryFactory(student=student)).json()
    assert (reply["state"], reply["position"]) == ("Left", None)
    assert get_json(student, "/waitlist") == []


def test_repeated_leave_counts_once(student, full_slot):
    create_other_entry(full_slot)
    entry = WaitlistEntryFactory(student=student, slot=full_slot)
    post_leave(entry)
    assert (post_leave(entry).status_code, reload_row(full_slot).waiting) == (200, 1)


def test_returning_student_goes_to_the_end(student, full_slot):
    entry = WaitlistEntryFactory(student=student, slot=full_slot)
    create_other_entry(full_slot)
    post_leave(entry)
    assert post_join(student, full_slot).json()["position"] == 2


def test_entry_expires_when_the_slot_starts(full_slot, clock):
    entry = create_other_entry(full_slot)
    clock.move_to(START)
    advance_waitlists()
    assert (reload_row(entry).state, reload_row(full_slot).waiting) == ("Expired", 0)
