from celery import shared_task

from slopeday.billing.services.notifications import notify_overdue_invoices
from slopeday.centers.models import Center


@shared_task
def send_overdue_notifications() -> None:
    for center in Center.objects.all():
        notify_overdue_invoices(center=center)
