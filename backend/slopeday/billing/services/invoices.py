from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal

from slopeday.accounts.models import Account
from slopeday.billing.models import CreditNote, Invoice, InvoiceLine
from slopeday.billing.services.notifications import notify_invoice_issued
from slopeday.billing.services.numbering import allocate_number
from slopeday.billing.services.validation import (
    MAX_AMOUNT_CENTS,
    MAX_LINE_COUNT,
    truncate_text,
    validate_range,
)
from slopeday.common.transactions import lock_row, run_in_transaction


@dataclass(frozen=True)
class InvoiceLineInput:
    text: str
    detail: str
    amount_cents: int


@run_in_transaction
def issue_invoice(*, account: Account, lines: Sequence[InvoiceLineInput]) -> Invoice:
    """Issue an invoice dated today. `invoice.lines` has the order of `lines`."""
    validate_range("len(lines)", len(lines), maximum=MAX_LINE_COUNT)
    for line in lines:
        validate_range("amount_cents", line.amount_cents, maximum=MAX_AMOUNT_CENTS)

    center = account.center
    issued_on = center.get_local_date()
    amount_cents = sum(line.amount_cents for line in lines)
    invoice = Invoice.objects.create(
        center=center,
        account=account,
        number=allocate_number(center_id=center.pk, prefix=str(issued_on.year)),
        issued_on=issued_on,
        currency=center.currency,
        amount_cents=amount_cents,
        balance_cents=amount_cents,
        tax_rate=Decimal(center.tax_rate),
        customer_name=account.name,
        customer_email=account.email,
        center_name=center.name,
        center_address=center.address,
        center_email=center.email,
        center_phone=center.phone,
        center_tax_number=center.tax_number,
    )
    InvoiceLine.objects.bulk_create(
        InvoiceLine(
            invoice=invoice,
            text=truncate_text(line.text),
            detail=truncate_text(line.detail),
            amount_cents=line.amount_cents,
        )
        for line in lines
    )
    notify_invoice_issued(invoice=invoice, subject=_summarize_lines(lines))
    return invoice


@run_in_transaction
def issue_credit_note(
    *, invoice: Invoice, lines: Iterable[InvoiceLine], reason: str
) -> CreditNote | None:
    """Credit those of `lines` that are not credited yet. Return None if there are none."""
    center = invoice.center
    invoice = lock_row(Invoice, invoice.pk)
    creditable_lines = invoice.lines.filter(pk__in=[line.pk for line in lines], credit_note=None)
    amount_cents = sum(line.amount_cents for line in creditable_lines)
    if not amount_cents:
        return None

    issued_on = center.get_local_date()
    credit_note = invoice.credit_notes.create(
        number=allocate_number(center_id=center.pk, prefix=f"CN-{issued_on.year}"),
        issued_on=issued_on,
        reason=truncate_text(reason),
        amount_cents=amount_cents,
    )
    creditable_lines.update(credit_note=credit_note)
    invoice.credited_cents += amount_cents
    invoice.balance_cents -= amount_cents
    invoice.save(update_fields=["credited_cents", "balance_cents"])
    return credit_note


def _summarize_lines(lines: Sequence[InvoiceLineInput]) -> str:
    first_line, *other_lines = lines
    summary = f"{first_line.text} ({first_line.detail})" if first_line.detail else first_line.text
    return truncate_text(f"{summary} and {len(other_lines)} more" if other_lines else summary)
