"""Publishes new notifications to open sockets and queues their e-mails and relay requests."""

from collections.abc import Iterator
from datetime import timedelta

from django.db.models import prefetch_related_objects
from django.utils import timezone

from slopeday.accounts.events import publish_event
from slopeday.common.transactions import run_in_transaction
from slopeday.notifications.models import Delivery, DeliveryChannel, Notification
from slopeday.notifications.policies import (
    POLICIES,
    EmailRule,
    is_visible,
    should_alert,
    should_email,
)
from slopeday.notifications.selectors import is_relayed
from slopeday.notifications.serializers import (
    NOTIFICATION_EVENT_TYPE,
    NotificationNewEventSerializer,
)

BATCH_SIZE = 200
UNREAD_EMAIL_DELAY = timedelta(minutes=15)
# A bulk action updates its keyed notification once per booking; only the last text is e-mailed.
KEYED_EMAIL_DELAY = timedelta(minutes=1)


def dispatch_pending_notifications() -> None:
    while _dispatch_batch() == BATCH_SIZE:
        pass


@run_in_transaction
def _dispatch_batch() -> int:
    pending = Notification.objects.filter(is_dispatched=False).order_by("created_at")
    notifications = list(pending.select_for_update(skip_locked=True)[:BATCH_SIZE])
    prefetch_related_objects(notifications, "account__center", "account__device_sessions")
    notification_ids = [notification.pk for notification in notifications]

    Notification.objects.filter(pk__in=notification_ids).update(is_dispatched=True)
    Delivery.objects.filter(notification__in=notification_ids).delete()
    deliveries: list[Delivery] = []
    for notification in filter(is_visible, notifications):
        deliveries.extend(_build_deliveries(notification))
        _publish_notification(notification)
    Delivery.objects.bulk_create(deliveries)
    return len(notifications)


def _build_deliveries(notification: Notification) -> Iterator[Delivery]:
    if should_email(notification):
        yield Delivery(
            notification=notification,
            channel=DeliveryChannel.EMAIL,
            due_at=notification.created_at + _get_email_delay(notification),
        )
    if should_alert(notification):
        for device_session in filter(is_relayed, notification.account.device_sessions.all()):
            yield Delivery(
                notification=notification,
                channel=DeliveryChannel.RELAY,
                device_session_id=device_session.pk,
                due_at=timezone.now(),
            )


def _get_email_delay(notification: Notification) -> timedelta:
    if POLICIES[notification.kind].email_rule is EmailRule.IF_ENABLED_AND_UNREAD:
        return UNREAD_EMAIL_DELAY
    return KEYED_EMAIL_DELAY if notification.key else timedelta()


def _publish_notification(notification: Notification) -> None:
    event = {
        "type": NOTIFICATION_EVENT_TYPE,
        "notification": notification,
        "should_alert": should_alert(notification),
    }
    context = {"center": notification.account.center}
    publish_event(
        account_id=notification.account_id,
        event=NotificationNewEventSerializer(event, context=context).data,
    )
