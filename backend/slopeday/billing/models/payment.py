from django.db import models
from django.db.models import Q

from slopeday.billing.models.invoice import Invoice


class PaymentMethod(models.TextChoices):
    BANK_TRANSFER = "bank_transfer", "Bank transfer"
    CARD = "card", "Card"
    CASH = "cash", "Cash"
    VOUCHER = "voucher", "Voucher"
    OTHER = "other", "Other"


class Payment(models.Model):
    """Money that the center received or, with `is_refund`, paid back."""

    invoice = models.ForeignKey(Invoice, models.PROTECT, related_name="payments")
    is_refund = models.BooleanField(default=False)
    paid_on = models.DateField()
    amount_cents = models.BigIntegerField()
    method = models.CharField(max_length=20, choices=PaymentMethod)

    class Meta:
        ordering = ["paid_on", "pk"]
        constraints = [
            models.CheckConstraint(condition=Q(amount_cents__gt=0), name="payment_amount_positive")
        ]

    def __str__(self) -> str:
        return f"{'Refund' if self.is_refund else 'Payment'} of {self.paid_on}"
