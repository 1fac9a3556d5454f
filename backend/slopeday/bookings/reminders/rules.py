from datetime import UTC, datetime, timedelta

from slopeday.accounts.models import AccountStatus
from slopeday.bookings.models import BookingState, Reminder
from slopeday.lessons.models import Slot

LEAD_HOURS = (24, 2)


def get_due_time(slot: Slot, lead_hours: int) -> datetime:
    # Subtracting in UTC counts elapsed hours across a clock change.
    return slot.start.astimezone(UTC) - timedelta(hours=lead_hours)


def should_send_reminder(reminder: Reminder, now: datetime) -> bool:
    booking = reminder.booking
    account = booking.student.account
    return (
        account.status == AccountStatus.ACTIVE
        and account.notify_lessons
        and booking.state == BookingState.BOOKED
        and booking.slot.cancelled_at is None
        and reminder.due_at == get_due_time(booking.slot, reminder.lead_hours)
        and now < _get_expiry_time(reminder)
    )


def _get_expiry_time(reminder: Reminder) -> datetime:
    """Return when the next reminder is due or, for the last one, when the lesson starts."""
    next_lead_hours = max((hours for hours in LEAD_HOURS if hours < reminder.lead_hours), default=0)
    return get_due_time(reminder.booking.slot, next_lead_hours)
