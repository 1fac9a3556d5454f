from datetime import datetime
from decimal import Decimal
from functools import partial

import pytest
from django.db import transaction

from slopeday.billing.models import Invoice, InvoiceStatus
from slopeday.billing.services.invoices import issue_credit_note
from slopeday.common.errors import InvalidInputError
from tests.accounts.factories import AccountFactory
from tests.billing.factories import create_invoice, credit_invoice, pay_invoice
from tests.helpers import run_concurrently


def list_matching_statuses(invoice):
    """Return the status that Python derives, then each status whose SQL filter matches."""
    today = invoice.center.get_local_date()
    matches = [
        status for status in InvoiceStatus if Invoice.objects.filter_by_status(status, today)
    ]
    return [invoice.get_status(today), *matches]


def test_each_center_has_its_own_numbers(account):
    numbers = [create_invoice(owner).number for owner in (account, AccountFactory(), account)]

    assert numbers == ["2027-0001", "2027-0001", "2027-0002"]


def test_numbers_restart_in_the_centers_new_year(account, time_machine):
    create_invoice(account)
    time_machine.move_to(datetime.fromisoformat("2027-12-31T23:00Z"))

    assert create_invoice(account).number == "2028-0001"


def test_rollback_leaves_no_gap(account):
    with transaction.atomic():
        create_invoice(account)
        transaction.set_rollback(True)

    assert create_invoice(account).number == "2027-0001"


@pytest.mark.django_db(transaction=True)
def test_concurrent_invoices_get_consecutive_numbers(account):
    # The outer transaction disables the retry, so a deadlock would fail the test.
    issue_without_retry = transaction.atomic(create_invoice)

    invoices = run_concurrently([partial(issue_without_retry, account)] * 20)

    assert {invoice.number for invoice in invoices} == {
        f"2027-{number:04d}" for number in range(1, 21)
    }


@pytest.mark.parametrize("amounts_cents", [[], [0], [-100], [10**9], [100] * 101])
def test_lines_outside_the_limits_are_refused(account, amounts_cents):
    with pytest.raises(InvalidInputError):
        create_invoice(account, amounts_cents)


@pytest.mark.parametrize(
    ("instant", "expected"), [("2027-02-08T22:59:59Z", "Open"), ("2027-02-08T23:00Z", "Overdue")]
)
def test_invoice_of_10_january_is_overdue_from_9_february(account, time_machine, instant, expected):
    time_machine.move_to(datetime.fromisoformat("2027-01-10T12:00Z"))
    invoice = create_invoice(account)

    time_machine.move_to(datetime.fromisoformat(instant))

    assert list_matching_statuses(invoice) == [expected, expected]


@pytest.mark.parametrize(
    ("paid_cents", "credited_line_count", "expected"),
    [
        (9999, 0, "Open"),
        (10000, 0, "Paid"),
        (12000, 0, "Paid"),
        (3999, 1, "Open"),
        (4000, 1, "Paid"),
        (4000, 2, "Cancelled"),
    ],
)
def test_status_follows_payments_and_credit_notes(
    account, paid_cents, credited_line_count, expected
):
    invoice = create_invoice(account, [6000, 4000])

    pay_invoice(invoice, paid_cents)
    credit_invoice(invoice, credited_line_count)

    assert list_matching_statuses(invoice) == [expected, expected]


def test_cancelled_invoice_never_becomes_overdue(account, time_machine):
    invoice = create_invoice(account)
    credit_invoice(invoice)

    time_machine.move_to(datetime.fromisoformat("2028-01-01T12:00Z"))

    assert list_matching_statuses(invoice) == ["Cancelled", "Cancelled"]


def test_credit_notes_have_their_own_numbers(account):
    credit_note = credit_invoice(create_invoice(account))

    assert (credit_note.number, create_invoice(account).number) == ("CN-2027-0001", "2027-0002")


def test_credit_note_skips_credited_lines(account):
    invoice = create_invoice(account, [6000, 4000])
    credit_invoice(invoice, line_count=1)

    assert credit_invoice(invoice).amount_cents == 4000


def test_credit_note_ignores_another_invoices_lines(account):
    other_lines = create_invoice(account).lines.all()

    assert issue_credit_note(invoice=create_invoice(account), lines=other_lines, reason="") is None


@pytest.mark.django_db(transaction=True)
def test_concurrent_credit_notes_credit_a_line_once(account):
    invoice = create_invoice(account, [6800])
    credit_line = partial(
        issue_credit_note, invoice=invoice, lines=[invoice.lines.get()], reason=""
    )

    run_concurrently([credit_line] * 5)

    assert invoice.credit_notes.get().amount_cents == 6800


@pytest.mark.parametrize(
    ("tax_rate", "gross_cents", "expected_cents"),
    [("20", 16300, 2717), ("8.1", 10810, 810), ("20", 3, 1), ("0", 6800, 0)],
)
def test_tax_is_included_in_the_price(tax_rate, gross_cents, expected_cents):
    assert Invoice(tax_rate=Decimal(tax_rate)).calculate_included_tax(gross_cents) == expected_cents
