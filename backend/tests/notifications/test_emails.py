from datetime import timedelta

import pytest

from slopeday.accounts.models import Account
from slopeday.accounts.services import deactivate_account
from slopeday.notifications.models import NotificationKind as Kind
from slopeday.notifications.services import mark_notifications_read
from tests.notifications.factories import notify_account
from tests.notifications.helpers import run_delivery_tasks

pytestmark = pytest.mark.usefixtures("clock")

MANDATORY_KINDS = [Kind.BOOKING_CHANGED, Kind.BOOKING_CANCELLED]
PREFERENCES_BY_KIND = {
    Kind.REQUEST_ACCEPTED: "notify_bookings",
    Kind.REQUEST_DECLINED: "notify_bookings",
    Kind.WAITLIST_OFFERED: "notify_bookings",
    Kind.INVOICE_ISSUED: "notify_payments",
    Kind.INVOICE_OVERDUE: "notify_payments",
    Kind.PAYMENT_RECEIVED: "notify_payments",
    Kind.MESSAGE_RECEIVED: "notify_messages",
}


def test_email_holds_the_notification_text(account, mailoutbox):
    notify_account(account, title="Lesson cancelled", body="Wind <b>& snow</b>")

    run_delivery_tasks()

    [email] = mailoutbox
    assert (email.to, email.subject) == ([account.email], "Lesson cancelled")
    assert "Wind <b>& snow</b>" in email.body
    assert "Wind &lt;b&gt;&amp; snow&lt;/b&gt;" in email.alternatives[0].content


@pytest.mark.parametrize("kind", [*MANDATORY_KINDS, *PREFERENCES_BY_KIND])
def test_kind_is_emailed_once(account, kind, clock, mailoutbox):
    notify_account(account, kind)
    clock.shift(timedelta(minutes=15))

    run_delivery_tasks()
    run_delivery_tasks()

    assert len(mailoutbox) == 1


@pytest.mark.parametrize("kind", [Kind.REMINDER, Kind.EVALUATION_RECORDED, Kind.BOOKING_CREATED])
def test_kind_is_never_emailed(account, kind, mailoutbox):
    notify_account(account, kind)

    run_delivery_tasks()

    assert mailoutbox == []


@pytest.mark.parametrize(("kind", "preference"), list(PREFERENCES_BY_KIND.items()))
def test_preference_is_rechecked_at_delivery(account, kind, preference, clock, mailoutbox):
    notify_account(account, kind)
    Account.objects.update(**{preference: False})
    clock.shift(timedelta(minutes=15))

    run_delivery_tasks()

    assert mailoutbox == []


@pytest.mark.parametrize("kind", MANDATORY_KINDS)
def test_change_by_the_center_ignores_the_preference(account, kind, mailoutbox):
    Account.objects.update(notify_bookings=False)
    notify_account(account, kind)

    run_delivery_tasks()

    assert len(mailoutbox) == 1


def test_inactive_account_gets_no_email(account, mailoutbox):
    notify_account(account, Kind.BOOKING_CANCELLED)
    deactivate_account(account=account)

    run_delivery_tasks()

    assert mailoutbox == []


def test_message_is_not_emailed_before_15_minutes(account, clock, mailoutbox):
    notify_account(account, Kind.MESSAGE_RECEIVED)
    clock.shift(timedelta(minutes=14, seconds=59))

    run_delivery_tasks()

    assert mailoutbox == []


def test_message_read_within_15_minutes_is_not_emailed(account, clock, mailoutbox):
    notify_account(account, Kind.MESSAGE_RECEIVED)
    mark_notifications_read(account=account, kind=Kind.MESSAGE_RECEIVED)
    clock.shift(timedelta(minutes=15))

    run_delivery_tasks()

    assert mailoutbox == []
