from django.db.models import Q, QuerySet

from slopeday.bookings.models import ACTIVE_WAITLIST_STATES, Booking, WaitlistEntry
from slopeday.bookings.selectors.waitlist import list_active_entries
from slopeday.lessons.models import Slot
from slopeday.office.sections.families.selectors import ERASED_ACCOUNT_IDS

HAS_UNERASED_STUDENT = ~Q(student__account__in=ERASED_ACCOUNT_IDS)


def list_roster_bookings(slot: Slot) -> QuerySet[Booking]:
    """Return the bookings in every state, by the student's name."""
    bookings = slot.bookings.filter(HAS_UNERASED_STUDENT).order_by("student__first_name", "pk")
    return bookings.select_related("student__account", "student__level", "evaluation")


def list_waitlist(slot: Slot) -> list[WaitlistEntry]:
    entries = list_active_entries([slot.pk]).select_related("student__account", "student__level")
    return [entry for entry in entries if entry.current_state in ACTIVE_WAITLIST_STATES]
