from datetime import date
from itertools import chain
from typing import Any

from django.utils.timezone import localdate

from slopeday.bookings.models import LessonRequest, LessonRequestState
from slopeday.bookings.services.quotes import QuoteLine, quote_alternatives
from slopeday.lessons.models import Slot
from slopeday.office.base.fields import DateField
from slopeday.office.base.links import HeaderButton, get_list_url, get_object_url
from slopeday.office.base.query_values import parse_query_value
from slopeday.office.base.views import ObjectPageView
from slopeday.office.sections.lesson_requests import selectors
from slopeday.office.sections.roster.selectors import HAS_UNERASED_STUDENT


class RequestDetailView(ObjectPageView[LessonRequest]):
    queryset = LessonRequest.objects.filter(HAS_UNERASED_STUDENT).select_related(
        "student__account__center", "student__level"
    )
    template_name = "office/lesson_requests/detail.html"

    @property
    def is_pending(self) -> bool:
        return self.object.state == LessonRequestState.PENDING

    def get_title(self) -> str:
        return f"Request for {self.object.student}"

    def get_header_buttons(self) -> list[HeaderButton]:
        if not self.is_pending:
            return []
        today = localdate()
        days = selectors.list_preferred_dates(self.object)
        publish_url = get_list_url(
            Slot,
            "add",
            first_date=str(next((day for day in days if day >= today), today)),
            discipline=self.object.discipline,
            level=self.object.student.level_id,
            request=self.object.pk,
        )
        return [
            HeaderButton("Decline", get_object_url(self.object, "decline"), "block"),
            HeaderButton("Publish a lesson", publish_url, "add"),
        ]

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        chosen_day = parse_query_value(DateField(), self.request.GET.get("date"))
        return super().get_context_data(
            lesson_request=self.object,
            preferred_dates=selectors.list_preferred_dates(self.object),
            chosen_day=chosen_day,
            suggestions=self._quote_suggestions(chosen_day) if self.is_pending else {},
            **kwargs,
        )

    def _quote_suggestions(self, chosen_day: date | None) -> dict[str, list[QuoteLine]]:
        if chosen_day:
            groups = {"chosen_day": selectors.list_future_slot_ids(self.center, chosen_day)}
        else:
            groups = selectors.suggest_slot_ids(self.center, self.object)
        lines = quote_alternatives(student=self.object.student, slot_ids=[*chain(*groups.values())])
        lines.sort(key=lambda line: line.slot.start)
        return {
            name: [line for line in lines if line.slot.pk in slot_ids]
            for name, slot_ids in groups.items()
        }
