from collections.abc import Collection

from slopeday.accounts.models import Student
from slopeday.bookings.models import Booking
from slopeday.common.errors import ErrorCode, NotFoundError
from slopeday.common.transactions import lock_rows
from slopeday.lessons.models import Slot


def lock_bookings(bookings: Collection[Booking]) -> list[Booking]:
    """Lock the students, slots and bookings. Return those not deleted, with current values."""
    students = lock_rows(Student, [booking.student_id for booking in bookings])
    slots = lock_rows(Slot, [booking.slot_id for booking in bookings])
    locked_bookings = lock_rows(Booking, [booking.pk for booking in bookings])
    for booking in locked_bookings.values():
        booking.student = students[booking.student_id]
        booking.slot = slots[booking.slot_id]
    return [locked_bookings[booking.pk] for booking in bookings if booking.pk in locked_bookings]


def lock_booking(booking: Booking) -> Booking:
    locked_bookings = lock_bookings([booking])
    if not locked_bookings:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Booking {booking.pk} was deleted.")
    return locked_bookings[0]
