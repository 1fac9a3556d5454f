from slopeday.bookings.models.booking import Booking, BookingState, CancelledBy
from slopeday.bookings.models.lesson_request import LessonRequest, LessonRequestState
from slopeday.bookings.models.reminder import Reminder
from slopeday.bookings.models.waitlist import WaitlistEntry, WaitlistState

__all__ = [
    "Booking",
    "BookingState",
    "CancelledBy",
    "LessonRequest",
    "LessonRequestState",
    "Reminder",
    "WaitlistEntry",
    "WaitlistState",
]
