from django.utils import timezone

from slopeday.accounts.models import Account
from slopeday.bookings.models import Reminder
from slopeday.bookings.reminders.rules import should_send_reminder

# iOS keeps at most this many pending local notifications for an app.
MAX_REMINDER_COUNT = 64


def list_upcoming_reminders(*, account: Account) -> list[Reminder]:
    now = timezone.now()
    reminders = (
        Reminder.objects.filter(booking__student__account=account, due_at__gt=now)
        .select_related("booking__slot", "booking__student__account__center")
        .order_by("due_at", "pk")[:MAX_REMINDER_COUNT]
    )
    return [reminder for reminder in reminders if should_send_reminder(reminder, now)]
