"""Cancelling whole slots, as in bad weather.

One transaction marks the slots with the terms. Each account's bookings are then cancelled in a
transaction of their own, so an interrupted run can be resumed and notifies no account twice.
"""

from collections import defaultdict
from collections.abc import Iterable

from django.db.models import QuerySet
from django.utils import timezone

from slopeday.bookings.models import Booking, BookingState, CancelledBy, WaitlistState
from slopeday.bookings.selectors.waitlist import list_active_entries
from slopeday.bookings.services.cancellation import cancel_locked_bookings
from slopeday.bookings.services.locking import lock_bookings
from slopeday.bookings.services.notifications import notify_bookings_cancelled
from slopeday.bookings.services.waitlist_offers import set_entry_state
from slopeday.common.transactions import lock_rows, run_in_transaction
from slopeday.lessons.models import Slot
from slopeday.lessons.validation import validate_reason


def list_affected_bookings(slots: Iterable[Slot]) -> QuerySet[Booking]:
    """Return the bookings that `cancel_slots` would cancel."""
    return (
        Booking.objects.filter(slot__in=slots, state=BookingState.BOOKED)
        .select_related("student__account", "slot")
        .order_by("slot__start", "pk")
    )


def cancel_slots(*, slots: Iterable[Slot], reason: str, refund: bool) -> int:
    """Cancel the slots and return the count of bookings cancelled. Call it outside a transaction.

    A slot that is already cancelled keeps its first `reason` and `refund`.
    """
    validate_reason(reason)
    return _cancel_bookings(_mark_slots_cancelled([slot.pk for slot in slots], reason, refund))


def resume_slot_cancellations() -> None:
    """Cancel the bookings that an interrupted `cancel_slots` left."""
    _cancel_bookings(list(Slot.objects.filter(is_cancellation_pending=True)))


@run_in_transaction
def _mark_slots_cancelled(slot_ids: list[int], reason: str, refund: bool) -> list[Slot]:
    slots = lock_rows(Slot, slot_ids)
    active_slot_ids = [slot.pk for slot in slots.values() if not slot.cancelled_at]
    Slot.objects.filter(pk__in=active_slot_ids).update(
        cancelled_at=timezone.now(),
        cancel_reason=reason,
        is_cancelled_with_refund=refund,
        is_cancellation_pending=True,
    )
    for entry in list_active_entries(slot_ids):
        set_entry_state(entry=entry, slot=slots[entry.slot_id], state=WaitlistState.CANCELLED)
    return list(slots.values())


def _cancel_bookings(slots: list[Slot]) -> int:
    # A resumed run can include slots that were cancelled on different terms.
    booking_groups = defaultdict(list)
    for booking in list_affected_bookings(slots):
        slot = booking.slot
        group_key = booking.student.account_id, slot.cancel_reason, slot.is_cancelled_with_refund
        booking_groups[group_key].append(booking)
    cancelled_count = 0
    for (_, reason, refund), bookings in booking_groups.items():
        cancelled_count += _cancel_booking_group(bookings, reason, refund)
    Slot.objects.filter(pk__in=[slot.pk for slot in slots]).update(is_cancellation_pending=False)
    return cancelled_count


@run_in_transaction
def _cancel_booking_group(bookings: list[Booking], reason: str, refund: bool) -> int:
    active_bookings = [
        booking for booking in lock_bookings(bookings) if booking.state == BookingState.BOOKED
    ]
    if active_bookings:
        cancel_locked_bookings(
            bookings=active_bookings, cancelled_by=CancelledBy.CENTER, reason=reason, refund=refund
        )
        notify_bookings_cancelled(active_bookings, reason=reason, refund=refund)
    return len(active_bookings)
