from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from unittest.mock import patch

from django.utils import timezone

from slopeday.centers.models import QueuedEmail
from slopeday.centers.tasks import send_queued_emails
from tests.centers.factories import CenterFactory
from tests.helpers import run_concurrently


def queue_email(center, subject="Welcome", paragraph="Hello"):
    QueuedEmail.objects.create(
        center=center, recipient="anna@example.com", subject=subject, paragraphs=[paragraph]
    )


def send_with_mail_error(error):
    with patch("django.core.mail.backends.locmem.EmailBackend.send_messages", side_effect=error):
        send_queued_emails()


def test_concurrent_workers_send_an_email_once(transactional_db, center, mailoutbox):
    queue_email(center)

    run_concurrently([send_queued_emails] * 2)

    assert len(mailoutbox) == 1


def test_newest_email_is_sent_first(center, mailoutbox):
    queue_email(center, "Invitation")
    queue_email(center, "Reset")

    send_queued_emails()

    assert [email.subject for email in mailoutbox] == ["Reset", "Invitation"]


def test_email_is_sent_after_the_mail_server_recovers(center, mailoutbox, time_machine):
    queue_email(center)
    send_with_mail_error(ConnectionRefusedError())
    time_machine.move_to(timezone.now() + timedelta(minutes=1))

    send_queued_emails()

    assert len(mailoutbox) == 1


def test_refused_recipient_is_not_retried(center):
    queue_email(center)

    send_with_mail_error(SMTPRecipientsRefused({"anna@example.com": (550, b"No such user")}))

    assert not QueuedEmail.objects.exists()


def test_greylisted_recipient_is_retried(center):
    queue_email(center)

    send_with_mail_error(SMTPRecipientsRefused({"anna@example.com": (450, b"Try again later")}))

    assert QueuedEmail.objects.exists()


def test_deferred_email_does_not_delay_the_next(center):
    queue_email(center, "Accepted")
    queue_email(center, "Deferred")

    send_with_mail_error([SMTPDataError(451, b"Try again later"), 1])

    assert QueuedEmail.objects.get().subject == "Deferred"


def test_markup_in_a_paragraph_stays_text(center, mailoutbox):
    queue_email(center, paragraph="<b>Tom & Jerry</b>")

    send_queued_emails()

    assert "<b>Tom & Jerry</b>" in mailoutbox[0].body
    assert "&lt;b&gt;Tom &amp; Jerry&lt;/b&gt;" in mailoutbox[0].alternatives[0].content


def test_center_name_stays_text_in_the_sender_header(db, mailoutbox, settings):
    settings.DEFAULT_FROM_EMAIL = "no-reply@example.com"
    queue_email(CenterFactory(name="Ski, Board\n<Co>"))

    send_queued_emails()

    assert mailoutbox[0].message()["From"] == '"Ski, Board <Co>" <no-reply@example.com>'
