from django.utils import timezone

from slopeday.accounts.models import Account, Student
from slopeday.bookings.models import (
    ACTIVE_WAITLIST_STATES,
    Booking,
    BookingState,
    CancelledBy,
    LessonRequest,
    LessonRequestState,
    WaitlistEntry,
)
from slopeday.bookings.services.cancellation import cancel_locked_bookings
from slopeday.bookings.services.locking import lock_bookings
from slopeday.bookings.services.waitlist import leave_waitlist
from slopeday.common.transactions import lock_rows, run_in_transaction
from slopeday.lessons.models import Slot


@run_in_transaction
def cancel_account_bookings(*, account: Account) -> None:
    """Cancel and refund future bookings, withdraw requests and leave waitlists, without notice.

    All students and slots are locked first, so that this can be part of a larger transaction.
    """
    student_ids = list(lock_rows(Student, account.students.values_list("pk", flat=True)))
    entries = WaitlistEntry.objects.filter(
        student__in=student_ids, state__in=ACTIVE_WAITLIST_STATES
    )
    bookings = Booking.objects.filter(
        student__in=student_ids, state=BookingState.BOOKED, slot__start__gt=timezone.now()
    )
    lock_rows(
        Slot, [entry.slot_id for entry in entries] + [booking.slot_id for booking in bookings]
    )

    LessonRequest.objects.filter(student__in=student_ids, state=LessonRequestState.PENDING).update(
        state=LessonRequestState.WITHDRAWN
    )
    for entry in entries:
        leave_waitlist(entry=entry)
    cancel_locked_bookings(
        bookings=lock_bookings(bookings), cancelled_by=CancelledBy.ACCOUNT, refund=True
    )
