from slopeday.accounts.models import Student
from slopeday.bookings.models import Booking
from slopeday.common.transactions import lock_row
from slopeday.lessons.models import Slot


def lock_booking(booking: Booking) -> Booking:
    """Lock the student, the slot and the booking, and return the booking with current values."""
    student = lock_row(Student, booking.student_id)
    slot = lock_row(Slot, booking.slot_id)
    locked_booking = lock_row(Booking, booking.pk)
    locked_booking.student = student
    locked_booking.slot = slot
    return locked_booking
