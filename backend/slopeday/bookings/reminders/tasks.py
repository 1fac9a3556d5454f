from datetime import datetime

from celery import shared_task
from django.db.models import prefetch_related_objects
from django.utils import timezone

from slopeday.bookings.models import Booking, Reminder
from slopeday.bookings.reminders.rules import should_send_reminder
from slopeday.bookings.reminders.wording import format_reminder_body, format_reminder_title
from slopeday.notifications.batches import process_in_batches
from slopeday.notifications.models import Notification, NotificationKind
from slopeday.notifications.services import save_notifications


@shared_task
def send_due_reminders() -> None:
    due_reminders = Reminder.objects.filter(due_at__lte=timezone.now())
    process_in_batches(due_reminders.order_by("due_at"), _replace_with_notifications)


def _replace_with_notifications(reminders: list[Reminder]) -> None:
    now = timezone.now()
    prefetch_related_objects(reminders, "booking__slot", "booking__student__account__center")
    save_notifications(
        notifications=[
            _build_notification(reminder.booking, now)
            for reminder in reminders
            if should_send_reminder(reminder, now)
        ]
    )
    Reminder.objects.filter(pk__in=[reminder.pk for reminder in reminders]).delete()


def _build_notification(booking: Booking, now: datetime) -> Notification:
    return Notification(
        account=booking.student.account,
        student=booking.student,
        kind=NotificationKind.REMINDER,
        title=format_reminder_title(booking, sent_at=now),
        body=format_reminder_body(booking),
        target_id=booking.pk,
    )
