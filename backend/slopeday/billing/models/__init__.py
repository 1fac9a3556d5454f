from slopeday.billing.models.invoice import CreditNote, Invoice, InvoiceLine, InvoiceStatus
from slopeday.billing.models.invoice_counter import InvoiceCounter
from slopeday.billing.models.payment import Payment, PaymentMethod
from slopeday.billing.models.punch_card import (
    CHARGE_ORDER,
    CreditTransaction,
    CreditTransactionKind,
    PunchCard,
    PunchCardState,
)

__all__ = [
    "CHARGE_ORDER",
    "CreditNote",
    "CreditTransaction",
    "CreditTransactionKind",
    "Invoice",
    "InvoiceCounter",
    "InvoiceLine",
    "InvoiceStatus",
    "Payment",
    "PaymentMethod",
    "PunchCard",
    "PunchCardState",
]
