from collections.abc import Iterable

from django.db.models import Case, Count, OuterRef, QuerySet, Subquery, When
from django.utils import timezone

from slopeday.bookings.models import ACTIVE_WAITLIST_STATES, WaitlistEntry, WaitlistState


def list_detailed_entries() -> QuerySet[WaitlistEntry]:
    """Return entries with their slot, and their `position` from 1 while they are Waiting."""
    position = (
        WaitlistEntry.objects.filter(
            slot=OuterRef("slot"), state=WaitlistState.WAITING, pk__lte=OuterRef("pk")
        )
        .values("slot")
        .annotate(entry_count=Count("pk"))
        .values("entry_count")
    )
    return WaitlistEntry.objects.select_related("slot__level", "slot__instructor").annotate(
        position=Case(When(state=WaitlistState.WAITING, then=Subquery(position)))
    )


def list_student_entries(student_ids: Iterable[int]) -> QuerySet[WaitlistEntry]:
    """Return the entries for future slots, except those that the account itself has ended."""
    return (
        list_detailed_entries()
        .filter(student__in=student_ids, slot__start__gt=timezone.now())
        .exclude(state__in=[WaitlistState.ACCEPTED, WaitlistState.LEFT])
        .order_by("slot__start", "pk")
    )


def list_active_entries(slot_ids: Iterable[int]) -> QuerySet[WaitlistEntry]:
    """Return the Waiting and Offered entries in queue order."""
    entries = WaitlistEntry.objects.filter(slot__in=slot_ids, state__in=ACTIVE_WAITLIST_STATES)
    return entries.order_by("pk")
