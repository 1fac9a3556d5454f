from django.utils import timezone

from slopeday.bookings.models import Booking, BookingState, Evaluation
from slopeday.bookings.selectors.bookings import list_clashing_bookings
from slopeday.bookings.services.locking import lock_booking
from slopeday.common.errors import ErrorCode, ServiceError
from slopeday.common.transactions import run_in_transaction


@run_in_transaction
def record_attendance(*, booking: Booking, state: BookingState) -> Booking:
    """Set Attended or NoShow once the lesson has started. Booked clears the attendance."""
    booking = lock_booking(booking)
    if booking.state != state:
        _validate_transition(booking, state)
        booking.state = state
        booking.save(update_fields=["state"])
    return booking


def _validate_transition(booking: Booking, state: BookingState) -> None:
    slot = booking.slot
    if BookingState.CANCELLED in (booking.state, state):
        raise ServiceError(
            ErrorCode.INVALID_STATE,
            f"Attendance cannot change booking {booking.pk} from {booking.state} to {state}.",
        )
    if slot.cancelled_at:
        raise ServiceError(ErrorCode.SLOT_CANCELLED, f"Slot {slot.pk} is cancelled.")
    if slot.start > timezone.now():
        raise ServiceError(ErrorCode.SLOT_NOT_STARTED, f"Slot {slot.pk} starts at {slot.start}.")
    if Evaluation.objects.filter(booking=booking).exists():
        raise ServiceError(
            ErrorCode.INVALID_STATE, f"Booking {booking.pk} has an evaluation and stays Attended."
        )
    # A NoShow does not occupy the student, who may since have booked another lesson.
    clashes = list_clashing_bookings([booking.student_id], slot.start, slot.end)
    if booking.state == BookingState.NO_SHOW and clashes.exists():
        raise ServiceError(
            ErrorCode.TIME_CLASH,
            f"Student {booking.student_id} has another lesson during slot {slot.pk}.",
        )
