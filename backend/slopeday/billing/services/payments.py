from datetime import date

from slopeday.billing.models import Invoice, Payment, PaymentMethod
from slopeday.billing.services.notifications import notify_payment_received
from slopeday.billing.services.validation import MAX_AMOUNT_CENTS, validate_range
from slopeday.common.errors import ErrorCode, InvalidInputError, ServiceError
from slopeday.common.transactions import lock_row, run_in_transaction


@run_in_transaction
def record_payment(
    *, invoice: Invoice, amount_cents: int, method: PaymentMethod, paid_on: date
) -> Payment:
    """Record received money. An amount above the balance becomes a refund due."""
    invoice = lock_row(Invoice, invoice.pk)
    _validate_payment(invoice, amount_cents, paid_on)
    _add_paid_amount(invoice, amount_cents)
    payment = invoice.payments.create(amount_cents=amount_cents, method=method, paid_on=paid_on)
    notify_payment_received(payment=payment)
    return payment


@run_in_transaction
def record_refund(
    *, invoice: Invoice, amount_cents: int, method: PaymentMethod, paid_on: date
) -> Payment:
    invoice = lock_row(Invoice, invoice.pk)
    _validate_payment(invoice, amount_cents, paid_on)
    if amount_cents > invoice.refund_due_cents:
        raise ServiceError(
            ErrorCode.INVALID_STATE,
            f"amount_cents {amount_cents} exceeds refund_due_cents {invoice.refund_due_cents}.",
        )
    _add_paid_amount(invoice, -amount_cents)
    return invoice.payments.create(
        is_refund=True, amount_cents=amount_cents, method=method, paid_on=paid_on
    )


@run_in_transaction
def delete_payment(*, payment: Payment) -> None:
    """Remove a payment or refund that was recorded by mistake. A repeated call does nothing."""
    invoice = lock_row(Invoice, payment.invoice_id)
    deleted_count, _ = invoice.payments.filter(pk=payment.pk).delete()
    if deleted_count:
        _add_paid_amount(invoice, payment.amount_cents * (1 if payment.is_refund else -1))


def _validate_payment(invoice: Invoice, amount_cents: int, paid_on: date) -> None:
    validate_range("amount_cents", amount_cents, maximum=MAX_AMOUNT_CENTS)
    if paid_on > invoice.center.get_local_date():
        raise InvalidInputError(ErrorCode.INVALID, f"paid_on {paid_on} is in the future.")


def _add_paid_amount(invoice: Invoice, delta_cents: int) -> None:
    if invoice.paid_cents + delta_cents < 0:
        raise ServiceError(
            ErrorCode.INVALID_STATE, f"Refunds of invoice {invoice.number} would exceed payments."
        )
    invoice.paid_cents += delta_cents
    invoice.balance_cents -= delta_cents
    invoice.save(update_fields=["paid_cents", "balance_cents"])
