from datetime import timedelta

from celery import shared_task
from django.core.cache import cache
from django.db import transaction
from django.utils import timezone

from slopeday.notifications.delivery import send_next_delivery
from slopeday.notifications.dispatch import dispatch_pending_notifications
from slopeday.notifications.models import Delivery, DeliveryChannel, Notification

DISPATCH_QUEUED_KEY = "notifications:dispatch-queued"
DISPATCH_QUEUED_TIMEOUT_SECONDS = 10
SENDER_LOCK_TIMEOUT_SECONDS = 60
RETENTION_PERIOD = timedelta(days=180)
PRUNE_BATCH_SIZE = 1000


def enqueue_dispatch_after_commit() -> None:
    transaction.on_commit(_enqueue_dispatch, robust=True)


def _enqueue_dispatch() -> None:
    # One queued task serves every notification. With Redis down, `add` fails faster than the
    # broker would, and the periodic run dispatches the notification later.
    if cache.add(DISPATCH_QUEUED_KEY, True, DISPATCH_QUEUED_TIMEOUT_SECONDS):
        dispatch_notifications.delay()


@shared_task
def dispatch_notifications() -> None:
    cache.delete(DISPATCH_QUEUED_KEY)
    dispatch_pending_notifications()
    for channel in DeliveryChannel.values:
        if Delivery.objects.filter(channel=channel, due_at__lte=timezone.now()).exists():
            send_deliveries.delay(channel)


@shared_task
def send_deliveries(channel: str) -> None:
    # Limits a slow channel to one worker process. The lease, not this lock, prevents duplicates.
    lock_key = f"notifications:sender:{channel}"
    if not cache.add(lock_key, True, SENDER_LOCK_TIMEOUT_SECONDS):
        return
    try:
        while send_next_delivery(channel=DeliveryChannel(channel)):
            cache.touch(lock_key, SENDER_LOCK_TIMEOUT_SECONDS)
    finally:
        cache.delete(lock_key)


@shared_task
def prune_notifications() -> None:
    expired_ids = Notification.objects.filter(
        is_dispatched=True, created_at__lt=timezone.now() - RETENTION_PERIOD
    ).values_list("pk", flat=True)
    while batch_ids := list(expired_ids[:PRUNE_BATCH_SIZE]):
        Notification.objects.filter(pk__in=batch_ids).delete()
