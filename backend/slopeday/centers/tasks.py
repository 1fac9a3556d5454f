import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from slopeday.centers.emails import EmailButton, send_center_email
from slopeday.centers.models import QueuedEmail

logger = logging.getLogger(__name__)

BATCH_SIZE = 20
RETRY_DELAY = timedelta(minutes=1)
RETRY_PERIOD = timedelta(days=3)


@shared_task
def send_queued_emails() -> None:
    """Send one batch and requeue, so that a bulk invitation does not occupy a worker for hours."""
    for _ in range(BATCH_SIZE):
        if not _send_next_email():
            return
    send_queued_emails.delay()


@transaction.atomic
def _send_next_email() -> bool:
    """Return False if no e-mail is due or the mail server has failed."""
    now = timezone.now()
    due_emails = QueuedEmail.objects.select_for_update(skip_locked=True).filter(due_at__lte=now)
    # Newest first, so that a password reset does not wait behind a bulk invitation.
    email = due_emails.order_by("-pk").first()
    if email is None:
        return False
    try:
        send_center_email(
            center=email.center,
            recipient=email.recipient,
            subject=email.subject,
            paragraphs=email.paragraphs,
            button=EmailButton(email.button_label, email.button_url) if email.button_url else None,
        )
    except (SMTPRecipientsRefused, ValueError):
        logger.warning("Queued e-mail %s has an undeliverable recipient.", email.pk)
    except OSError as error:
        logger.warning("Sending queued e-mail %s failed: %s", email.pk, error)
        if now < email.created_at + RETRY_PERIOD:
            email.due_at = now + RETRY_DELAY
            email.save(update_fields=["due_at"])
            return False
    email.delete()
    return True
