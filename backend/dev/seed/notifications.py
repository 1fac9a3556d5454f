from datetime import timedelta

from django.db.models import F
from django.utils import timezone

from slopeday.centers.models import Center
from slopeday.notifications.models import NotificationKind

UNREAD_COUNT = 2
MAX_UNREAD_AGE = timedelta(days=3)


def seed_notifications(center: Center) -> None:
    """Mark what the other modules notified as delivered, and all but the latest as read."""
    for account in center.accounts.all():
        account.notifications.update(is_dispatched=True, email_due_at=None)
        # The thread decides whether a message's notification is read.
        notifications = account.notifications.exclude(kind=NotificationKind.MESSAGE_RECEIVED)
        recent = notifications.filter(created_at__gt=timezone.now() - MAX_UNREAD_AGE)
        unread_ids = [
            notification.pk for notification in recent.order_by("-created_at")[:UNREAD_COUNT]
        ]
        notifications.exclude(pk__in=unread_ids).update(read_at=F("created_at"))
