"""Random sequences of booking actions, with the invariants checked after each action."""

from contextlib import nullcontext, suppress
from functools import partial
from itertools import combinations

from django.db import transaction
from django.db.models import Sum
from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test

from slopeday.billing.models import Invoice, PunchCard
from slopeday.bookings.models import Booking, WaitlistEntry
from slopeday.bookings.services.booking import create_booking
from slopeday.bookings.services.cancellation import cancel_booking, cancel_booking_as_staff
from slopeday.bookings.services.slot_changes import update_slot
from slopeday.bookings.services.waitlist import join_waitlist, leave_waitlist
from slopeday.bookings.tasks import advance_waitlists
from slopeday.common.errors import ServiceError
from slopeday.lessons.models import Slot
from tests.billing.factories import PunchCardFactory
from tests.bookings.factories import FullSlotFactory, WaitlistEntryFactory
from tests.bookings.helpers import HOUR, NOW, START, get_outcome, reload_row, run_commit_hooks
from tests.lessons.factories import SlotFactory

INDEXES = st.integers(0, 11)


def select_row(rows, index):
    """Return a list of one row, or of none if `rows` is empty."""
    rows = list(rows)
    return [rows[index % len(rows)]] if rows else []


def list_active_bookings():
    return Booking.objects.filter(state="Booked").select_related("slot").order_by("pk")


def list_entries(*states):
    return WaitlistEntry.objects.filter(state__in=states).order_by("pk")


class BookingMachine(RuleBasedStateMachine):
    def __init__(self, students, slots, clock):
        super().__init__()
        self.students, self.slots, self.clock = students, slots, clock
        self.savepoint = transaction.savepoint()
        clock.move_to(NOW)

    def teardown(self):
        transaction.savepoint_rollback(self.savepoint)

    @rule(student_index=st.integers(0, 3), slot_index=st.integers(0, 2))
    def book_slot(self, student_index, slot_index):
        student, slot = self.students[student_index], reload_row(self.slots[slot_index])
        is_queued = list_entries("Waiting", "Offered").filter(student=student, slot=slot).exists()
        outcome = get_outcome(partial(create_booking, student=student, slot=slot))
        assert outcome != "success" or is_queued or slot.free_seat_count > 0

    @rule(index=INDEXES, is_offer_lost=st.booleans())
    def cancel_as_account(self, index, is_offer_lost):
        for booking in select_row(list_active_bookings(), index):
            with nullcontext() if is_offer_lost else run_commit_hooks(), suppress(ServiceError):
                cancel_booking(booking=booking)

    @rule(index=INDEXES, refund=st.booleans())
    def cancel_as_staff(self, index, refund):
        for booking in select_row(list_active_bookings(), index):
            with run_commit_hooks():
                cancel_booking_as_staff(booking=booking, reason="Wind", refund=refund)

    @rule(student_index=st.integers(0, 3), slot_index=st.integers(0, 2))
    def join_slot_waitlist(self, student_index, slot_index):
        student, slot = self.students[student_index], self.slots[slot_index]
        with run_commit_hooks(), suppress(ServiceError):
            join_waitlist(account=student.account, student_id=student.pk, slot_id=slot.pk)

    @rule(index=INDEXES)
    def leave_slot_waitlist(self, index):
        for entry in select_row(list_entries("Waiting", "Offered"), index):
            with run_commit_hooks():
                leave_waitlist(entry=entry)

    @rule(index=INDEXES)
    def accept_offer(self, index):
        for entry in select_row(list_entries("Offered"), index):
            outcome = get_outcome(partial(create_booking, student=entry.student, slot=entry.slot))
            assert outcome != "slot_full" or entry.current_state == "Expired"

    @rule(hour_count=st.integers(1, 2), is_task_run=st.booleans())
    def expire_offers(self, hour_count, is_task_run):
        self.clock.shift(hour_count * HOUR)
        if is_task_run:
            advance_waitlists()
            assert not any(slot.waiting and slot.vacant_seat_count for slot in Slot.objects.all())

    @rule(slot_index=st.integers(0, 2), capacity=st.integers(1, 3), hour_offset=st.integers(0, 4))
    def change_slot(self, slot_index, capacity, hour_offset):
        start = START + hour_offset * HOUR
        with run_commit_hooks(), suppress(ServiceError):
            update_slot(
                slot=self.slots[slot_index], capacity=capacity, start=start, end=start + 2 * HOUR
            )

    @invariant()
    def check_seats(self):
        booked_slot_ids = list(list_active_bookings().values_list("slot", flat=True))
        entries = list(WaitlistEntry.objects.values_list("slot", "state"))
        for slot in Slot.objects.all():
            assert slot.booked + slot.held <= slot.capacity
            assert slot.booked == booked_slot_ids.count(slot.pk)
            assert slot.held == entries.count((slot.pk, "Offered"))
            assert slot.waiting == entries.count((slot.pk, "Waiting"))

    @invariant()
    def check_charges(self):
        charged = list(Booking.objects.filter(is_refunded=False))
        for card in PunchCard.objects.annotate(
            delta_sum=Sum("transactions__used_delta", default=0)
        ):
            assert card.used == card.delta_sum
            assert card.used == sum(
                row.charged_credits for row in charged if row.punch_card_id == card.pk
            )
        balances = Invoice.objects.values_list("balance_cents", flat=True)
        assert sum(balances) == sum(row.charged_cents for row in charged)

    @invariant()
    def check_overlaps(self):
        for first, second in combinations(list_active_bookings(), 2):
            if first.student_id == second.student_id:
                assert first.slot.end <= second.slot.start or second.slot.end <= first.slot.start


def create_contended_slots(center):
    """Start with queues and one open offer, so that short sequences reach every transition."""
    cards = PunchCardFactory.create_batch(4, student__account__center=center, total=2)
    students = [card.student for card in cards]
    slots = [
        FullSlotFactory(center=center, start=START, price_credits=2, price_cents=4500),
        SlotFactory(center=center, start=START + HOUR, capacity=1, price_credits=1),
        FullSlotFactory(
            center=center, start=START + 2 * HOUR, capacity=2, price_credits=1, price_cents=3000
        ),
    ]
    for student in students[2:]:
        WaitlistEntryFactory(student=student, slot=slots[0])
        WaitlistEntryFactory(student=student, slot=slots[2])
    with run_commit_hooks():
        cancel_booking(booking=slots[0].bookings.get())
    return students, slots


def test_seats_credits_and_times_stay_consistent(center, clock):
    students, slots = create_contended_slots(center)
    run_state_machine_as_test(
        seed(2027)(lambda: BookingMachine(students, slots, clock)),
        settings=settings(
            max_examples=20,
            stateful_step_count=30,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
