from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from unittest.mock import patch

from django.utils import timezone

from slopeday.centers.models import QueuedEmail
from slopeday.centers.tasks import send_queued_emails
from tests.centers.factories import CenterFactory
from tests.helpers import run_concurrently


def queue_email(center, subject="Welcome", paragraph="Hello", recipient="anna@example.com"):
    QueuedEmail.objects.create(
        center=center, recipient=recipient, subject=subject, paragraphs=[paragraph]
    )


def send_with_mail_error(error):
    with patch("django.core.mail.backends.locmem.EmailBackend.send_messages", side_effect=error):
        send_queued_emails()


def test_concurrent_workers_send_an_email_once(transactional_db, center, mailoutbox):
    queue_email(center)

    run_concurrently([send_queued_emails] * 2)

    assert len(mailoutbox) == 1


def test_recipient_gets_emails_in_queue_order(center, mailoutbox):
    queue_email(center, "Moved to 11:00")
    queue_email(center, "Moved to 14:00")

    send_queued_emails()

    assert [email.subject for email in mailoutbox] == ["Moved to 11:00", "Moved to 14:00"]


def test_failed_email_precedes_a_later_one_to_its_recipient(center, mailoutbox):
    queue_email(center, "Lesson changed")
    send_with_mail_error(ConnectionRefusedError())
    queue_email(center, "Lesson cancelled")

    send_queued_emails()

    assert [email.subject for email in mailoutbox] == ["Lesson changed", "Lesson cancelled"]


def test_recipient_of_the_newest_email_is_served_first(center, mailoutbox):
    queue_email(center, "Invitation", recipient="ben@example.com")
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


def test_refused_content_does_not_block_a_later_email_to_its_recipient(center):
    queue_email(center, "Refused")
    queue_email(center, "Accepted")

    send_with_mail_error([SMTPDataError(554, b"Message rejected"), 1])

    assert not QueuedEmail.objects.exists()


def test_deferred_email_does_not_delay_another_recipient(center):
    queue_email(center, "Accepted", recipient="ben@example.com")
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


def test_center_name_replaces_a_configured_sender_name(db, mailoutbox, settings):
    settings.DEFAULT_FROM_EMAIL = "Slopeday <no-reply@example.com>"
    queue_email(CenterFactory(name="Alpenhorn"))

    send_queued_emails()

    assert mailoutbox[0].from_email == "Alpenhorn <no-reply@example.com>"
