from slopeday.billing.serializers.invoices import InvoiceSerializer
from slopeday.billing.serializers.punch_cards import (
    CreditTransactionSerializer,
    PunchCardSerializer,
)

__all__ = ["CreditTransactionSerializer", "InvoiceSerializer", "PunchCardSerializer"]
