from django.utils import timezone

from slopeday.accounts.models import Account, DeviceSession, Student
from slopeday.common.transactions import run_in_transaction
from slopeday.notifications.emails import get_email_due_time
from slopeday.notifications.models import MAX_TITLE_LENGTH, Notification, NotificationKind
from slopeday.notifications.tasks import enqueue_dispatch_after_commit

UPSERTED_FIELDS = [
    "student",
    "kind",
    "title",
    "body",
    "target_id",
    "created_at",
    "read_at",
    "is_dispatched",
    "email_due_at",
]


def create_notification(
    *,
    account: Account,
    kind: NotificationKind,
    title: str,
    body: str,
    student: Student | None = None,
    target_id: int | None = None,
    key: str | None = None,
) -> None:
    """Add an inbox entry in the caller's transaction. A worker delivers it after the commit.

    A repeated `key` replaces the account's entry with that key and delivers it again.
    """
    notification = Notification(
        account=account,
        kind=kind,
        title=title[:MAX_TITLE_LENGTH],
        body=body,
        student=student,
        target_id=target_id,
        key=key,
    )
    save_notifications(notifications=[notification])


def save_notifications(*, notifications: list[Notification]) -> None:
    for notification in notifications:
        notification.email_due_at = get_email_due_time(notification)
    Notification.objects.bulk_create(
        notifications, update_conflicts=True, update_fields=UPSERTED_FIELDS
    )
    enqueue_dispatch_after_commit()


def mark_notification_read(*, notification: Notification) -> None:
    Notification.objects.filter(pk=notification.pk, read_at=None).update(read_at=timezone.now())


def mark_notifications_read(*, account: Account, kind: NotificationKind | None = None) -> None:
    """Mark the account's entries of `kind` as read, or all of them if `kind` is None."""
    notifications = account.notifications.filter(read_at=None)
    if kind is not None:
        notifications = notifications.filter(kind=kind)
    notifications.update(read_at=timezone.now())


def update_notify_prefs(
    *,
    account: Account,
    notify_lessons: bool,
    notify_bookings: bool,
    notify_payments: bool,
    notify_messages: bool,
) -> None:
    account.notify_lessons = notify_lessons
    account.notify_bookings = notify_bookings
    account.notify_payments = notify_payments
    account.notify_messages = notify_messages
    account.save(
        update_fields=["notify_lessons", "notify_bookings", "notify_payments", "notify_messages"]
    )


@run_in_transaction
def set_push_token(*, device_session: DeviceSession, push_token: str | None) -> None:
    if push_token:
        # A sign-out with no signal leaves its session, which must stop reaching that phone.
        DeviceSession.objects.filter(push_token=push_token).update(push_token="")
    DeviceSession.objects.filter(pk=device_session.pk).update(push_token=push_token or "")
