"""Everything that an invoice PDF shows, as formatted text."""

from dataclasses import dataclass
from decimal import Decimal

from slopeday.billing.models import CreditNote, Invoice, InvoiceStatus, Payment
from slopeday.billing.selectors import PaymentDetails, get_payment_details
from slopeday.common.dates import format_date
from slopeday.common.money import convert_to_major_units, format_money

MAX_EPC_EUROS = Decimal("999999999.99")


@dataclass(frozen=True)
class AmountRow:
    title: str
    detail: str
    amount: str


@dataclass(frozen=True)
class InvoiceContent:
    number: str
    brand_color: str
    logo_name: str
    center_name: str
    center_details: list[str]
    customer_name: str
    customer_email: str
    facts: dict[str, str]
    lines: list[AmountRow]
    tax_summary: dict[str, str]
    total: str
    credit_notes: list[AmountRow]
    payments: list[AmountRow]
    balance: AmountRow
    payment_details: PaymentDetails | None
    # The amount of the EPC payment code, if the invoice can have one.
    epc_euros: Decimal | None


def build_invoice_content(invoice: Invoice) -> InvoiceContent:
    center = invoice.center
    status = invoice.get_status(center.get_local_date())
    tax_cents = invoice.calculate_included_tax(invoice.amount_cents)
    return InvoiceContent(
        number=invoice.number,
        brand_color=center.brand_color,
        logo_name=center.logo.name or "",
        center_name=invoice.center_name,
        center_details=_list_center_details(invoice),
        customer_name=invoice.customer_name,
        customer_email=invoice.customer_email,
        facts={
            "Issued": format_date(invoice.issued_on),
            "Due": format_date(invoice.due_on),
            "Status": status.label,
        },
        lines=[
            AmountRow(line.text, line.detail, format_money(line.amount_cents, invoice.currency))
            for line in invoice.lines.all()
        ],
        tax_summary={
            "Net": format_money(invoice.amount_cents - tax_cents, invoice.currency),
            f"Tax ({invoice.tax_rate.normalize():f}%)": format_money(tax_cents, invoice.currency),
        },
        total=format_money(invoice.amount_cents, invoice.currency),
        credit_notes=[_describe_credit_note(note) for note in invoice.credit_notes.all()],
        payments=[_describe_payment(payment) for payment in invoice.payments.all()],
        balance=_describe_balance(invoice, status),
        payment_details=get_payment_details(invoice=invoice, center=center),
        epc_euros=_get_epc_euros(invoice),
    )


def _list_center_details(invoice: Invoice) -> list[str]:
    tax_number = invoice.center_tax_number and f"Tax number {invoice.center_tax_number}"
    address_lines = invoice.center_address.splitlines()
    details = [*address_lines, invoice.center_email, invoice.center_phone, tax_number]
    return [detail for detail in details if detail.strip()]


def _describe_credit_note(credit_note: CreditNote) -> AmountRow:
    invoice = credit_note.invoice
    tax = format_money(credit_note.calculate_tax(), invoice.currency)
    summary = _join_details(
        format_date(credit_note.issued_on), credit_note.reason, f"Includes {tax} tax"
    )
    credited_lines = [
        _join_details(line.text, line.detail)
        for line in invoice.lines.all()
        if line.credit_note_id == credit_note.pk
    ]
    return AmountRow(
        title=f"Credit note {credit_note.number}",
        detail="\n".join([summary, *credited_lines]),
        amount=format_money(-credit_note.amount_cents, invoice.currency),
    )


def _describe_payment(payment: Payment) -> AmountRow:
    title, sign = ("Refund", 1) if payment.is_refund else ("Payment received", -1)
    return AmountRow(
        title=title,
        detail=_join_details(format_date(payment.paid_on), payment.get_method_display()),
        amount=format_money(sign * payment.amount_cents, payment.invoice.currency),
    )


def _describe_balance(invoice: Invoice, status: InvoiceStatus) -> AmountRow:
    amount = format_money(abs(invoice.balance_cents), invoice.currency)
    if invoice.refund_due_cents:
        return AmountRow("Refund due", "We will pay this back to you.", amount)
    details = {
        InvoiceStatus.OPEN: f"Please pay by {format_date(invoice.due_on)}.",
        InvoiceStatus.OVERDUE: f"This was due on {format_date(invoice.due_on)}.",
        InvoiceStatus.PAID: "Paid in full. Thank you.",
        InvoiceStatus.CANCELLED: "This invoice is cancelled.",
    }
    return AmountRow("Left to pay", details[status], amount)


def _get_epc_euros(invoice: Invoice) -> Decimal | None:
    if invoice.currency != "EUR" or not invoice.center.iban:
        return None
    euros = convert_to_major_units(invoice.due_cents, invoice.currency)
    return euros if 0 < euros <= MAX_EPC_EUROS else None


def _join_details(*details: str) -> str:
    return " · ".join(filter(None, details))
