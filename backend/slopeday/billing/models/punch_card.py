from datetime import date, timedelta

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from slopeday.accounts.models import Student

CHARGE_ORDER = (F("expires_on").asc(nulls_last=True), "pk")
EXPIRY_WARNING_PERIOD = timedelta(days=14)


class PunchCardState(models.TextChoices):
    ACTIVE = "Active"
    EMPTY = "Empty"
    EXPIRED = "Expired"


class PunchCard(models.Model):
    """`used` equals the sum of the card's credit transactions."""

    student = models.ForeignKey(Student, models.PROTECT, related_name="punch_cards")
    name = models.CharField(max_length=100)
    total = models.PositiveSmallIntegerField()
    used = models.PositiveSmallIntegerField(default=0)
    expires_on = models.DateField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(used__lte=F("total")), name="card_within_total")
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def credits_left(self) -> int:
        return self.total - self.used

    def get_state(self, local_date: date) -> PunchCardState:
        if self.expires_on is not None and local_date > self.expires_on:
            return PunchCardState.EXPIRED
        return PunchCardState.ACTIVE if self.credits_left else PunchCardState.EMPTY

    def is_expiring_soon(self, local_date: date) -> bool:
        return (
            self.get_state(local_date) == PunchCardState.ACTIVE
            and self.expires_on is not None
            and self.expires_on - local_date <= EXPIRY_WARNING_PERIOD
        )


class CreditTransactionKind(models.TextChoices):
    CHARGE = "charge"
    REFUND = "refund"
    ADJUSTMENT = "adjustment"


class CreditTransaction(models.Model):
    punch_card = models.ForeignKey(PunchCard, models.CASCADE, related_name="transactions")
    kind = models.CharField(max_length=10, choices=CreditTransactionKind)
    # Positive for a charge, negative for a refund.
    used_delta = models.SmallIntegerField()
    # Returned credits that exceed `used` increase the card's `total`.
    total_delta = models.PositiveSmallIntegerField(default=0)
    description = models.CharField(max_length=200)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.description

    @property
    def credits_delta(self) -> int:
        return self.total_delta - self.used_delta
