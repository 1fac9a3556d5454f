from datetime import timedelta

import pytest
from django.utils import timezone

from slopeday.messaging.services import mark_read_by_account
from tests.messaging.factories import build_video_file, create_staff_message
from tests.notifications.helpers import run_delivery_tasks


@pytest.fixture
def advance_minutes(time_machine):
    """Stop the clock, and return a function that advances it and runs the delivery tasks."""
    time_machine.move_to(timezone.now(), tick=False)

    def advance_clock(minute_count):
        time_machine.shift(timedelta(minutes=minute_count))
        run_delivery_tasks()

    return advance_clock


def test_consecutive_replies_share_one_notification(account):
    create_staff_message(account, "Found it!")
    create_staff_message(account, "It is at\nthe front desk.")

    notification = account.notifications.get()

    assert notification.title == "Message from Marta (2 unread)"
    assert notification.body == "It is at the front desk."


def test_the_notification_of_a_reply_with_no_text_names_its_attachment(account):
    create_staff_message(account, "", build_video_file())

    assert account.notifications.get().body == "Video"


def test_reading_the_thread_marks_its_notification_read(account):
    create_staff_message(account)

    mark_read_by_account(account=account, up_to_sequence=1)

    assert account.notifications.get().read_at is not None


def test_the_notification_stays_unread_while_a_later_reply_is_unread(account):
    create_staff_message(account)
    create_staff_message(account)

    mark_read_by_account(account=account, up_to_sequence=1)

    assert account.notifications.get().read_at is None


def test_a_later_reply_does_not_postpone_the_email(account, advance_minutes, mailoutbox):
    create_staff_message(account)
    advance_minutes(14)
    create_staff_message(account)

    advance_minutes(1)

    assert [email.subject for email in mailoutbox] == ["Message from Marta (2 unread)"]


@pytest.mark.parametrize(("minute_count", "expected_email_count"), [(14, 1), (15, 2)])
def test_a_reply_after_the_email_has_its_own_delay(
    account, advance_minutes, mailoutbox, minute_count, expected_email_count
):
    create_staff_message(account)
    advance_minutes(15)
    create_staff_message(account)

    advance_minutes(minute_count)

    assert len(mailoutbox) == expected_email_count


def test_reading_the_thread_restarts_the_email_delay(account, advance_minutes, mailoutbox):
    create_staff_message(account)
    advance_minutes(14)
    mark_read_by_account(account=account, up_to_sequence=1)
    create_staff_message(account)

    advance_minutes(14)

    assert mailoutbox == []


def test_a_partly_read_thread_is_emailed_once(account, advance_minutes, mailoutbox):
    create_staff_message(account)
    create_staff_message(account)
    mark_read_by_account(account=account, up_to_sequence=1)
    create_staff_message(account)

    advance_minutes(15)

    assert len(mailoutbox) == 1
