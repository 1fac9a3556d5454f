"""Publishes new notifications to open sockets and queues their relay requests."""

from typing import Any

from django.db.models import prefetch_related_objects

from slopeday.accounts.events import publish_events
from slopeday.notifications.batches import process_in_batches
from slopeday.notifications.models import Notification, RelayRequest
from slopeday.notifications.policies import is_visible, should_alert
from slopeday.notifications.selectors import is_relayed
from slopeday.notifications.serializers import NotificationNewEventSerializer


def dispatch_pending_notifications() -> None:
    pending_notifications = Notification.objects.filter(is_dispatched=False)
    process_in_batches(pending_notifications.order_by("created_at"), _dispatch_batch)


def _dispatch_batch(notifications: list[Notification]) -> None:
    prefetch_related_objects(notifications, "account__center", "account__device_sessions")
    publish_events(
        events=[(row.account_id, _build_event(row)) for row in notifications if is_visible(row)]
    )
    # A request that is pending for a replaced entry would post its new text a second time.
    RelayRequest.objects.filter(notification__in=notifications).delete()
    RelayRequest.objects.bulk_create(
        RelayRequest(notification=notification, device_session_id=device_session.pk)
        for notification in filter(should_alert, notifications)
        for device_session in filter(is_relayed, notification.account.device_sessions.all())
    )
    Notification.objects.filter(pk__in=[row.pk for row in notifications]).update(is_dispatched=True)


def _build_event(notification: Notification) -> dict[str, Any]:
    event = {"notification": notification, "should_alert": should_alert(notification)}
    context = {"center": notification.account.center}
    return NotificationNewEventSerializer(event, context=context).data
