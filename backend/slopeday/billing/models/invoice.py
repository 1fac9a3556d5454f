from datetime import date, timedelta
from decimal import ROUND_HALF_UP
from typing import Self

from django.db import models
from django.db.models import F, Q

from slopeday.accounts.models import Account
from slopeday.centers.models import Center

OVERDUE_AGE = timedelta(days=30)


class InvoiceStatus(models.TextChoices):
    OPEN = "Open"
    PAID = "Paid"
    OVERDUE = "Overdue"
    CANCELLED = "Cancelled"


class InvoiceQuerySet(models.QuerySet["Invoice"]):
    def filter_by_status(self, status: InvoiceStatus, local_date: date) -> Self:
        """The SQL equivalent of `Invoice.get_status`."""
        is_cancelled = Q(credited_cents=F("amount_cents"))
        is_past_due = Q(issued_on__lte=local_date - OVERDUE_AGE)
        conditions = {
            InvoiceStatus.OPEN: Q(balance_cents__gt=0) & ~is_past_due,
            InvoiceStatus.OVERDUE: Q(balance_cents__gt=0) & is_past_due,
            InvoiceStatus.PAID: Q(balance_cents__lte=0) & ~is_cancelled,
            InvoiceStatus.CANCELLED: is_cancelled,
        }
        return self.filter(conditions[status])

    def filter_refund_due(self) -> Self:
        return self.filter(balance_cents__lt=0)


class Invoice(models.Model):
    """After issue, only the counters and `is_overdue_notified` change."""

    center = models.ForeignKey(Center, models.PROTECT, related_name="invoices")
    account = models.ForeignKey(Account, models.PROTECT, related_name="invoices")
    number = models.CharField(max_length=20)
    issued_on = models.DateField()
    currency = models.CharField(max_length=3)
    amount_cents = models.BigIntegerField()
    tax_rate = models.DecimalField("tax rate (%)", max_digits=5, decimal_places=3)

    customer_name = models.CharField(max_length=150)
    customer_email = models.EmailField("customer e-mail")
    center_name = models.CharField(max_length=100)
    center_address = models.TextField(blank=True)
    center_email = models.EmailField("center e-mail")
    center_phone = models.CharField(max_length=40, blank=True)
    center_tax_number = models.CharField(max_length=40, blank=True)

    credited_cents = models.BigIntegerField(default=0)
    # Payments minus refunds.
    paid_cents = models.BigIntegerField(default=0)
    # Positive while money is left to pay, negative while a refund is due. Stored to be indexed.
    balance_cents = models.BigIntegerField()
    is_overdue_notified = models.BooleanField(default=False)

    objects = InvoiceQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["center", "number"], name="unique_invoice_number"),
            models.CheckConstraint(
                condition=Q(
                    credited_cents__lte=F("amount_cents"),
                    paid_cents__gte=0,
                    balance_cents=F("amount_cents") - F("credited_cents") - F("paid_cents"),
                ),
                name="invoice_counters_consistent",
            ),
        ]
        indexes = [
            models.Index(fields=["account", "issued_on"]),
            models.Index(fields=["center", "issued_on"]),
            models.Index(fields=["center", "balance_cents"]),
        ]

    def __str__(self) -> str:
        return self.number

    @property
    def due_on(self) -> date:
        """The last day on which an unpaid invoice is Open."""
        return self.issued_on + OVERDUE_AGE - timedelta(days=1)

    @property
    def due_cents(self) -> int:
        return max(self.balance_cents, 0)

    @property
    def refund_due_cents(self) -> int:
        return max(-self.balance_cents, 0)

    def get_status(self, local_date: date) -> InvoiceStatus:
        if self.credited_cents == self.amount_cents:
            return InvoiceStatus.CANCELLED
        if self.balance_cents <= 0:
            return InvoiceStatus.PAID
        return InvoiceStatus.OVERDUE if local_date > self.due_on else InvoiceStatus.OPEN

    def calculate_included_tax(self, gross_cents: int) -> int:
        tax_cents = gross_cents * self.tax_rate / (100 + self.tax_rate)
        return int(tax_cents.to_integral_value(ROUND_HALF_UP))


class CreditNote(models.Model):
    invoice = models.ForeignKey(Invoice, models.PROTECT, related_name="credit_notes")
    number = models.CharField(max_length=20)
    issued_on = models.DateField()
    reason = models.CharField(max_length=200, blank=True)
    amount_cents = models.BigIntegerField()

    class Meta:
        ordering = ["pk"]

    def __str__(self) -> str:
        return self.number

    def calculate_tax(self) -> int:
        """Round cumulatively, so that crediting every line returns exactly the invoice's tax."""
        invoice = self.invoice
        earlier_cents = sum(
            note.amount_cents for note in invoice.credit_notes.all() if note.pk < self.pk
        )
        cumulative_tax_cents = invoice.calculate_included_tax(earlier_cents + self.amount_cents)
        return cumulative_tax_cents - invoice.calculate_included_tax(earlier_cents)


class InvoiceLine(models.Model):
    invoice = models.ForeignKey(Invoice, models.PROTECT, related_name="lines")
    text = models.CharField(max_length=200)
    detail = models.CharField(max_length=200, blank=True)
    amount_cents = models.BigIntegerField()
    credit_note = models.ForeignKey(
        CreditNote, models.PROTECT, null=True, blank=True, related_name="lines"
    )

    class Meta:
        ordering = ["pk"]

    def __str__(self) -> str:
        return self.text
