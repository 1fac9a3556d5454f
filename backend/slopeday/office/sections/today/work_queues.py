from dataclasses import dataclass

from slopeday.billing.models import Invoice, InvoiceStatus
from slopeday.bookings.models import LessonRequest
from slopeday.centers.models import Center
from slopeday.deletion.models import DeletionRequest
from slopeday.messaging.models import Thread
from slopeday.office.base.links import get_list_url
from slopeday.office.sections.deletion_requests.admin import list_open_deletion_requests
from slopeday.office.sections.inbox.admin import list_unread_threads
from slopeday.office.sections.lesson_requests.selectors import list_pending_requests


@dataclass(frozen=True)
class WorkQueue:
    """The rows of one kind that wait for staff. `icon` is the name of a Material Symbol."""

    label: str
    icon: str
    url: str
    row_count: int


def list_work_queues(center: Center) -> list[WorkQueue]:
    invoices = Invoice.objects.filter(center=center)
    return [
        WorkQueue(
            "Pending requests",
            "pending_actions",
            get_list_url(LessonRequest),
            list_pending_requests(center).count(),
        ),
        WorkQueue(
            "Unread messages",
            "chat_bubble",
            get_list_url(Thread),
            list_unread_threads(center).count(),
        ),
        WorkQueue(
            "Overdue invoices",
            "receipt_long",
            get_list_url(Invoice, status="overdue"),
            invoices.filter_by_status(InvoiceStatus.OVERDUE, center.get_local_date()).count(),
        ),
        WorkQueue(
            "Refunds due",
            "currency_exchange",
            get_list_url(Invoice, status="refund-due"),
            invoices.filter_refund_due().count(),
        ),
        WorkQueue(
            "Deletion requests",
            "person_remove",
            get_list_url(DeletionRequest),
            list_open_deletion_requests(center).count(),
        ),
    ]
