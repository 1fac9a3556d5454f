from django.db.models import QuerySet
from django.utils import timezone

from slopeday.accounts.models import Account
from slopeday.bookings.models import Booking, BookingState
from slopeday.deletion.models import DeletionRequest, DeletionRequestState

# A subquery, because after a join MySQL sorts a whole list instead of reading it from an index.
ERASED_ACCOUNT_IDS = DeletionRequest.objects.filter(state=DeletionRequestState.DONE).values(
    "account"
)


def list_unerased_accounts() -> QuerySet[Account]:
    """An erased account's row stays for its invoices, but staff can no longer open it."""
    return Account.objects.exclude(pk__in=ERASED_ACCOUNT_IDS)


def list_upcoming_bookings(*, account: Account) -> QuerySet[Booking]:
    bookings = _list_bookings(account).filter(slot__end__gt=timezone.now())
    return bookings.order_by("slot__start", "pk")


def list_past_bookings(*, account: Account) -> QuerySet[Booking]:
    bookings = _list_bookings(account).filter(slot__end__lte=timezone.now())
    return bookings.order_by("-slot__start", "pk")


def _list_bookings(account: Account) -> QuerySet[Booking]:
    bookings = Booking.objects.filter(student__account=account)
    return bookings.exclude(state=BookingState.CANCELLED).select_related("student", "slot")
