import os

from celery import Celery
from celery.schedules import crontab

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("slopeday")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
app.autodiscover_tasks(["slopeday.bookings.reminders"])
# `expires` discards the runs that accumulate while no worker is running.
app.conf.beat_schedule = {
    "send-queued-emails": {
        "task": "slopeday.centers.tasks.send_queued_emails",
        "schedule": 60,
        "options": {"expires": 60},
    },
    "prune-sign-in-data": {"task": "slopeday.oauth.tasks.prune_sign_in_data", "schedule": 3600},
    "dispatch-notifications": {
        "task": "slopeday.notifications.tasks.dispatch_notifications",
        "schedule": 15,
        "options": {"expires": 60},
    },
    "send-due-reminders": {
        "task": "slopeday.bookings.reminders.tasks.send_due_reminders",
        "schedule": 15,
        "options": {"expires": 60},
    },
    "advance-waitlists": {
        "task": "slopeday.bookings.tasks.advance_waitlists",
        "schedule": 30,
        "options": {"expires": 60},
    },
    "finish-slot-cancellations": {
        "task": "slopeday.bookings.tasks.finish_slot_cancellations",
        "schedule": 60,
        "options": {"expires": 60},
    },
    "prune-idempotency-keys": {
        "task": "slopeday.bookings.tasks.prune_idempotency_keys",
        "schedule": crontab(hour=2, minute=45),
    },
    "delete-unused-attachments": {
        "task": "slopeday.messaging.tasks.delete_unused_attachments",
        "schedule": 3600,
    },
    "send-overdue-notifications": {
        "task": "slopeday.billing.tasks.send_overdue_notifications",
        "schedule": crontab(minute=0),
        "options": {"expires": 3600},
    },
    "upload-outdated-passes": {
        "task": "slopeday.rentals.tasks.upload_outdated_passes",
        "schedule": 60,
        "options": {"expires": 60},
    },
    "poll-unsaved-passes": {
        "task": "slopeday.rentals.tasks.poll_unsaved_passes",
        "schedule": 60,
        "options": {"expires": 60},
    },
    "prune-form-submissions": {
        "task": "slopeday.office.tasks.prune_form_submissions",
        "schedule": crontab(hour=3, minute=0),
    },
    "prune-notifications": {
        "task": "slopeday.notifications.tasks.prune_notifications",
        "schedule": crontab(hour=2, minute=30),
    },
}
