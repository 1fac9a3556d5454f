from datetime import date, timedelta
from functools import cached_property
from typing import Any

from django.utils import dateformat
from django.utils.timezone import localdate

from slopeday.lessons.models import Slot
from slopeday.office.base.links import get_list_url
from slopeday.office.base.views import PageView
from slopeday.office.sections.slots.selectors import (
    build_missing_attendance_condition,
    list_day_slots,
)
from slopeday.office.sections.today.days import format_day, get_day_url, get_requested_day
from slopeday.office.sections.today.work_queues import list_work_queues

TITLES_BY_DAY_OFFSET = {-1: "Yesterday", 0: "Today", 1: "Tomorrow"}


class TodayView(PageView):
    template_name = "office/today/today.html"

    @cached_property
    def day(self) -> date:
        return get_requested_day(self.request)

    def get_title(self) -> str:
        day_offset = (self.day - localdate()).days
        return TITLES_BY_DAY_OFFSET.get(day_offset, dateformat.format(self.day, "l"))

    def get_subtitle(self) -> str:
        return format_day(self.day)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        slots = list_day_slots(self.center, self.day).annotate(
            is_attendance_missing=build_missing_attendance_condition()
        )
        active_slots = [slot for slot in slots if not slot.cancelled_at]
        return super().get_context_data(
            slots=slots,
            active_slot_count=len(active_slots),
            instructor_count=len({slot.instructor_id for slot in active_slots}),
            booked_seat_count=sum(slot.booked for slot in active_slots),
            seat_count=sum(slot.capacity for slot in active_slots),
            work_queues=list_work_queues(self.center),
            previous_url=get_day_url(self.day - timedelta(days=1)),
            next_url=get_day_url(self.day + timedelta(days=1)),
            publish_url=get_list_url(Slot, "add", first_date=str(max(self.day, localdate()))),
            cancel_url=get_list_url(Slot, "cancel", date=str(self.day)),
            **kwargs,
        )
