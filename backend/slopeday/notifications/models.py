from django.db import models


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
