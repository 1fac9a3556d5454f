from celery import shared_task
from django.utils import timezone

from slopeday.messaging.attachments.services import delete_attachments
from slopeday.messaging.models import Attachment


@shared_task
def delete_unused_attachments() -> None:
    delete_attachments(attachments=Attachment.objects.filter(expires_at__lte=timezone.now()))
