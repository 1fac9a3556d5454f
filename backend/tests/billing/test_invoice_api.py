from datetime import datetime
from unittest.mock import ANY

import pytest

from slopeday.centers.models import Center, Feature
from tests.accounts.factories import AccountFactory
from tests.billing.factories import create_invoice, credit_invoice, pay_invoice
from tests.helpers import count_queries, create_api_client, disable_features


def create_part_paid_invoice(account):
    invoice = create_invoice(account, [6800, 9500])
    pay_invoice(invoice, 5000)
    credit_invoice(invoice, line_count=1)
    return invoice


def fetch_invoice(invoice):
    return create_api_client(invoice.account).get(f"/invoices/{invoice.pk}").json()


def test_detail_has_lines_payments_and_credit_notes(account):
    invoice = create_part_paid_invoice(account)
    credit_note_id = str(invoice.credit_notes.get().pk)
    line = {"id": ANY, "text": "Private lesson", "detail": "Mia"}

    assert fetch_invoice(invoice) == {
        "id": str(invoice.pk),
        "accountId": str(account.pk),
        "number": "2027-0001",
        "issuedOn": "2027-01-08",
        "dueOn": "2027-02-06",
        "status": "Open",
        "currency": "EUR",
        "currencyExponent": 2,
        "amountCents": 16300,
        "creditedCents": 6800,
        "paidCents": 5000,
        "dueCents": 4500,
        "refundDueCents": 0,
        "pdfUrl": f"/invoices/{invoice.pk}/pdf",
        "lines": [
            {**line, "amountCents": 6800, "creditNoteId": credit_note_id},
            {**line, "amountCents": 9500, "creditNoteId": None},
        ],
        "creditNotes": [
            {
                "id": credit_note_id,
                "number": "CN-2027-0001",
                "issuedOn": "2027-01-08",
                "reason": "Lesson cancelled",
                "amountCents": 6800,
            }
        ],
        "payments": [
            {
                "id": ANY,
                "invoiceId": str(invoice.pk),
                "isRefund": False,
                "paidOn": "2027-01-08",
                "amountCents": 5000,
                "method": "Bank transfer",
            }
        ],
        "paymentDetails": {
            "recipient": "Alpenhorn Ski School",
            "iban": "",
            "reference": "2027-0001",
            "instructions": "",
        },
    }


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-02-08T23:59-07:00", "Open"), ("2027-02-09T00:00-07:00", "Overdue")],
)
def test_invoice_becomes_overdue_at_the_centers_midnight(time_machine, now, expected_status):
    time_machine.move_to(datetime.fromisoformat("2027-01-10T12:00-07:00"))
    invoice = create_invoice(AccountFactory(center__timezone="America/Denver"))
    time_machine.move_to(datetime.fromisoformat(now))

    response = create_api_client(invoice.account).get(f"/invoices/{invoice.pk}")

    assert response.json()["status"] == expected_status


def test_list_row_equals_the_detail(api_client, account):
    invoice = create_part_paid_invoice(account)

    assert api_client.get("/invoices").json() == {"results": [fetch_invoice(invoice)], "next": None}


def test_payment_details_have_the_centers_current_iban(account):
    invoice = create_invoice(account)

    Center.objects.update(iban="at611904300234573201")

    assert fetch_invoice(invoice)["paymentDetails"]["iban"] == "AT61 1904 3002 3457 3201"


def test_paid_invoice_has_no_payment_details(account):
    invoice = create_invoice(account)

    pay_invoice(invoice, 6800)

    assert fetch_invoice(invoice)["paymentDetails"] is None


def test_invoice_keeps_its_currency_when_the_centers_changes():
    invoice = create_invoice(AccountFactory(center__currency="JPY"))

    Center.objects.update(currency="EUR")

    body = fetch_invoice(invoice)
    assert (body["currency"], body["currencyExponent"]) == ("JPY", 0)


def test_list_is_paged_newest_first(api_client, account):
    create_invoice(account)
    create_invoice(account)

    first_page = api_client.get("/invoices", {"limit": 1}).json()
    second_page = api_client.get("/invoices", {"cursor": first_page["next"]}).json()

    rows = first_page["results"] + second_page["results"]
    assert [row["number"] for row in rows] == ["2027-0002", "2027-0001"]


def test_list_omits_another_accounts_invoices(api_client, center):
    create_invoice(AccountFactory(center=center))

    assert api_client.get("/invoices").json()["results"] == []


@pytest.mark.parametrize("path", ["/invoices/{}", "/invoices/{}/pdf"])
def test_another_accounts_invoice_is_not_found(api_client, center, path):
    invoice = create_invoice(AccountFactory(center=center))

    assert api_client.get(path.format(invoice.pk)).status_code == 404


def test_pdf_requires_a_token(client, account):
    assert client.get(f"/invoices/{create_invoice(account).pk}/pdf").status_code == 401


@pytest.mark.parametrize("path", ["/invoices", "/invoices/1", "/invoices/1/pdf"])
def test_disabled_feature_is_refused(api_client, center, path):
    disable_features(center, Feature.INVOICES)

    assert api_client.get(path).json()["code"] == "feature_disabled"


def test_list_query_count_is_constant(api_client, account):
    create_part_paid_invoice(account)
    expected_count = count_queries(lambda: api_client.get("/invoices"))

    create_part_paid_invoice(account)

    assert count_queries(lambda: api_client.get("/invoices")) == expected_count
