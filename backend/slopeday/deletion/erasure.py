"""What a completed deletion request erases. A test fails for any model that is not covered."""

from django.db.models import F

from slopeday.accounts.models import Account
from slopeday.billing.models import PunchCard
from slopeday.bookings.models import Booking, BookingState, LessonRequest, WaitlistEntry
from slopeday.lessons.models import Slot
from slopeday.messaging.services import delete_thread
from slopeday.rentals.services import erase_rental_cards


def erase_account_data(*, account: Account) -> None:
    """Leave only the invoices, and an anonymous account row for them to refer to."""
    _erase_lessons(account)
    PunchCard.objects.filter(student__account=account).delete()
    erase_rental_cards(account=account)
    delete_thread(account=account)
    account.notifications.all().delete()
    account.center.queued_emails.filter(recipient=account.email).delete()
    account.authorization_codes.all().delete()
    account.students.all().delete()
    _anonymize_account(account)


def _erase_lessons(account: Account) -> None:
    account.idempotency_keys.all().delete()
    WaitlistEntry.objects.filter(student__account=account).delete()
    LessonRequest.objects.filter(student__account=account).delete()
    bookings = Booking.objects.filter(student__account=account)
    for booking in bookings.exclude(state=BookingState.CANCELLED).order_by("slot_id"):
        Slot.objects.filter(pk=booking.slot_id).update(booked=F("booked") - 1)
    bookings.delete()


def _anonymize_account(account: Account) -> None:
    account.name = "Deleted account"
    account.email = f"deleted-{account.pk}@slopeday.invalid"
    account.phone = ""
    account.last_login = None
    account.set_unusable_password()
    account.save()
