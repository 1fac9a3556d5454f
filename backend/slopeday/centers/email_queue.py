from collections.abc import Iterable

from slopeday.centers.models import QueuedEmail
from slopeday.centers.tasks import send_queued_emails
from slopeday.common.background import enqueue_after_commit


def queue_emails(emails: Iterable[QueuedEmail]) -> None:
    QueuedEmail.objects.bulk_create(emails, batch_size=1000)
    enqueue_after_commit(send_queued_emails)
