import uuid
from datetime import date

from django.db import models
from django.db.models import F, Q

from slopeday.accounts.models import Student


class RentalCardState(models.TextChoices):
    UPCOMING = "Upcoming"
    ACTIVE = "Active"
    EXPIRED = "Expired"
    RETURNED = "Returned"


class RentalCard(models.Model):
    student = models.ForeignKey(Student, models.PROTECT, related_name="rental_cards")
    item = models.CharField(max_length=100)
    code = models.CharField(max_length=40, db_index=True)
    valid_from = models.DateField()
    valid_to = models.DateField()
    returned_on = models.DateField(null=True, blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(valid_from__lte=F("valid_to")),
                name="rental_period_ordered",
                violation_error_message="The rental cannot end before it starts.",
            )
        ]

    def __str__(self) -> str:
        return self.item

    def get_state(self, local_date: date) -> RentalCardState:
        if self.returned_on:
            return RentalCardState.RETURNED
        if local_date > self.valid_to:
            return RentalCardState.EXPIRED
        return RentalCardState.UPCOMING if local_date < self.valid_from else RentalCardState.ACTIVE

    def has_ended(self, local_date: date) -> bool:
        return self.get_state(local_date) in {RentalCardState.EXPIRED, RentalCardState.RETURNED}


class WalletPass(models.Model):
    """A rental card's object at Google. It outlives a deleted card until that object is erased."""

    # Random, so that installations that share an issuer cannot overwrite each other's objects.
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    rental_card = models.OneToOneField(
        RentalCard, models.SET_NULL, null=True, related_name="wallet_pass"
    )
    is_saved = models.BooleanField(default=False)
    link_issued_at = models.DateTimeField(null=True, db_index=True)
    # Each change of the card increments `revision` and sets `is_outdated` until Google has it.
    revision = models.PositiveIntegerField(default=0)
    is_outdated = models.BooleanField(default=False, db_index=True)

    def __str__(self) -> str:
        return self.object_suffix

    @property
    def object_suffix(self) -> str:
        return f"rental-{self.pk.hex}"
