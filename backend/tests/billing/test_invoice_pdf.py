import re
from decimal import Decimal
from unittest.mock import patch

import factory
import pytest
from pypdfium2 import PdfDocument, PdfImage

from slopeday.accounts.models import Account
from slopeday.billing.pdf import payment_section, rendering
from slopeday.billing.services.invoices import InvoiceLineInput, issue_invoice
from slopeday.centers.models import Center
from tests.accounts.factories import AccountFactory
from tests.billing.factories import create_invoice, credit_invoice, pay_invoice
from tests.helpers import create_api_client

IBAN = "AT61 1904 3002 3457 3201"


def fetch_pdf(invoice):
    return create_api_client(invoice.account).get(f"/invoices/{invoice.pk}/pdf")


def extract_pages(invoice):
    with PdfDocument(fetch_pdf(invoice).content) as document:
        return [" ".join(page.get_textpage().get_text_bounded().split()) for page in document]


def extract_text(invoice):
    return " ".join(extract_pages(invoice))


def count_images(invoice):
    with PdfDocument(fetch_pdf(invoice).content) as document:
        return sum(isinstance(item, PdfImage) for item in document[0].get_objects())


def issue_line(account, text):
    return issue_invoice(account=account, lines=[InvoiceLineInput(text, "", 6800)])


def test_response_is_a_named_pdf(account):
    response = fetch_pdf(create_invoice(account))

    assert response["Content-Type"] == "application/pdf"
    assert response["Content-Disposition"] == 'inline; filename="invoice-2027-0001.pdf"'


def test_parties_are_shown_as_they_were_at_issue():
    invoice = create_invoice(AccountFactory(center__address="Gletscherweg 12"))

    Account.objects.update(name="Renamed")
    Center.objects.update(name="Renamed", address="Moved")

    text = extract_text(invoice)
    assert "Anna Berger" in text
    assert "Alpenhorn Ski School Gletscherweg 12" in text


def test_totals_state_the_tax_rate_and_amount():
    invoice = create_invoice(AccountFactory(center__tax_rate=20), [6800, 9500])

    assert "Net €135.83 Tax (20%) €27.17 Total €163.00" in extract_text(invoice)


@pytest.mark.parametrize(("currency", "expected"), [("JPY", "¥8,500"), ("EUR", "€85.00")])
def test_amount_uses_the_currencys_exponent(currency, expected):
    invoice = create_invoice(AccountFactory(center__currency=currency), [8500])

    assert f"Total {expected} " in extract_text(invoice)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Łucja, Дарина, さくら, Ελένη, 김민준", "Łucja, Дарина, さくら, Ελένη, 김민준"),
        ("{nb} **bold** <b>(x)</b> \\", "{nb} **bold** <b>(x)</b> \\"),
        ("Kids ⛷️🎿\tclub\x07", "Kids club"),
        ("Name ก", "Name \N{REPLACEMENT CHARACTER}"),
    ],
)
def test_line_text_can_be_extracted(account, text, expected):
    assert expected in extract_text(issue_line(account, text))


def test_long_invoice_has_every_line(account):
    assert extract_text(create_invoice(account, [6800] * 40)).count("Private lesson") == 40


def test_following_page_has_the_table_header_and_its_number(account):
    _, second_page = extract_pages(create_invoice(account, [6800] * 20))

    assert second_page.startswith("DESCRIPTION AMOUNT")
    assert second_page.endswith("Invoice 2027-0001 · Page 2 of 2")


def test_longest_details_are_rendered():
    account = AccountFactory(
        name="W" * 150,
        center__name="🎿" * 70 + "W" * 30,
        center__address="a\n" * 150,
        center__payment_instructions="b\n" * 498 + "End",
        center__iban=IBAN,
    )
    invoice = create_invoice(account, [999_999_999] * 100)
    credit_invoice(invoice, line_count=99)

    assert "End" in extract_pages(invoice)[-1]


def test_credit_note_shows_the_refund_due(account):
    invoice = create_invoice(account)
    pay_invoice(invoice, 5000)

    credit_invoice(invoice)

    text = extract_text(invoice)
    assert "Credit note CN-2027-0001" in text
    assert "Refund due We will pay this back to you. €50.00" in text


def test_tax_of_the_credit_notes_adds_up_to_the_tax_of_the_invoice():
    invoice = create_invoice(AccountFactory(center__tax_rate=20), [6800, 6800])
    credit_invoice(invoice, line_count=1)

    credit_invoice(invoice)

    text = extract_text(invoice)
    assert "Tax (20%) €22.67" in text
    assert re.findall(r"Includes (\S+) tax", text) == ["€11.33", "€11.34"]


def test_unchanged_invoice_is_rendered_once(account):
    invoice = create_invoice(account)

    with patch.object(rendering, "Document", wraps=rendering.Document) as document_class:
        fetch_pdf(invoice)
        fetch_pdf(invoice)

    assert document_class.call_count == 1


def test_payment_replaces_the_cached_pdf(account):
    invoice = create_invoice(account)
    fetch_pdf(invoice)

    pay_invoice(invoice, 5000)

    assert "Please pay by 6 February 2027. €18.00" in extract_text(invoice)


def test_logo_is_embedded():
    account = AccountFactory(center__logo=factory.django.ImageField(width=300, height=100))

    assert count_images(create_invoice(account)) == 1


@pytest.mark.parametrize(
    ("currency", "iban", "paid_cents", "expected_count"),
    [("EUR", IBAN, 100, 1), ("EUR", IBAN, 6800, 0), ("EUR", "", 100, 0), ("CHF", IBAN, 100, 0)],
)
def test_payment_code_needs_an_iban_and_euros_due(currency, iban, paid_cents, expected_count):
    invoice = create_invoice(AccountFactory(center__currency=currency, center__iban=iban))

    pay_invoice(invoice, paid_cents)

    assert count_images(invoice) == expected_count


def test_payment_code_encodes_the_balance_in_euros():
    invoice = create_invoice(AccountFactory(center__name="Alpenhorn\nSchool", center__iban=IBAN))
    pay_invoice(invoice, 450)

    with patch.object(payment_section, "make_epc_qr", wraps=payment_section.make_epc_qr) as encoder:
        fetch_pdf(invoice)

    encoder.assert_called_once_with(
        name="Alpenhorn School",
        iban="AT611904300234573201",
        amount=Decimal("63.50"),
        text="2027-0001",
        encoding="utf-8",
    )
