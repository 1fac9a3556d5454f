from datetime import timedelta

from celery import shared_task
from django.conf import settings
from django.core.cache import cache
from django.db import transaction
from django.utils import timezone

from slopeday.common.task_locks import drain_exclusively
from slopeday.notifications.dispatch import dispatch_pending_notifications
from slopeday.notifications.emails import queue_due_emails
from slopeday.notifications.models import Notification
from slopeday.notifications.relay import send_next_relay_request

DISPATCH_QUEUED_KEY = "notifications:dispatch-queued"
DISPATCH_QUEUED_TIMEOUT_SECONDS = 10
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
    queue_due_emails()
    if settings.PUSH_RELAY_URL:
        send_relay_requests.delay()


@shared_task
def send_relay_requests() -> None:
    drain_exclusively(queue_name="relay", process_next=send_next_relay_request)


@shared_task
def prune_notifications() -> None:
    expired_ids = Notification.objects.filter(
        is_dispatched=True, created_at__lt=timezone.now() - RETENTION_PERIOD
    ).values_list("pk", flat=True)
    while batch_ids := list(expired_ids[:PRUNE_BATCH_SIZE]):
        Notification.objects.filter(pk__in=batch_ids).delete()
