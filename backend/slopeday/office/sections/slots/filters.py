from datetime import date, timedelta
from typing import Any

from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest
from django.utils import timezone

from slopeday.bookings.selectors.slots import HAS_FREE_SEAT
from slopeday.centers.models import Center
from slopeday.lessons.models import Slot
from slopeday.office.base.fields import DateField
from slopeday.office.base.filters import ConditionFilter
from slopeday.office.base.query_values import parse_query_value
from slopeday.office.base.scoping import get_center
from slopeday.office.sections.slots.selectors import build_missing_attendance_condition


class SlotStatusFilter(ConditionFilter):
    labels = {
        "all": "All",
        "open": "Places left",
        "full": "Full",
        "attendance-missing": "Attendance missing",
        "cancelled": "Cancelled",
    }

    def build_conditions(self, center: Center) -> dict[str, Q]:
        is_active = Q(cancelled_at=None)
        return {
            "all": Q(),
            "open": is_active & HAS_FREE_SEAT & Q(start__gt=timezone.now()),
            "full": is_active & ~HAS_FREE_SEAT,
            "attendance-missing": build_missing_attendance_condition(),
            "cancelled": ~is_active,
        }


class DateFilter(admin.SimpleListFilter):
    template = "office/slots/date_filter.html"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return []

    def has_output(self) -> bool:
        return True

    def get_date(self) -> date | None:
        day: date | None = parse_query_value(DateField(), self.value())
        return day


class FromDateFilter(DateFilter):
    title = "From"
    parameter_name = "from"

    def get_date(self) -> date | None:
        """Default to today, except for a status that only past slots have."""
        if self.value() is None and self.request.GET.get("status") != "attendance-missing":
            return timezone.localdate()
        return super().get_date()

    def queryset(self, request: HttpRequest, queryset: QuerySet[Slot]) -> QuerySet[Slot]:
        if day := self.get_date():
            return queryset.filter(start__gte=get_center(request).get_day_start(day))
        return queryset


class ToDateFilter(DateFilter):
    title = "To"
    parameter_name = "to"

    def queryset(self, request: HttpRequest, queryset: QuerySet[Slot]) -> QuerySet[Slot]:
        if day := self.get_date():
            next_day = day + timedelta(days=1)
            return queryset.filter(start__lt=get_center(request).get_day_start(next_day))
        return queryset
