from slopeday.bookings.reminders.tasks import send_due_reminders
from slopeday.centers.tasks import send_queued_emails
from slopeday.notifications.models import NotificationKind
from slopeday.notifications.tasks import dispatch_notifications, send_relay_requests


def run_delivery_tasks():
    send_due_reminders()
    dispatch_notifications()
    send_queued_emails()
    send_relay_requests()


def list_reminder_titles(account):
    reminders = account.notifications.filter(kind=NotificationKind.REMINDER)
    return list(reminders.order_by("pk").values_list("title", flat=True))


def list_relayed_tokens(relay):
    return [request.json["pushToken"] for request, _ in relay.log]
