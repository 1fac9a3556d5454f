from collections.abc import Sequence

from django.utils import timezone

from slopeday.bookings.models import Booking, BookingState, CancelledBy
from slopeday.bookings.reminders.services import cancel_reminders
from slopeday.bookings.services.locking import lock_booking
from slopeday.bookings.services.notifications import notify_bookings_cancelled
from slopeday.bookings.services.refunds import refund_charges
from slopeday.bookings.services.waitlist_offers import offer_seats_after_commit
from slopeday.common.errors import ErrorCode, ServiceError
from slopeday.common.transactions import run_in_transaction
from slopeday.lessons.validation import validate_reason


@run_in_transaction
def cancel_booking(*, booking: Booking) -> Booking:
    """Cancel for the account, with a refund, until the deadline. A repeat changes nothing."""
    booking = lock_booking(booking)
    if booking.state == BookingState.CANCELLED:
        return booking
    center = booking.slot.center
    if not booking.is_cancellable(center):
        deadline = booking.slot.get_cancel_deadline(center)
        raise ServiceError(
            ErrorCode.CANCEL_WINDOW_CLOSED,
            f"The cancel deadline of booking {booking.pk} was {deadline.isoformat()}.",
        )
    cancel_locked_bookings(bookings=[booking], cancelled_by=CancelledBy.ACCOUNT, refund=True)
    return booking


@run_in_transaction
def cancel_booking_as_staff(*, booking: Booking, reason: str, refund: bool) -> Booking:
    """Cancel at any time, and notify the account. A repeat changes nothing."""
    validate_reason(reason)
    booking = lock_booking(booking)
    if booking.state != BookingState.CANCELLED:
        cancel_locked_bookings(
            bookings=[booking], cancelled_by=CancelledBy.CENTER, reason=reason, refund=refund
        )
        notify_bookings_cancelled([booking], reason=reason, refund=refund)
    return booking


def cancel_locked_bookings(
    *, bookings: Sequence[Booking], cancelled_by: CancelledBy, refund: bool, reason: str = ""
) -> None:
    """Cancel bookings that `lock_bookings` returned and that are not cancelled yet."""
    for booking in bookings:
        booking.state = BookingState.CANCELLED
        booking.cancelled_at = timezone.now()
        booking.cancelled_by = cancelled_by
        booking.cancel_reason = reason
        booking.is_refunded = refund
        booking.save(
            update_fields=["state", "cancelled_at", "cancelled_by", "cancel_reason", "is_refunded"]
        )
        booking.slot.booked -= 1
        booking.slot.save(update_fields=["booked"])
        offer_seats_after_commit(slot=booking.slot)
    if refund:
        refund_charges(bookings=bookings)
    cancel_reminders(bookings=bookings)
