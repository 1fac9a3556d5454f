from slopeday.billing.models.invoice import Invoice, InvoiceLine, InvoiceStatus
from slopeday.billing.models.punch_card import (
    CreditTransaction,
    CreditTransactionKind,
    PunchCard,
    PunchCardState,
)

__all__ = [
    "CreditTransaction",
    "CreditTransactionKind",
    "Invoice",
    "InvoiceLine",
    "InvoiceStatus",
    "PunchCard",
    "PunchCardState",
]
