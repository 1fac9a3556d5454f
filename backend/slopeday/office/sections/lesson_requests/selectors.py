from datetime import date
from functools import reduce
from operator import or_

from django.db.models import F, IntegerField, QuerySet
from django.db.models.functions import Abs, Cast

from slopeday.bookings.models import LessonRequest, LessonRequestState
from slopeday.bookings.selectors.slots import HAS_FREE_SEAT, SlotFilter, list_slots
from slopeday.centers.models import Center
from slopeday.office.sections.slots.selectors import build_day_condition

MAX_MATCH_COUNT = 30
MAX_ALTERNATIVE_COUNT = 5


def list_pending_requests(center: Center) -> QuerySet[LessonRequest]:
    pending_requests = LessonRequest.objects.filter(state=LessonRequestState.PENDING)
    return pending_requests.filter(student__account__center=center)


def list_preferred_dates(lesson_request: LessonRequest) -> list[date]:
    return [date.fromisoformat(text) for text in lesson_request.preferred_dates]


def suggest_slot_ids(center: Center, lesson_request: LessonRequest) -> dict[str, list[int]]:
    """Return the future slots that match the request, and the nearest in level and in day.

    A match is listed even when it is full, because staff can add a place.
    """
    slot_filter = SlotFilter(discipline=lesson_request.discipline, include_full=True)
    slot_ids = list_slots(center, slot_filter).order_by("start", "pk").values_list("pk", flat=True)
    days = list_preferred_dates(lesson_request)
    is_preferred_day = reduce(or_, (build_day_condition(center, day) for day in days))
    level = lesson_request.student.level

    matches = slot_ids.filter(is_preferred_day, level=level)
    other_days = slot_ids.filter(~is_preferred_day, HAS_FREE_SEAT, level=level)
    time_distance = Abs(F("start") - center.get_day_start(days[0]))
    other_days = other_days.order_by(time_distance, "pk")
    other_levels = slot_ids.filter(is_preferred_day, HAS_FREE_SEAT).exclude(level=level)
    # The cast avoids an underflow of MySQL's unsigned column.
    level_distance = Abs(Cast("level__position", IntegerField()) - level.position)
    other_levels = other_levels.order_by(level_distance, "start", "pk")
    return {
        "matches": list(matches[:MAX_MATCH_COUNT]),
        "other_days": list(other_days[:MAX_ALTERNATIVE_COUNT]),
        "other_levels": list(other_levels[:MAX_ALTERNATIVE_COUNT]),
    }


def list_future_slot_ids(center: Center, day: date) -> list[int]:
    slots = list_slots(center, SlotFilter(from_date=day, to_date=day, include_full=True))
    return list(slots.order_by("start", "pk").values_list("pk", flat=True))
