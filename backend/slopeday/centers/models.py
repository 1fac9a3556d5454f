from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils.timezone import localdate, now

from slopeday.centers.validators import (
    validate_currency,
    validate_hex_color,
    validate_iban,
    validate_timezone,
)


class Feature(models.TextChoices):
    LESSONS = "lessons", "Lessons"
    BOOKING = "booking", "Booking"
    REQUESTS = "requests", "Lesson requests"
    PUNCH_CARDS = "punchcards", "Punch cards"
    INVOICES = "invoices", "Invoices"
    CHAT = "chat", "Messages"
    WALLET = "wallet", "Rental cards"


def get_default_features() -> list[str]:
    return list(Feature.values)


class Center(models.Model):
    name = models.CharField(max_length=100)
    town = models.CharField(max_length=100)
    tenant_id = models.SlugField(unique=True)
    logo = models.ImageField(upload_to="logos", blank=True)
    brand_color = models.CharField(max_length=7, default="#0f4c81", validators=[validate_hex_color])
    features = models.JSONField(default=get_default_features, blank=True)
    cancel_window_hours = models.PositiveSmallIntegerField(
        default=24, validators=[MaxValueValidator(24 * 60)]
    )
    timezone = models.CharField("time zone", max_length=64, validators=[validate_timezone])
    currency = models.CharField(max_length=3, validators=[validate_currency])
    phone = models.CharField(max_length=40, blank=True)
    email = models.EmailField("e-mail")
    address = models.TextField(max_length=300, blank=True)
    tax_number = models.CharField(max_length=40, blank=True)
    tax_rate = models.DecimalField(
        "tax rate (%)",
        max_digits=5,
        decimal_places=3,
        default=0,
        validators=[MinValueValidator(0)],
    )
    payment_instructions = models.TextField(max_length=1000, blank=True)
    iban = models.CharField("IBAN", max_length=42, blank=True, validators=[validate_iban])

    class Meta:
        ordering = ["name"]

    def __str__(self) -> str:
        return self.name

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    def has_feature(self, feature: Feature) -> bool:
        return feature in self.features

    def get_local_date(self) -> date:
        return localdate(timezone=self.zone)

    def get_day_start(self, day: date) -> datetime:
        """Return local midnight in UTC. Filter by this: `__date` needs MySQL's zone tables."""
        return datetime.combine(day, time.min, self.zone).astimezone(UTC)


class Level(models.Model):
    center = models.ForeignKey(Center, models.PROTECT, related_name="levels")
    code = models.SlugField(max_length=30, db_index=False)
    name = models.CharField(max_length=40)
    description = models.CharField(max_length=200, blank=True)
    position = models.PositiveSmallIntegerField()
    skills = models.JSONField(default=list, blank=True)

    class Meta:
        ordering = ["position", "pk"]
        constraints = [models.UniqueConstraint(fields=["center", "code"], name="unique_level_code")]

    def __str__(self) -> str:
        return self.name


class QueuedEmail(models.Model):
    """An e-mail that is stored until it is sent, so that a mail server outage cannot lose it."""

    center = models.ForeignKey(Center, models.CASCADE, related_name="queued_emails")
    recipient = models.EmailField(db_index=True)
    subject = models.CharField(max_length=200)
    paragraphs = models.JSONField()
    button_label = models.CharField(max_length=50, blank=True)
    button_url = models.CharField(max_length=500, blank=True)
    created_at = models.DateTimeField(default=now)
    due_at = models.DateTimeField(default=now)

    def __str__(self) -> str:
        return self.subject
