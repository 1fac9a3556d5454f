from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from slopeday.accounts.models.email_user import EmailUser
from slopeday.centers.models import Center, Level


class AccountStatus(models.TextChoices):
    ACTIVE = "active"
    INACTIVE = "inactive"


class Account(EmailUser):
    """A user of the app. It is not the auth user model, so it cannot enter the back office."""

    center = models.ForeignKey(Center, models.PROTECT, related_name="accounts")
    name = models.CharField(max_length=150)
    phone = models.CharField(max_length=40, blank=True)
    status = models.CharField(max_length=10, choices=AccountStatus, default=AccountStatus.ACTIVE)
    notify_lessons = models.BooleanField(default=True)
    notify_bookings = models.BooleanField(default=True)
    notify_payments = models.BooleanField(default=True)
    notify_messages = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["center", "email"], name="unique_account_email")
        ]
        indexes = [models.Index(fields=["center", "name"])]

    def __str__(self) -> str:
        return self.name


class Student(models.Model):
    account = models.ForeignKey(Account, models.PROTECT, related_name="students")
    first_name = models.CharField(max_length=60, db_index=True)
    birth_year = models.PositiveSmallIntegerField(
        null=True, blank=True, validators=[MinValueValidator(1900), MaxValueValidator(2100)]
    )
    level = models.ForeignKey(Level, models.PROTECT, related_name="students")
    is_self = models.BooleanField("is the account holder", default=False)

    class Meta:
        ordering = ["-is_self", "pk"]

    def __str__(self) -> str:
        return self.first_name
