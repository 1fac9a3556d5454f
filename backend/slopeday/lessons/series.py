"""Publishing slots that repeat at the same wall-clock times."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from django.utils import timezone

from slopeday.centers.models import Center, Level
from slopeday.common.errors import ErrorCode, TooLargeError
from slopeday.common.transactions import lock_row, run_in_transaction
from slopeday.lessons.models import Instructor, Slot
from slopeday.lessons.validation import validate_duration, validate_slot, validate_upcoming_date
from slopeday.lessons.wall_clock import resolve_local_datetime

MAX_SERIES_SLOT_COUNT = 1000


@dataclass(frozen=True, kw_only=True)
class SlotSeries:
    center: Center
    first_date: date
    last_date: date
    # As in `date.weekday()`: Monday is 0.
    weekdays: Collection[int]
    start_times: Collection[time]
    duration: timedelta
    title: str
    discipline: str
    level: Level
    instructor: Instructor
    meeting_point: str
    capacity: int
    description: str = ""
    notes: str = ""
    price_credits: int | None = None
    price_cents: int | None = None


@dataclass(frozen=True)
class SlotPreview:
    slot: Slot
    # An equal slot is already published, so publishing skips this one.
    is_duplicate: bool
    # The instructor has another lesson at that time, which does not prevent publishing.
    has_instructor_clash: bool


def preview_series(*, series: SlotSeries) -> list[SlotPreview]:
    """Return the series' future slots, unsaved, in order of their start."""
    slots = [_build_slot(series, start) for start in _list_starts(series)]
    if not slots:
        return []
    validate_slot(slots[0])
    published_slots = list(
        series.instructor.slots.filter(
            cancelled_at=None, start__lt=slots[-1].end, end__gt=slots[0].start
        )
    )
    return [
        _preview_slot(slot, published_slots + slots[index - 1 : index])
        for index, slot in enumerate(slots)
    ]


@run_in_transaction
def publish_series(*, series: SlotSeries) -> int:
    """Create the slots that are not published yet, and return their count."""
    # The lock makes a form that is submitted twice see the first submission's slots.
    lock_row(Instructor, series.instructor.pk)
    slots = [preview.slot for preview in preview_series(series=series) if not preview.is_duplicate]
    return len(Slot.objects.bulk_create(slots, batch_size=200))


def _list_starts(series: SlotSeries) -> list[datetime]:
    center = series.center
    validate_upcoming_date("last_date", series.last_date, center)
    validate_duration(series.duration)
    first_date = max(series.first_date, center.get_local_date())
    days = map(date.fromordinal, range(first_date.toordinal(), series.last_date.toordinal() + 1))
    starts = {
        resolve_local_datetime(datetime.combine(day, start_time), center.zone)
        for day in days
        if day.weekday() in series.weekdays
        for start_time in series.start_times
    }
    if len(starts) > MAX_SERIES_SLOT_COUNT:
        raise TooLargeError(
            ErrorCode.TOO_LARGE,
            f"The series has {len(starts)} slots; the limit is {MAX_SERIES_SLOT_COUNT}.",
        )
    now = timezone.now()
    return sorted(start for start in starts if start > now)


def _build_slot(series: SlotSeries, start: datetime) -> Slot:
    return Slot(
        center=series.center,
        title=series.title,
        description=series.description,
        notes=series.notes,
        start=start,
        end=start + series.duration,
        discipline=series.discipline,
        level=series.level,
        instructor=series.instructor,
        meeting_point=series.meeting_point,
        capacity=series.capacity,
        price_credits=series.price_credits,
        price_cents=series.price_cents,
    )


def _preview_slot(slot: Slot, other_slots: list[Slot]) -> SlotPreview:
    matches = [
        _get_identity(other) == _get_identity(slot)
        for other in other_slots
        if other.overlaps_period(slot.start, slot.end)
    ]
    return SlotPreview(slot, is_duplicate=any(matches), has_instructor_clash=not all(matches))


def _get_identity(slot: Slot) -> tuple[object, ...]:
    return slot.start, slot.end, slot.title, slot.discipline, slot.level_id
