"""Moves notifications to the e-mail queue once their delay has passed."""

from datetime import datetime, timedelta

from django.db.models import prefetch_related_objects
from django.utils import timezone

from slopeday.centers.email_queue import queue_emails
from slopeday.centers.models import QueuedEmail
from slopeday.notifications.batches import process_in_batches
from slopeday.notifications.models import Notification
from slopeday.notifications.policies import POLICIES, EmailRule, should_email

UNREAD_EMAIL_DELAY = timedelta(minutes=15)


def get_email_due_time(notification: Notification) -> datetime | None:
    email_rule = POLICIES[notification.kind].email_rule
    if email_rule is EmailRule.NEVER:
        return None
    if email_rule is EmailRule.IF_ENABLED_AND_UNREAD:
        return _get_pending_due_time(notification) or notification.created_at + UNREAD_EMAIL_DELAY
    return notification.created_at


def _get_pending_due_time(notification: Notification) -> datetime | None:
    """Return `email_due_at` of the unread entry that `notification` replaces, if there is one."""
    if notification.key is None:
        return None
    # The lock keeps a worker from queuing the e-mail before this due time is written back.
    entries = notification.account.notifications.select_for_update()
    entry = entries.filter(key=notification.key, read_at=None).first()
    return entry.email_due_at if entry else None


def queue_due_emails() -> None:
    due_notifications = Notification.objects.filter(email_due_at__lte=timezone.now())
    process_in_batches(due_notifications.order_by("email_due_at"), _queue_batch)


def _queue_batch(notifications: list[Notification]) -> None:
    prefetch_related_objects(notifications, "account__center")
    queue_emails(map(_build_email, filter(should_email, notifications)))
    Notification.objects.filter(pk__in=[row.pk for row in notifications]).update(email_due_at=None)


def _build_email(notification: Notification) -> QueuedEmail:
    account = notification.account
    return QueuedEmail(
        center=account.center,
        recipient=account.email,
        subject=notification.title,
        paragraphs=[
            f"Hello {account.name},",
            *filter(None, notification.body.splitlines()),
            "Open the Slopeday app for the details.",
        ],
    )
