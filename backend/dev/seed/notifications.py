from datetime import timedelta

from django.utils import timezone

from slopeday.accounts.models import Account
from slopeday.centers.models import Center
from slopeday.notifications.models import Notification, NotificationKind

MIN_INTERVAL = timedelta(minutes=37)
MAX_UNREAD_AGE = timedelta(hours=2)


def seed_notifications(center: Center) -> None:
    """Turn what the other modules notified into inboxes that are delivered and mostly read."""
    center_notifications = Notification.objects.filter(account__center=center)
    center_notifications.update(is_dispatched=True, email_due_at=None)
    for account in center.accounts.all():
        _backdate_inbox(account)


def _backdate_inbox(account: Account) -> None:
    now = timezone.now()
    notifications = list(account.notifications.order_by("-created_at", "-pk"))
    created_at = now
    for notification in notifications:
        created_at = min(notification.created_at, created_at - MIN_INTERVAL)
        notification.created_at = created_at
        # The thread decides whether a message's notification is read.
        is_message = notification.kind == NotificationKind.MESSAGE_RECEIVED
        if now - created_at > MAX_UNREAD_AGE and not is_message:
            notification.read_at = created_at
    Notification.objects.bulk_update(notifications, ["created_at", "read_at"])
