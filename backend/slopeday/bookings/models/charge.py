from dataclasses import dataclass

from django.db import models

from slopeday.centers.models import Center, Feature


class ChargeKind(models.TextChoices):
    CREDITS = "credits"
    INVOICE = "invoice"
    PAY_AT_CENTER = "pay_at_center"
    FREE = "free"


@dataclass(frozen=True)
class Charge:
    """What one booking costs: credits from one card, money, or nothing."""

    credits: int = 0
    amount_cents: int = 0
    punch_card_id: int | None = None

    def get_kind(self, center: Center) -> ChargeKind:
        if self.credits:
            return ChargeKind.CREDITS
        if not self.amount_cents:
            return ChargeKind.FREE
        if center.has_feature(Feature.INVOICES):
            return ChargeKind.INVOICE
        return ChargeKind.PAY_AT_CENTER

    def matches_expected(self, expected: "Charge") -> bool:
        """Compare the amounts, and the card if `expected` names one."""
        return (
            self.credits == expected.credits
            and self.amount_cents == expected.amount_cents
            and expected.punch_card_id in (None, self.punch_card_id)
        )
