"""Cancelling whole slots, as in bad weather.

One transaction marks the slots with the terms. Each booking is then cancelled in a transaction of
its own, so an interrupted run can be resumed.
"""

from collections.abc import Iterable
from datetime import datetime

from django.db.models import Q, QuerySet
from django.utils import timezone

from slopeday.bookings.models import Booking, BookingState, CancelledBy, WaitlistState
from slopeday.bookings.selectors.waitlist import list_active_entries
from slopeday.bookings.services.cancellation import cancel_locked_booking
from slopeday.bookings.services.locking import lock_booking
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
    bookings = list(list_affected_bookings(slots))
    for booking in bookings:
        _cancel_booking(booking)
    Slot.objects.filter(pk__in=[slot.pk for slot in slots]).update(is_cancellation_pending=False)
    return len(bookings)


@run_in_transaction
def _cancel_booking(booking: Booking) -> None:
    booking = lock_booking(booking)
    if booking.state != BookingState.BOOKED:
        return
    slot = booking.slot
    assert slot.cancelled_at is not None
    reason, refund = slot.cancel_reason, slot.is_cancelled_with_refund
    cancel_locked_booking(
        booking=booking, cancelled_by=CancelledBy.CENTER, reason=reason, refund=refund
    )
    # The slots of one action share `cancelled_at`, which therefore identifies the action.
    notify_bookings_cancelled(
        _list_action_bookings(booking.student.account_id, slot.cancelled_at),
        reason=reason,
        refund=refund,
        key=f"slots-cancelled:{slot.cancelled_at.isoformat()}",
    )


def _list_action_bookings(account_id: int, cancelled_at: datetime) -> list[Booking]:
    # Includes those still to be cancelled, so that an e-mail sent during the run names them all.
    return list(
        Booking.objects.filter(
            Q(state=BookingState.BOOKED)
            | Q(cancelled_by=CancelledBy.CENTER, cancelled_at__gte=cancelled_at),
            student__account=account_id,
            slot__cancelled_at=cancelled_at,
        )
        .select_related("student__account", "slot__center")
        .order_by("slot__start", "pk")
    )
