"""The seats, time and credits that a quote draws on."""

from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from typing import TypeVar

from django.db.models import Model, QuerySet

from slopeday.accounts.models import Account, Student
from slopeday.billing.models import CHARGE_ORDER, PunchCard, PunchCardState
from slopeday.bookings.models import Charge, WaitlistEntry, WaitlistState
from slopeday.bookings.selectors.bookings import list_clashing_bookings
from slopeday.bookings.selectors.waitlist import list_active_entries
from slopeday.common.errors import ErrorCode, NotFoundError
from slopeday.lessons.models import Slot

ModelT = TypeVar("ModelT", bound=Model)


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
    student_rows = account.students.order_by("pk")
    slot_rows = account.center.slots.order_by("pk")
    # Any order is safe here: whoever locks several cards holds the locks on their students.
    card_rows = PunchCard.objects.filter(student__in=student_ids).order_by(*CHARGE_ORDER)
    if lock:
        student_rows = student_rows.select_for_update()
        slot_rows = slot_rows.select_for_update()
        card_rows = card_rows.select_for_update()
    else:
        slot_rows = slot_rows.select_related("level", "instructor")

    students = _get_rows_by_id(student_rows, student_ids)
    slots = _get_rows_by_id(slot_rows, slot_ids)
    cards = list(card_rows) if any(slot.price_credits for slot in slots.values()) else []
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


def _get_rows_by_id(queryset: QuerySet[ModelT], ids: Collection[int]) -> dict[int, ModelT]:
    rows = {row.pk: row for row in queryset.filter(pk__in=ids)}
    if missing_ids := sorted(set(ids) - rows.keys()):
        raise NotFoundError(
            ErrorCode.NOT_FOUND, f"No {queryset.model.__name__} matches the ids {missing_ids}."
        )
    return rows
