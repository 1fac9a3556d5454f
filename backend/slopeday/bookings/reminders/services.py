from collections.abc import Collection

from django.utils import timezone

from slopeday.bookings.models import Booking, Reminder
from slopeday.bookings.reminders.rules import LEAD_HOURS, get_due_time
from slopeday.notifications.models import Notification, NotificationKind


def schedule_reminders(*, bookings: Collection[Booking]) -> None:
    """Schedule the reminders of new bookings, except those whose time has passed."""
    now = timezone.now()
    Reminder.objects.bulk_create(
        Reminder(booking=booking, lead_hours=lead_hours, due_at=due_at)
        for booking in bookings
        for lead_hours in LEAD_HOURS
        if (due_at := get_due_time(booking.slot, lead_hours)) >= now
    )


def reschedule_reminders(*, bookings: Collection[Booking]) -> None:
    """Replace the reminders of moved bookings. Each `booking.slot` must hold the new start."""
    cancel_reminders(bookings=bookings)
    schedule_reminders(bookings=bookings)


def cancel_reminders(*, bookings: Collection[Booking]) -> None:
    """Delete scheduled reminders, and sent ones, whose inbox entries state an outdated time."""
    Reminder.objects.filter(booking__in=bookings).delete()
    Notification.objects.filter(
        student__in=[booking.student_id for booking in bookings],
        kind=NotificationKind.REMINDER,
        target_id__in=[booking.pk for booking in bookings],
    ).delete()
