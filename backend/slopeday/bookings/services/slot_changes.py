from copy import copy
from datetime import UTC, datetime
from typing import TypedDict, Unpack

from django.utils import timezone
from tenacity import retry, retry_if_exception_type, stop_after_attempt

from slopeday.accounts.models import Student
from slopeday.bookings.models import Booking, BookingState, WaitlistState
from slopeday.bookings.reminders.services import reschedule_reminders
from slopeday.bookings.selectors.bookings import list_clashing_bookings
from slopeday.bookings.services.notifications import notify_slot_changed
from slopeday.bookings.services.waitlist_offers import offer_seats_after_commit
from slopeday.centers.models import Level
from slopeday.common.errors import ErrorCode, InvalidInputError, ServiceError, UnavailableError
from slopeday.common.transactions import lock_row, lock_rows, run_in_transaction
from slopeday.lessons.models import Instructor, Slot
from slopeday.lessons.validation import validate_duration, validate_slot, validate_upcoming_start


class SlotChanges(TypedDict, total=False):
    title: str
    description: str
    notes: str
    start: datetime
    end: datetime
    discipline: str
    level: Level
    instructor: Instructor
    meeting_point: str
    capacity: int
    price_credits: int | None
    price_cents: int | None


class RosterClashError(ServiceError):
    """The new time overlaps `bookings`, which students on the roster hold in other slots."""

    def __init__(self, bookings: list[Booking]) -> None:
        booking_ids = [booking.pk for booking in bookings]
        super().__init__(ErrorCode.TIME_CLASH, f"The new time overlaps bookings {booking_ids}.")
        self.bookings = bookings


class RosterChangedError(UnavailableError):
    """A student booked between reading the roster and locking the slot."""


@retry(retry=retry_if_exception_type(RosterChangedError), stop=stop_after_attempt(10), reraise=True)
@run_in_transaction
def update_slot(*, slot: Slot, **changes: Unpack[SlotChanges]) -> Slot:
    """Edit or move a slot. Existing bookings keep their charge."""
    slot, roster = _lock_roster(slot.pk)
    previous_slot = copy(slot)
    for name, value in changes.items():
        setattr(slot, name, _convert_to_utc(name, value) if isinstance(value, datetime) else value)
    _validate_changes(slot, previous_slot, roster)
    slot.save(update_fields=changes.keys())

    if slot.start != previous_slot.start:
        reschedule_reminders(bookings=roster)
        offers = slot.waitlist_entries.filter(state=WaitlistState.OFFERED)
        offers.filter(offer_expires_at__gt=slot.start).update(offer_expires_at=slot.start)
    if slot.end > timezone.now():
        notify_slot_changed(slot, previous_slot, roster)
    offer_seats_after_commit(slot=slot)
    return slot


def _lock_roster(slot_id: int) -> tuple[Slot, list[Booking]]:
    bookings = Booking.objects.filter(slot=slot_id).exclude(state=BookingState.CANCELLED)
    students = lock_rows(Student, bookings.values_list("student_id", flat=True))
    slot = lock_row(Slot, slot_id)
    roster = list(bookings.order_by("pk"))
    for booking in roster:
        if booking.student_id not in students:
            raise RosterChangedError(
                ErrorCode.UNAVAILABLE, f"The roster of slot {slot_id} changed."
            )
        booking.student = students[booking.student_id]
        booking.slot = slot
    return slot, roster


def _convert_to_utc(name: str, instant: datetime) -> datetime:
    # Python compares datetimes of one zone by wall clock, which is wrong across a clock change.
    try:
        return instant.astimezone(UTC)
    except OverflowError as error:
        raise InvalidInputError(ErrorCode.INVALID, f"{name}: {instant} is out of range.") from error


def _validate_changes(slot: Slot, previous_slot: Slot, roster: list[Booking]) -> None:
    if slot.cancelled_at:
        raise ServiceError(ErrorCode.SLOT_CANCELLED, f"Slot {slot.pk} is cancelled.")
    if slot.vacant_seat_count < 0:
        raise ServiceError(
            ErrorCode.CAPACITY_TOO_LOW,
            f"capacity: {slot.capacity} is below {slot.booked} booked plus {slot.held} held.",
        )
    validate_slot(slot)
    if (slot.start, slot.end) != (previous_slot.start, previous_slot.end):
        _validate_move(slot, previous_slot, roster)


def _validate_move(slot: Slot, previous_slot: Slot, roster: list[Booking]) -> None:
    validate_duration(slot.end - slot.start)
    if slot.start != previous_slot.start:
        validate_upcoming_start(slot.start)
        if any(booking.state != BookingState.BOOKED for booking in roster):
            raise ServiceError(ErrorCode.SLOT_STARTED, f"Slot {slot.pk} has recorded attendance.")
    student_ids = [booking.student_id for booking in roster]
    clashes = list_clashing_bookings(student_ids, slot.start, slot.end).exclude(slot=slot)
    if clashing_bookings := list(clashes.select_related("student", "slot")):
        raise RosterClashError(clashing_bookings)
