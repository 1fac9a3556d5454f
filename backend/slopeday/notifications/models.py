from django.db import models
from django.utils import timezone

from slopeday.accounts.models import Account, Student

MAX_TITLE_LENGTH = 200


class NotificationCategory(models.TextChoices):
    LESSONS = "lessons"
    BOOKINGS = "bookings"
    PAYMENTS = "payments"
    MESSAGES = "messages"


class NotificationKind(models.TextChoices):
    REMINDER = "reminder"
    EVALUATION_RECORDED = "evaluation_recorded"
    BOOKING_CREATED = "booking_created"
    BOOKING_CHANGED = "booking_changed"
    BOOKING_CANCELLED = "booking_cancelled"
    REQUEST_ACCEPTED = "request_accepted"
    REQUEST_DECLINED = "request_declined"
    WAITLIST_OFFERED = "waitlist_offered"
    INVOICE_ISSUED = "invoice_issued"
    INVOICE_OVERDUE = "invoice_overdue"
    PAYMENT_RECEIVED = "payment_received"
    MESSAGE_RECEIVED = "message_received"


class Notification(models.Model):
    """An inbox entry."""

    account = models.ForeignKey(
        Account, models.CASCADE, related_name="notifications", db_index=False
    )
    # A constraint would lock the student's row on insert, out of the documented lock order.
    student = models.ForeignKey(
        Student,
        models.CASCADE,
        null=True,
        blank=True,
        related_name="notifications",
        db_constraint=False,
    )
    kind = models.CharField(max_length=30, choices=NotificationKind)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    body = models.TextField()
    # The booking, lesson request, waitlist entry or invoice, depending on `kind`.
    target_id = models.BigIntegerField(null=True, blank=True)
    key = models.CharField(max_length=100, null=True, blank=True)  # noqa: DJ001 (NULL is never a duplicate)
    created_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True, blank=True)
    is_dispatched = models.BooleanField(default=False)
    email_due_at = models.DateTimeField(null=True, blank=True, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["account", "key"], name="unique_notification_key")
        ]
        indexes = [
            models.Index(fields=["account", "created_at"]),
            models.Index(fields=["is_dispatched", "created_at"]),
        ]

    def __str__(self) -> str:
        return self.title


class RelayRequest(models.Model):
    """A notification that the push relay has yet to accept for one device."""

    notification = models.ForeignKey(Notification, models.CASCADE, related_name="relay_requests")
    # No foreign key, so that a sign-out cannot conflict with a concurrent dispatch.
    device_session_id = models.UUIDField()
    due_at = models.DateTimeField(default=timezone.now, db_index=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return f"Relay request for notification {self.notification_id}"
