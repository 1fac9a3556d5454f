"""Offering vacant seats to the waitlist, and expiring the offers.

A vacant seat is not bookable by others while anyone waits (`Slot.free_seat_count`), so a late or
lost offer delays the first in line but never costs them the seat.
"""

from datetime import timedelta

from django.db import transaction
from django.db.models import F, Q, QuerySet
from django.utils import timezone

from slopeday.accounts.models import AccountStatus, Student
from slopeday.bookings.models import WaitlistEntry, WaitlistState
from slopeday.bookings.services.notifications import notify_seat_offered
from slopeday.centers.models import Feature
from slopeday.common.transactions import lock_row, run_in_transaction
from slopeday.lessons.models import Slot

OFFER_DURATION = timedelta(hours=2)


def set_entry_state(*, entry: WaitlistEntry, slot: Slot, state: WaitlistState) -> None:
    """Change an active entry, and with it the counters of `slot`, which the caller has locked."""
    if entry.state == WaitlistState.WAITING:
        slot.waiting -= 1
    else:
        slot.held -= 1
    if state == WaitlistState.OFFERED:
        slot.held += 1
        entry.offer_expires_at = min(timezone.now() + OFFER_DURATION, slot.start)
    entry.state = state
    entry.save(update_fields=["state", "offer_expires_at"])
    slot.save(update_fields=["waiting", "held"])


def offer_seats_after_commit(*, slot: Slot) -> None:
    # An offer locks the waiting student, which the lock order forbids once the slot is locked.
    if slot.waiting and slot.vacant_seat_count:
        transaction.on_commit(lambda: _offer_seats(slot.pk), robust=True)


def expire_entries() -> None:
    """End the offers that have expired, and the entries whose slot has started."""
    for slot_id in set(_list_entries_to_expire().values_list("slot_id", flat=True)):
        _expire_slot_entries(slot_id)


def offer_vacant_seats() -> None:
    """Make every offer that is due, including those that a stopped process did not make."""
    entries = WaitlistEntry.objects.filter(
        state=WaitlistState.WAITING, slot__capacity__gt=F("slot__booked") + F("slot__held")
    )
    for slot_id in set(entries.values_list("slot_id", flat=True)):
        _offer_seats(slot_id)


def _list_entries_to_expire() -> QuerySet[WaitlistEntry]:
    now = timezone.now()
    return WaitlistEntry.objects.filter(
        Q(state=WaitlistState.OFFERED, offer_expires_at__lte=now)
        | Q(state=WaitlistState.WAITING, slot__start__lte=now)
    )


@run_in_transaction
def _expire_slot_entries(slot_id: int) -> None:
    slot = lock_row(Slot, slot_id)
    for entry in _list_entries_to_expire().filter(slot=slot):
        set_entry_state(entry=entry, slot=slot, state=WaitlistState.EXPIRED)


def _offer_seats(slot_id: int) -> None:
    has_more_work = True
    while has_more_work:
        has_more_work = _offer_next_seat(slot_id)


@run_in_transaction
def _offer_next_seat(slot_id: int) -> bool:
    """Offer one seat to the first in line. Return False if there is no seat or nobody waits."""
    queue = WaitlistEntry.objects.filter(slot=slot_id, state=WaitlistState.WAITING).order_by("pk")
    entry = queue.first()
    if entry is None:
        return False
    entry.student = lock_row(Student, entry.student_id)
    entry.slot = lock_row(Slot, slot_id)
    if not _can_offer_seat(entry.slot):
        return False
    if queue.first() != entry:
        return True

    if entry.student.account.status == AccountStatus.ACTIVE:
        set_entry_state(entry=entry, slot=entry.slot, state=WaitlistState.OFFERED)
        notify_seat_offered(entry)
    else:
        set_entry_state(entry=entry, slot=entry.slot, state=WaitlistState.EXPIRED)
    return True


def _can_offer_seat(slot: Slot) -> bool:
    return (
        slot.vacant_seat_count > 0
        and slot.start > timezone.now()
        and slot.center.has_feature(Feature.BOOKING)
    )
