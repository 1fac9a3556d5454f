"""The seats, time and credits that a quote can use."""

from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime

from slopeday.accounts.models import Account, Student
from slopeday.billing.models import CHARGE_ORDER, PunchCard, PunchCardState
from slopeday.bookings.models import Charge, WaitlistEntry, WaitlistState
from slopeday.bookings.selectors.bookings import list_clashing_bookings
from slopeday.bookings.selectors.waitlist import list_active_entries
from slopeday.centers.models import Center
from slopeday.common.errors import ErrorCode, NotFoundError
from slopeday.common.transactions import lock_rows
from slopeday.lessons.models import Slot


@dataclass
class Inventory:
    """Each quoted line is reserved here, in memory, so that the next line sees what is left."""

    students: dict[int, Student]
    slots: dict[int, Slot]
    # In CHARGE_ORDER.
    active_cards: dict[int, PunchCard]
    waitlist_entries: list[WaitlistEntry]
    # (student id, start, end)
    booked_periods: list[tuple[int, datetime, datetime]]
    reserved_seats: Counter[int] = field(default_factory=Counter)
    reserved_credits: Counter[int] = field(default_factory=Counter)

    def has_time_clash(self, student: Student, slot: Slot) -> bool:
        return any(
            student_id == student.pk and slot.overlaps_period(start, end)
            for student_id, start, end in self.booked_periods
        )

    def find_waitlist_entry(self, student: Student, slot: Slot) -> WaitlistEntry | None:
        entries = self._list_entries(slot)
        return next((entry for entry in entries if entry.student_id == student.pk), None)

    def has_seat(self, student: Student, slot: Slot) -> bool:
        """Whether a seat is left after everyone who precedes `student` on the waitlist."""
        own_entry = self.find_waitlist_entry(student, slot)
        if own_entry and own_entry.current_state == WaitlistState.OFFERED:
            return True
        entries_ahead = [entry for entry in self._list_entries(slot) if entry != own_entry]
        if own_entry and own_entry.state == WaitlistState.WAITING:
            entries_ahead = [entry for entry in entries_ahead if entry.pk < own_entry.pk]
        return slot.capacity - slot.booked - self.reserved_seats[slot.pk] > len(entries_ahead)

    def get_credits_left(self, card: PunchCard) -> int:
        return card.credits_left - self.reserved_credits[card.pk]

    def find_card(self, student: Student, credits: int) -> PunchCard | None:
        """Return the card that expires first among those that can pay all of `credits`."""
        cards = (
            card
            for card in self.active_cards.values()
            if card.student_id == student.pk and self.get_credits_left(card) >= credits
        )
        return next(cards, None)

    def reserve_line(self, student: Student, slot: Slot, charge: Charge) -> None:
        self.booked_periods.append((student.pk, slot.start, slot.end))
        self.reserved_seats[slot.pk] += 1
        if charge.punch_card_id:
            self.reserved_credits[charge.punch_card_id] += charge.credits
        if own_entry := self.find_waitlist_entry(student, slot):
            self.waitlist_entries.remove(own_entry)

    def _list_entries(self, slot: Slot) -> list[WaitlistEntry]:
        return [entry for entry in self.waitlist_entries if entry.slot_id == slot.pk]


def load_inventory(
    *, account: Account, student_ids: Collection[int], slot_ids: Collection[int], lock: bool
) -> Inventory:
    """Load the account's students, their cards and the center's slots. Any other id is a 404."""
    students = _load_students(account, student_ids, lock)
    slots = _load_slots(account.center, slot_ids, lock)
    has_credit_price = any(slot.price_credits for slot in slots.values())
    cards = _load_cards(student_ids, lock) if has_credit_price else []
    today = account.center.get_local_date()
    waitlisted_slot_ids = [slot.pk for slot in slots.values() if slot.held or slot.waiting]
    bookings = list_clashing_bookings(
        student_ids,
        start=min(slot.start for slot in slots.values()),
        end=max(slot.end for slot in slots.values()),
    )
    return Inventory(
        students=students,
        slots=slots,
        active_cards={
            card.pk: card for card in cards if card.get_state(today) == PunchCardState.ACTIVE
        },
        waitlist_entries=list(list_active_entries(waitlisted_slot_ids)),
        booked_periods=list(bookings.values_list("student_id", "slot__start", "slot__end")),
    )


# The owner is checked after the query: a second condition would let MySQL choose another index,
# and so lock the rows in another order.
def _load_students(account: Account, ids: Collection[int], lock: bool) -> dict[int, Student]:
    students = lock_rows(Student, ids) if lock else Student.objects.in_bulk(ids)
    for student_id in ids:
        if student_id not in students or students[student_id].account_id != account.pk:
            raise NotFoundError(ErrorCode.NOT_FOUND, f"The account has no student {student_id}.")
        students[student_id].account = account
    return students


def _load_slots(center: Center, ids: Collection[int], lock: bool) -> dict[int, Slot]:
    detailed_slots = Slot.objects.select_related("level", "instructor")
    slots = lock_rows(Slot, ids) if lock else detailed_slots.in_bulk(ids)
    for slot_id in ids:
        if slot_id not in slots or slots[slot_id].center_id != center.pk:
            raise NotFoundError(ErrorCode.NOT_FOUND, f"The center has no slot {slot_id}.")
        slots[slot_id].center = center
    return slots


def _load_cards(student_ids: Collection[int], lock: bool) -> list[PunchCard]:
    # Any order is safe here: whoever locks several cards holds the locks on their students.
    cards = PunchCard.objects.filter(student__in=student_ids).order_by(*CHARGE_ORDER)
    return list(cards.select_for_update() if lock else cards)
