import pytest

from slopeday.bookings.services.cancellation import cancel_booking_as_staff
from slopeday.bookings.services.slot_cancellation import cancel_slots
from slopeday.bookings.services.slot_changes import update_slot
from slopeday.bookings.services.waitlist import leave_waitlist
from slopeday.bookings.tasks import advance_waitlists
from tests.bookings.factories import FullSlotFactory, WaitlistEntryFactory
from tests.bookings.helpers import (
    HOUR,
    NOW,
    SECOND,
    START,
    get_json,
    get_values,
    list_notifications,
    post_batch,
    post_booking,
    post_cancel,
    reload_row,
    run_commit_hooks,
    update_row,
)
from tests.helpers import disable_features, get_error

pytestmark = pytest.mark.usefixtures("clock", "entries")

OFFER_EXPIRY = NOW + 2 * HOUR


@pytest.fixture
def slot(center):
    return FullSlotFactory(center=center, start=START, price_cents=4500)


@pytest.fixture
def entries(center, slot):
    return WaitlistEntryFactory.create_batch(2, slot=slot, student__account__center=center)


def free_seat(slot):
    with run_commit_hooks():
        cancel_booking_as_staff(booking=slot.bookings.get(), reason="", refund=True)


def free_seat_without_offer(slot):
    """Skip the commit hooks, as when the process stops right after the commit."""
    post_cancel(slot.bookings.get())


def list_states(slot):
    return list(slot.waitlist_entries.order_by("pk").values_list("state", flat=True))


def test_freed_seat_is_held_for_the_first_in_line(slot):
    free_seat(slot)
    assert (list_states(slot), reload_row(slot).held) == (["Offered", "Waiting"], 1)


def test_offer_notifies_with_its_expiry(slot, entries):
    free_seat(slot)
    [notification] = list_notifications(entries[0].student, "waitlist_offered")
    assert "held for you until 11:00" in notification.body


def test_offer_charges_nothing(slot, entries):
    free_seat(slot)
    assert not entries[0].student.account.invoices.exists()


def test_offer_ends_at_the_start_at_the_latest(slot, entries, clock):
    clock.move_to(START - HOUR)
    free_seat(slot)
    assert reload_row(entries[0]).offer_expires_at == START


def test_booking_accepts_the_offer_until_it_expires(slot, entries, clock):
    free_seat(slot)
    clock.move_to(OFFER_EXPIRY - SECOND)
    assert post_booking(entries[0].student, slot).status_code == 201
    assert (list_states(slot), reload_row(slot).held) == (["Accepted", "Waiting"], 0)


@pytest.mark.parametrize("release_seat", [free_seat, free_seat_without_offer])
def test_student_outside_the_queue_cannot_take_the_seat(student, slot, release_seat):
    release_seat(slot)
    assert get_error(post_booking(student, slot)) == (409, "slot_full")


@pytest.mark.parametrize("release_seat", [free_seat, free_seat_without_offer])
def test_second_in_line_cannot_take_the_seat(slot, entries, release_seat):
    release_seat(slot)
    assert get_error(post_booking(entries[1].student, slot)) == (409, "slot_full")


@pytest.mark.parametrize("release_seat", [free_seat, free_seat_without_offer])
def test_seat_due_to_the_queue_is_not_listed(student, slot, release_seat):
    release_seat(slot)
    assert get_json(student, "/slots")["results"] == []


def test_first_in_line_can_book_before_the_offer_is_made(slot, entries):
    free_seat_without_offer(slot)
    post_booking(entries[0].student, slot)
    assert list_states(slot) == ["Accepted", "Waiting"]


def test_periodic_task_makes_a_lost_offer(slot):
    free_seat_without_offer(slot)
    advance_waitlists()
    assert list_states(slot) == ["Offered", "Waiting"]


def test_expired_offer_passes_on(slot, clock):
    free_seat(slot)
    clock.move_to(OFFER_EXPIRY)
    advance_waitlists()
    assert list_states(slot) == ["Expired", "Offered"]


def test_expired_offer_is_refused_before_the_task_runs(slot, entries, clock):
    free_seat(slot)
    clock.move_to(OFFER_EXPIRY)
    assert get_error(post_booking(entries[0].student, slot)) == (409, "slot_full")


def test_offer_past_its_deadline_reads_as_expired_before_the_task_runs(slot, entries, clock):
    free_seat(slot)
    clock.move_to(OFFER_EXPIRY)
    assert get_values(get_json(entries[0].student, "/waitlist"), "state") == ["Expired"]


def test_expired_offer_does_not_mark_the_slot(slot, entries, clock):
    free_seat(slot)
    clock.move_to(OFFER_EXPIRY)
    [row] = get_json(entries[0].student, "/slots", includeFull="true")["results"]
    assert row["waitlistState"] is None


def test_joining_after_an_expired_offer_goes_to_the_end(slot, entries, clock):
    free_seat(slot)
    clock.move_to(OFFER_EXPIRY)
    with run_commit_hooks():
        new_entry = WaitlistEntryFactory(student=entries[0].student, slot=slot)
    assert (reload_row(entries[1]).state, reload_row(new_entry).state) == ("Offered", "Waiting")


def test_declined_offer_passes_on(slot, entries):
    free_seat(slot)
    with run_commit_hooks():
        leave_waitlist(entry=entries[0])
    assert list_states(slot) == ["Left", "Offered"]


def test_seat_opens_to_everyone_once_the_queue_is_empty(student, slot, entries):
    free_seat(slot)
    leave_waitlist(entry=entries[0])
    leave_waitlist(entry=entries[1])
    assert post_booking(student, slot).status_code == 201


def test_skips_an_inactive_account(slot, entries):
    update_row(entries[0].student.account, status="inactive")
    free_seat(slot)
    assert list_states(slot) == ["Expired", "Offered"]


def test_offers_nothing_while_booking_is_off(center, slot):
    disable_features(center, "booking")
    free_seat(slot)
    assert list_states(slot) == ["Waiting", "Waiting"]


def test_raised_capacity_is_offered_first(slot):
    with run_commit_hooks():
        update_slot(slot=slot, capacity=4)
    assert (list_states(slot), reload_row(slot).free_seat_count) == (["Offered", "Offered"], 1)


def test_siblings_accept_their_offers_in_one_batch(slot, entries):
    sibling_entry = WaitlistEntryFactory(slot=slot, student__account=entries[0].student.account)
    with run_commit_hooks():
        update_slot(slot=slot, capacity=4)
    post_batch([sibling_entry.student, entries[0].student], [slot])
    assert list_states(slot) == ["Accepted", "Offered", "Accepted"]


def test_earlier_start_shortens_the_offer(slot, entries):
    free_seat(slot)
    update_slot(slot=slot, start=NOW + HOUR, end=NOW + 3 * HOUR)
    assert reload_row(entries[0]).offer_expires_at == NOW + HOUR


def test_cancelled_slot_is_not_offered(slot):
    with run_commit_hooks():
        cancel_slots(slots=[slot], reason="Wind", refund=True)
    advance_waitlists()
    assert list_states(slot) == ["Cancelled", "Cancelled"]
