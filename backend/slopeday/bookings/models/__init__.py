from slopeday.bookings.models.booking import Booking, BookingState, CancelledBy
from slopeday.bookings.models.charge import Charge, ChargeKind
from slopeday.bookings.models.evaluation import Evaluation, SkillScore
from slopeday.bookings.models.idempotency_key import IdempotencyKey
from slopeday.bookings.models.lesson_request import LessonRequest, LessonRequestState
from slopeday.bookings.models.reminder import Reminder
from slopeday.bookings.models.waitlist import ACTIVE_WAITLIST_STATES, WaitlistEntry, WaitlistState

__all__ = [
    "ACTIVE_WAITLIST_STATES",
    "Booking",
    "BookingState",
    "CancelledBy",
    "Charge",
    "ChargeKind",
    "Evaluation",
    "IdempotencyKey",
    "LessonRequest",
    "LessonRequestState",
    "Reminder",
    "SkillScore",
    "WaitlistEntry",
    "WaitlistState",
]
