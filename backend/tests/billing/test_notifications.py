from datetime import datetime

import pytest

from slopeday.billing.tasks import send_overdue_notifications
from slopeday.centers.models import Feature
from slopeday.notifications.models import NotificationKind
from tests.billing.factories import create_invoice, credit_invoice, pay_invoice
from tests.helpers import create_api_client, disable_features, run_concurrently

FIRST_OVERDUE_MORNING = datetime.fromisoformat("2027-02-07T08:00Z")


def list_bodies(account, kind):
    return list(account.notifications.filter(kind=kind).values_list("body", flat=True))


def test_new_invoice_states_its_amount_and_due_date(account):
    create_invoice(account, [6800, 9500])

    assert list_bodies(account, NotificationKind.INVOICE_ISSUED) == [
        "€163.00 for Private lesson (Mia) and 1 more. Please pay by 6 February 2027."
    ]


def test_notification_targets_the_invoice(account):
    invoice = create_invoice(account)

    assert account.notifications.get().target_id == invoice.pk


@pytest.mark.parametrize(
    ("amount_cents", "expected_body"),
    [
        (5000, "Thank you for €50.00 on invoice 2027-0001. €18.00 is left to pay."),
        (6800, "Thank you for €68.00 on invoice 2027-0001. It is paid in full."),
        (7000, "Thank you for €70.00 on invoice 2027-0001. We will refund €2.00."),
    ],
)
def test_payment_states_the_balance(account, amount_cents, expected_body):
    pay_invoice(create_invoice(account), amount_cents)

    assert list_bodies(account, NotificationKind.PAYMENT_RECEIVED) == [expected_body]


def test_overdue_invoice_is_notified_once(account, time_machine):
    pay_invoice(create_invoice(account), 5000)
    time_machine.move_to(FIRST_OVERDUE_MORNING)

    send_overdue_notifications()
    send_overdue_notifications()

    assert list_bodies(account, NotificationKind.INVOICE_OVERDUE) == [
        "It was due on 6 February 2027. €18.00 is left to pay."
    ]


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_notify_once(account, time_machine):
    create_invoice(account)
    time_machine.move_to(FIRST_OVERDUE_MORNING)

    run_concurrently([send_overdue_notifications] * 4)

    assert len(list_bodies(account, NotificationKind.INVOICE_OVERDUE)) == 1


@pytest.mark.parametrize("instant", ["2027-02-06T12:00Z", "2027-02-07T07:59Z"])
def test_nothing_is_sent_before_the_first_overdue_morning(account, time_machine, instant):
    create_invoice(account)
    time_machine.move_to(datetime.fromisoformat(instant))

    send_overdue_notifications()

    assert list_bodies(account, NotificationKind.INVOICE_OVERDUE) == []


def test_settled_invoices_are_not_notified_as_overdue(account, time_machine):
    pay_invoice(create_invoice(account), 6800)
    credit_invoice(create_invoice(account))
    time_machine.move_to(FIRST_OVERDUE_MORNING)

    send_overdue_notifications()

    assert list_bodies(account, NotificationKind.INVOICE_OVERDUE) == []


def test_inbox_shows_nothing_with_invoices_disabled(account, time_machine):
    disable_features(account.center, Feature.INVOICES)
    pay_invoice(create_invoice(account), 5000)
    time_machine.move_to(FIRST_OVERDUE_MORNING)

    send_overdue_notifications()

    assert create_api_client(account).get("/notifications").json()["results"] == []
