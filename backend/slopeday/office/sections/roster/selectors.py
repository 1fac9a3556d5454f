from django.db.models import Exists, OuterRef, QuerySet

from slopeday.bookings.models import ACTIVE_WAITLIST_STATES, Booking, WaitlistEntry
from slopeday.bookings.selectors.waitlist import list_active_entries
from slopeday.lessons.models import Slot
from slopeday.office.sections.families.selectors import list_unerased_accounts

HAS_UNERASED_STUDENT = Exists(list_unerased_accounts().filter(pk=OuterRef("student__account")))


def list_roster_bookings(slot: Slot) -> QuerySet[Booking]:
    """Return the bookings in every state, by the student's name."""
    bookings = slot.bookings.filter(HAS_UNERASED_STUDENT).order_by("student__first_name", "pk")
    return bookings.select_related("student__account", "student__level", "evaluation")


def list_waitlist(slot: Slot) -> list[WaitlistEntry]:
    entries = list_active_entries([slot.pk]).select_related("student__account", "student__level")
    return [entry for entry in entries if entry.current_state in ACTIVE_WAITLIST_STATES]
