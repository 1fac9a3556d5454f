"""The booking rules. A booking is a quote made under locks and then written."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from django.utils import timezone

from slopeday.accounts.models import Account, Student
from slopeday.billing.models import PunchCard
from slopeday.bookings.models import Charge, WaitlistEntry
from slopeday.bookings.services.inventory import Inventory, load_inventory
from slopeday.common.errors import ErrorCode, ServiceError
from slopeday.lessons.models import Slot

MAX_LINE_COUNT = 40
REFUSAL_CODES = [
    ErrorCode.SLOT_CANCELLED.value,
    ErrorCode.SLOT_STARTED.value,
    ErrorCode.TIME_CLASH.value,
    ErrorCode.SLOT_FULL.value,
    ErrorCode.INSUFFICIENT_CREDITS.value,
]


@dataclass(frozen=True)
class BookingLine:
    student_id: int
    slot_id: int
    expected_charge: Charge | None = None


@dataclass(frozen=True)
class QuoteLine:
    student: Student
    slot: Slot
    # None if the slot is sold for credits only and no card can pay.
    charge: Charge | None
    punch_card: PunchCard | None
    credits_before: int | None
    waitlist_entry: WaitlistEntry | None
    refusal: ErrorCode | None

    @property
    def credits_after(self) -> int | None:
        if self.charge is None or self.credits_before is None:
            return None
        return self.credits_before - self.charge.credits

    @property
    def cancel_deadline(self) -> datetime:
        return self.slot.get_cancel_deadline(self.slot.center)

    @property
    def has_cancel_deadline_passed(self) -> bool:
        return timezone.now() > self.cancel_deadline

    @property
    def has_level_mismatch(self) -> bool:
        return self.slot.level_id != self.student.level_id

    def build_error(self, code: ErrorCode) -> ServiceError:
        return ServiceError(code, f"Student {self.student.pk}, slot {self.slot.pk}: {code.label}.")


@dataclass(frozen=True)
class Quote:
    lines: list[QuoteLine]
    total_credits: int
    total_amount_cents: int


def quote_bookings(*, account: Account, lines: Sequence[BookingLine], lock: bool = False) -> Quote:
    """Quote `lines` in order. Each line that is not refused uses up its seat, time and credits."""
    inventory = load_inventory(
        account=account,
        student_ids={line.student_id for line in lines},
        slot_ids={line.slot_id for line in lines},
        lock=lock,
    )
    quote_lines = []
    charges = []
    for line in lines:
        quote_line = _quote_line(inventory, line)
        quote_lines.append(quote_line)
        if quote_line.charge and not quote_line.refusal:
            inventory.reserve_line(quote_line.student, quote_line.slot, quote_line.charge)
            charges.append(quote_line.charge)
    return Quote(
        lines=quote_lines,
        total_credits=sum(charge.credits for charge in charges),
        total_amount_cents=sum(charge.amount_cents for charge in charges),
    )


def quote_alternatives(*, student: Student, slot_ids: Sequence[int]) -> list[QuoteLine]:
    """Quote each slot as if it were the only one that `student` books."""
    if not slot_ids:
        return []
    inventory = load_inventory(
        account=student.account, student_ids=[student.pk], slot_ids=slot_ids, lock=False
    )
    return [_quote_line(inventory, BookingLine(student.pk, slot_id)) for slot_id in slot_ids]


def _quote_line(inventory: Inventory, line: BookingLine) -> QuoteLine:
    student = inventory.students[line.student_id]
    slot = inventory.slots[line.slot_id]
    card = inventory.find_card(student, slot.price_credits) if slot.price_credits else None
    charge = _get_charge(slot, card)
    return QuoteLine(
        student=student,
        slot=slot,
        charge=charge,
        punch_card=card,
        credits_before=inventory.get_credits_left(card) if card else None,
        waitlist_entry=inventory.find_waitlist_entry(student, slot),
        refusal=_find_refusal(inventory, student, slot, charge),
    )


def _get_charge(slot: Slot, card: PunchCard | None) -> Charge | None:
    if card and slot.price_credits:
        return Charge(credits=slot.price_credits, punch_card_id=card.pk)
    if slot.price_cents:
        return Charge(amount_cents=slot.price_cents)
    return None if slot.price_credits else Charge()


def _find_refusal(
    inventory: Inventory, student: Student, slot: Slot, charge: Charge | None
) -> ErrorCode | None:
    if slot.cancelled_at:
        return ErrorCode.SLOT_CANCELLED
    if slot.start <= timezone.now():
        return ErrorCode.SLOT_STARTED
    if inventory.has_time_clash(student, slot):
        return ErrorCode.TIME_CLASH
    if not inventory.has_seat(student, slot):
        return ErrorCode.SLOT_FULL
    if charge is None:
        return ErrorCode.INSUFFICIENT_CREDITS
    return None
