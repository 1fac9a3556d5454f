from slopeday.billing.models import Invoice, InvoiceStatus, Payment
from slopeday.centers.models import Center
from slopeday.common.dates import format_date
from slopeday.common.money import format_money
from slopeday.common.transactions import lock_row, run_in_transaction
from slopeday.notifications.models import NotificationKind
from slopeday.notifications.services import create_notification


def notify_invoice_issued(*, invoice: Invoice, subject: str) -> None:
    amount = format_money(invoice.amount_cents, invoice.currency)
    _notify_account(
        invoice,
        NotificationKind.INVOICE_ISSUED,
        title=f"New invoice {invoice.number}",
        body=f"{amount} for {subject}. Please pay by {format_date(invoice.due_on)}.",
    )


def notify_payment_received(*, payment: Payment) -> None:
    invoice = payment.invoice
    amount = format_money(payment.amount_cents, invoice.currency)
    _notify_account(
        invoice,
        NotificationKind.PAYMENT_RECEIVED,
        title="Payment received",
        body=f"Thank you for {amount} on invoice {invoice.number}. {_describe_balance(invoice)}",
    )


def notify_overdue_invoices(*, center: Center) -> None:
    """Notify each overdue invoice's account, once per invoice."""
    invoices = Invoice.objects.filter_by_status(InvoiceStatus.OVERDUE, center.get_local_date())
    invoices = invoices.filter(center=center, is_overdue_notified=False)
    for invoice_id in invoices.values_list("pk", flat=True):
        _notify_overdue_invoice(invoice_id)


@run_in_transaction
def _notify_overdue_invoice(invoice_id: int) -> None:
    invoice = lock_row(Invoice, invoice_id)
    if invoice.is_overdue_notified or not invoice.due_cents:
        return
    invoice.is_overdue_notified = True
    invoice.save(update_fields=["is_overdue_notified"])
    _notify_account(
        invoice,
        NotificationKind.INVOICE_OVERDUE,
        title=f"Invoice {invoice.number} is overdue",
        body=f"It was due on {format_date(invoice.due_on)}. {_describe_balance(invoice)}",
    )


def _describe_balance(invoice: Invoice) -> str:
    amount = format_money(abs(invoice.balance_cents), invoice.currency)
    if invoice.due_cents:
        return f"{amount} is left to pay."
    if invoice.refund_due_cents:
        return f"We will refund {amount}."
    return "It is paid in full."


def _notify_account(invoice: Invoice, kind: NotificationKind, *, title: str, body: str) -> None:
    create_notification(
        account=invoice.account, kind=kind, title=title, body=body, target_id=invoice.pk
    )
