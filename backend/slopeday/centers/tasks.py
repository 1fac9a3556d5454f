import logging
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from slopeday.centers.emails import EmailButton, send_center_email
from slopeday.centers.models import QueuedEmail
from slopeday.common.task_locks import drain_exclusively

logger = logging.getLogger(__name__)

MIN_PERMANENT_SMTP_CODE = 500
RETRY_DELAY = timedelta(minutes=1)
RETRY_PERIOD = timedelta(days=3)


@shared_task
def send_queued_emails() -> None:
    drain_exclusively(queue_name="email", process_next=_send_next_email)


@transaction.atomic
def _send_next_email() -> bool:
    """Return False if no e-mail is due or the mail server has failed."""
    now = timezone.now()
    # The newest e-mail selects the recipient, so that a password reset precedes a bulk invitation.
    due_emails = QueuedEmail.objects.filter(due_at__lte=now).order_by("-pk")
    recipient = due_emails.values_list("recipient", flat=True).first()
    # A recipient's e-mails are sent oldest first, so that the last one holds the current state.
    recipient_emails = QueuedEmail.objects.filter(recipient=recipient)
    email = recipient_emails.select_for_update(skip_locked=True).order_by("pk").first()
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
    except (OSError, ValueError) as error:
        # The exception's text can hold the recipient's address.
        logger.warning("Sending queued e-mail %s failed: %s", email.pk, type(error).__name__)
        if _is_retryable(error) and now < email.created_at + RETRY_PERIOD:
            recipient_emails.update(due_at=now + RETRY_DELAY)
            # A refusal of this e-mail must not delay other recipients.
            return isinstance(error, SMTPRecipientsRefused | SMTPDataError)
    email.delete()
    return True


def _is_retryable(error: OSError | ValueError) -> bool:
    if isinstance(error, SMTPRecipientsRefused):
        return any(code < MIN_PERMANENT_SMTP_CODE for code, _ in error.recipients.values())
    if isinstance(error, SMTPDataError):
        return error.smtp_code < MIN_PERMANENT_SMTP_CODE
    return isinstance(error, OSError)
