from datetime import date, timedelta

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from slopeday.bookings.models import Booking, BookingState
from slopeday.centers.models import Center
from slopeday.lessons.models import Slot


def build_day_condition(center: Center, day: date) -> Q:
    next_day = day + timedelta(days=1)
    return Q(start__gte=center.get_day_start(day), start__lt=center.get_day_start(next_day))


def build_missing_attendance_condition() -> Q:
    unrecorded_bookings = Booking.objects.filter(slot=OuterRef("pk"), state=BookingState.BOOKED)
    return Q(Exists(unrecorded_bookings), start__lte=timezone.now(), cancelled_at=None)


def list_center_slots(center: Center) -> QuerySet[Slot]:
    return center.slots.select_related("level", "instructor").order_by("start", "pk")


def list_day_slots(center: Center, day: date) -> QuerySet[Slot]:
    return list_center_slots(center).filter(build_day_condition(center, day))


def list_instructor_clashes(slot: Slot) -> QuerySet[Slot]:
    """Return the instructor's other slots during `slot`, unless it is cancelled or over."""
    if slot.cancelled_at or slot.end <= timezone.now():
        return Slot.objects.none()
    other_slots = slot.instructor.slots.filter(cancelled_at=None).exclude(pk=slot.pk)
    return other_slots.filter(start__lt=slot.end, end__gt=slot.start).order_by("start")
