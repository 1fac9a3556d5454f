from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta

from django.db.models import Count, F, FilteredRelation, Q, QuerySet
from django.utils import timezone

from slopeday.accounts.models import Student
from slopeday.bookings.models import BookingState, WaitlistState
from slopeday.centers.models import Center
from slopeday.lessons.models import Slot

# `Slot.free_seat_count > 0` without a subtraction, which overflows MySQL's unsigned columns.
HAS_FREE_SEAT = Q(capacity__gt=F("booked") + F("held") + F("waiting"))
DEFAULT_DAY_SPAN = timedelta(weeks=4)


@dataclass(frozen=True)
class SlotFilter:
    student: Student | None = None
    from_date: date | None = None
    to_date: date | None = None
    discipline: str | None = None
    level_code: str | None = None
    include_full: bool = False


@dataclass(frozen=True)
class SlotDay:
    date: date
    slot_count: int


def list_slots(center: Center, slot_filter: SlotFilter) -> QuerySet[Slot]:
    return _filter_slots(center, slot_filter).select_related("level", "instructor")


def count_slots_by_day(center: Center, slot_filter: SlotFilter) -> list[SlotDay]:
    """Without `to_date`, cover DEFAULT_DAY_SPAN from the first date that has a matching slot."""
    slots = _filter_slots(center, slot_filter)
    zone = center.zone
    if slot_filter.to_date is None:
        first_start = slots.order_by("start").values_list("start", flat=True).first()
        if first_start is None:
            return []
        end_date = first_start.astimezone(zone).date() + DEFAULT_DAY_SPAN
        slots = slots.filter(start__lt=center.get_day_start(end_date))

    # Grouping by local date in SQL would need MySQL's zone tables.
    counts_by_start = slots.values_list("start").annotate(Count("pk"))
    counts_by_date: Counter[date] = Counter()
    for start, slot_count in counts_by_start:
        counts_by_date[start.astimezone(zone).date()] += slot_count
    return [SlotDay(day, slot_count) for day, slot_count in sorted(counts_by_date.items())]


def _filter_slots(center: Center, slot_filter: SlotFilter) -> QuerySet[Slot]:
    condition = Q(center=center, cancelled_at=None, start__gt=timezone.now())
    if slot_filter.from_date:
        condition &= Q(start__gte=center.get_day_start(slot_filter.from_date))
    if slot_filter.to_date:
        condition &= Q(start__lt=center.get_day_start(slot_filter.to_date + timedelta(days=1)))
    if slot_filter.discipline:
        condition &= Q(discipline=slot_filter.discipline)
    if slot_filter.level_code:
        condition &= Q(level__center=center, level__code=slot_filter.level_code)

    slots = Slot.objects.filter(condition)
    is_listed = HAS_FREE_SEAT
    if slot_filter.student:
        slots = _annotate_student_state(slots, slot_filter.student)
        is_listed |= Q(booking_id__isnull=False) | Q(waitlist_entry_id__isnull=False)
    return slots if slot_filter.include_full else slots.filter(is_listed)


def _annotate_student_state(slots: QuerySet[Slot], student: Student) -> QuerySet[Slot]:
    is_own_booking = Q(bookings__student=student, bookings__state=BookingState.BOOKED)
    is_waiting = Q(waitlist_entries__state=WaitlistState.WAITING)
    is_offered = Q(
        waitlist_entries__state=WaitlistState.OFFERED,
        waitlist_entries__offer_expires_at__gt=timezone.now(),
    )
    is_own_entry = Q(waitlist_entries__student=student) & (is_waiting | is_offered)
    return slots.annotate(
        own_booking=FilteredRelation("bookings", condition=is_own_booking),
        own_entry=FilteredRelation("waitlist_entries", condition=is_own_entry),
        booking_id=F("own_booking__id"),
        waitlist_entry_id=F("own_entry__id"),
        waitlist_state=F("own_entry__state"),
    )
