from django.db import models

from slopeday.centers.models import Center


class InvoiceCounter(models.Model):
    """The last number of a series: prefix "2027" for invoices, "CN-2027" for credit notes."""

    center = models.ForeignKey(Center, models.PROTECT, related_name="+")
    prefix = models.CharField(max_length=10)
    last_number = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["center", "prefix"], name="unique_invoice_counter")
        ]

    def __str__(self) -> str:
        return self.prefix
