from datetime import timedelta

from django.utils import timezone

from slopeday.billing.models import PunchCard
from slopeday.billing.services.credits import refund_credits
from slopeday.billing.services.invoices import issue_credit_note
from slopeday.bookings.models import Booking, BookingState, CancelledBy
from slopeday.bookings.reminders.services import cancel_reminders
from slopeday.bookings.services.locking import lock_booking
from slopeday.bookings.services.notifications import notify_bookings_cancelled
from slopeday.bookings.services.waitlist_offers import offer_seats_after_commit
from slopeday.bookings.services.wording import format_lesson_label
from slopeday.common.errors import ErrorCode, ServiceError
from slopeday.common.transactions import lock_row, run_in_transaction
from slopeday.lessons.validation import validate_reason

MIN_VALIDITY_AFTER_CENTER_REFUND = timedelta(days=14)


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
    cancel_locked_booking(booking=booking, cancelled_by=CancelledBy.ACCOUNT, refund=True)
    return booking


@run_in_transaction
def cancel_booking_as_staff(*, booking: Booking, reason: str, refund: bool) -> Booking:
    """Cancel at any time, and notify the account. A repeat changes nothing."""
    validate_reason(reason)
    booking = lock_booking(booking)
    if booking.state != BookingState.CANCELLED:
        cancel_locked_booking(
            booking=booking, cancelled_by=CancelledBy.CENTER, reason=reason, refund=refund
        )
        notify_bookings_cancelled([booking], reason=reason, refund=refund)
    return booking


def cancel_locked_booking(
    *, booking: Booking, cancelled_by: CancelledBy, refund: bool, reason: str = ""
) -> None:
    """Cancel a booking that `lock_booking` returned and that is not cancelled yet."""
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
    if refund:
        _refund_charge(booking)
    cancel_reminders(bookings=[booking])
    offer_seats_after_commit(slot=booking.slot)


def _refund_charge(booking: Booking) -> None:
    lesson = format_lesson_label(booking.slot)
    if booking.punch_card_id:
        min_expiry = booking.slot.center.get_local_date() + MIN_VALIDITY_AFTER_CENTER_REFUND
        refund_credits(
            punch_card=lock_row(PunchCard, booking.punch_card_id),
            credits=booking.charged_credits,
            description=lesson,
            valid_until_at_least=min_expiry if booking.cancelled_by == CancelledBy.CENTER else None,
        )
    if line := booking.invoice_line:
        issue_credit_note(invoice=line.invoice, lines=[line], reason=f"Cancelled: {lesson}")
