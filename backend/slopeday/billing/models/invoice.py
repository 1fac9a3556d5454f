from django.db import models

from slopeday.accounts.models import Account
from slopeday.centers.models import Center


class InvoiceStatus(models.TextChoices):
    OPEN = "Open"
    PAID = "Paid"
    OVERDUE = "Overdue"
    CANCELLED = "Cancelled"


class Invoice(models.Model):
    center = models.ForeignKey(Center, models.PROTECT, related_name="invoices")
    account = models.ForeignKey(Account, models.PROTECT, related_name="invoices")
    number = models.CharField(max_length=20)
    issued_on = models.DateField()
    currency = models.CharField(max_length=3)
    amount_cents = models.BigIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["center", "number"], name="unique_invoice_number")
        ]

    def __str__(self) -> str:
        return self.number


class InvoiceLine(models.Model):
    invoice = models.ForeignKey(Invoice, models.PROTECT, related_name="lines")
    text = models.CharField(max_length=200)
    detail = models.CharField(max_length=200, blank=True)
    amount_cents = models.BigIntegerField()

    def __str__(self) -> str:
        return self.text
