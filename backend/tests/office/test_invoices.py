import csv
from datetime import timedelta
from decimal import Decimal

import pytest
import time_machine
from django.utils import timezone

from slopeday.billing.models import Invoice
from tests.accounts.factories import AccountFactory
from tests.billing.factories import create_invoice, credit_invoice, pay_invoice
from tests.office.helpers import build_formset_data, get_form_errors, get_listed_rows


@pytest.fixture
def invoice(account):
    return create_invoice(account, [6800, 9500])


def post_transfer(client, invoice, page, amount):
    paid_on = invoice.center.get_local_date()
    data = {"amount_cents": amount, "method": "cash", "paid_on": paid_on}
    return client.post(f"/office/invoices/{invoice.pk}/{page}/", data)


def export_rows(client, center):
    day = center.get_local_date()
    response = client.post("/office/invoices/export/", {"first_date": day, "last_date": day})
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


def test_invoice_is_issued_with_its_filled_lines(office_client, account):
    lines = [{"text": "Lesson", "amount_cents": "68"}, {}, {"text": "Wax", "amount_cents": "9.5"}]

    office_client.post("/office/invoices/add/", {"account": account.pk} | build_formset_data(lines))

    assert account.invoices.get().amount_cents == 7750


def test_invoice_needs_a_line(office_client, account):
    data = {"account": account.pk} | build_formset_data([{}])

    assert "Nothing was saved" in office_client.post("/office/invoices/add/", data).text


def test_issued_invoice_cannot_be_edited(office_client, invoice):
    assert office_client.post(f"/office/invoices/{invoice.pk}/").status_code == 405


def test_part_payment_is_recorded(office_client, invoice):
    post_transfer(office_client, invoice, "payment", "100")

    assert Invoice.objects.get().due_cents == 6300


def test_credit_note_credits_the_chosen_line(office_client, invoice):
    data = {"lines": [invoice.lines.last().pk], "reason": "Storm"}

    office_client.post(f"/office/invoices/{invoice.pk}/credit/", data)

    assert Invoice.objects.get().credited_cents == 9500


def test_line_is_credited_only_once(office_client, invoice):
    credit_invoice(invoice, line_count=1)
    data = {"lines": [invoice.lines.first().pk], "reason": "Storm"}

    response = office_client.post(f"/office/invoices/{invoice.pk}/credit/", data)

    assert list(get_form_errors(response)) == ["lines"]


def test_refund_settles_a_credited_invoice(office_client, invoice):
    pay_invoice(invoice, 6800)
    credit_invoice(invoice)

    post_transfer(office_client, invoice, "refund", "68")

    assert Invoice.objects.get().balance_cents == 0


def test_refund_cannot_exceed_what_is_due(office_client, invoice):
    pay_invoice(invoice, 6800)

    assert "more than the refund due" in post_transfer(office_client, invoice, "refund", "1").text


def test_mistaken_payment_is_removed(office_client, invoice):
    payment = pay_invoice(invoice, 6800)

    office_client.post(f"/office/invoices/{invoice.pk}/remove-payment/", {"payment": payment.pk})

    assert Invoice.objects.get().paid_cents == 0


@pytest.mark.parametrize("status", ["open", "overdue", "refund-due"])
def test_invoices_are_filtered_by_status(office_client, account, status):
    invoices = {"open": create_invoice(account), "refund-due": create_invoice(account)}
    pay_invoice(invoices["refund-due"], 9999)
    with time_machine.travel(timezone.now() - timedelta(days=31)):
        invoices["overdue"] = create_invoice(account)
        create_invoice(AccountFactory())

    response = office_client.get("/office/invoices/", {"status": status})

    assert get_listed_rows(response) == [invoices[status]]


@pytest.mark.parametrize(("currency", "expected"), [("JPY", "¥8,500"), ("EUR", "€85.00")])
def test_amount_follows_the_currency_exponent(office_client, account, currency, expected):
    account.center.currency = currency
    create_invoice(account, [8500])

    assert expected in office_client.get("/office/invoices/").text


def test_export_holds_the_period_of_the_own_center(office_client, center, account, invoice):
    create_invoice(AccountFactory())
    with time_machine.travel(timezone.now() - timedelta(days=2)):
        create_invoice(account)

    assert [row["Total"] for row in export_rows(office_client, center)] == ["163.00"]


def test_export_escapes_formulas_but_not_negative_amounts(office_client, center):
    pay_invoice(create_invoice(AccountFactory(center=center, name="=1+1"), [6800]), 7000)

    [row] = export_rows(office_client, center)

    assert (row["Customer"], row["Balance"]) == ("'=1+1", "-2.00")


def test_list_marks_an_amount_to_pay_back(office_client, invoice):
    pay_invoice(invoice, 20000)

    assert "to pay back" in office_client.get("/office/invoices/").text


def test_page_shows_the_included_tax(office_client, account, center):
    center.tax_rate = Decimal(20)
    center.save()
    invoice = create_invoice(account, [12000])

    assert "Includes €20.00 tax" in office_client.get(f"/office/invoices/{invoice.pk}/").text
