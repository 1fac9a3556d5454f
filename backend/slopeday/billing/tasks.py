from celery import shared_task
from django.utils.timezone import localtime

from slopeday.billing.services.notifications import notify_overdue_invoices
from slopeday.centers.models import Center

# An invoice becomes overdue at local midnight, so its notification waits for this local hour.
FIRST_NOTIFICATION_HOUR = 9


@shared_task
def send_overdue_notifications() -> None:
    for center in Center.objects.all():
        if localtime(timezone=center.zone).hour >= FIRST_NOTIFICATION_HOUR:
            notify_overdue_invoices(center=center)
