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
# A bulk action updates its keyed notification once per booking; only the last text is e-mailed.
KEYED_EMAIL_DELAY = timedelta(minutes=1)


def get_email_due_time(notification: Notification) -> datetime | None:
    email_rule = POLICIES[notification.kind].email_rule
    if email_rule is EmailRule.NEVER:
        return None
    if email_rule is EmailRule.IF_ENABLED_AND_UNREAD:
        return notification.created_at + UNREAD_EMAIL_DELAY
    if notification.key:
        return notification.created_at + KEYED_EMAIL_DELAY
    return notification.created_at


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
