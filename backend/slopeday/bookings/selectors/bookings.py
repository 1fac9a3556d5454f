from collections.abc import Iterable
from datetime import datetime, timedelta

from django.db import models
from django.db.models import F, Q, QuerySet
from django.utils import timezone

from slopeday.accounts.models import Account
from slopeday.bookings.models import Booking, BookingState, CancelledBy

# A lesson that the center cancelled stays visible, so that the family reads why.
IS_SCHEDULED = ~Q(cancelled_by=CancelledBy.ACCOUNT)


class BookingPeriod(models.TextChoices):
    UPCOMING = "upcoming"
    COMPLETED = "completed"
    ALL = "all"


def list_detailed_bookings() -> QuerySet[Booking]:
    """Return bookings joined with every row that a reply shows."""
    return Booking.objects.select_related(
        "slot__level",
        "slot__instructor",
        "punch_card",
        "evaluation__previous_level",
        "evaluation__new_level",
    ).annotate(
        invoice_id=F("invoice_line__invoice"), invoice_number=F("invoice_line__invoice__number")
    )


def list_bookings(student_ids: Iterable[int], period: BookingPeriod) -> QuerySet[Booking]:
    bookings = list_detailed_bookings().filter(student__in=student_ids)
    now = timezone.now()
    if period == BookingPeriod.UPCOMING:
        return bookings.filter(IS_SCHEDULED, slot__end__gt=now)
    if period == BookingPeriod.COMPLETED:
        return bookings.filter(~Q(state=BookingState.CANCELLED), slot__end__lte=now)
    return bookings


def list_schedule(account: Account) -> QuerySet[Booking]:
    """Return the lessons of all the account's students from Monday of this week on."""
    today = account.center.get_local_date()
    week_start = account.center.get_day_start(today - timedelta(days=today.weekday()))
    return (
        list_detailed_bookings()
        .filter(IS_SCHEDULED, student__account=account, slot__end__gt=week_start)
        .order_by("slot__start", "student_id")
    )


def list_clashing_bookings(
    student_ids: Iterable[int], start: datetime, end: datetime
) -> QuerySet[Booking]:
    """Return the bookings that occupy any of the students between `start` and `end`."""
    return Booking.objects.filter(
        student__in=student_ids,
        state__in=[BookingState.BOOKED, BookingState.ATTENDED],
        slot__start__lt=end,
        slot__end__gt=start,
    )
