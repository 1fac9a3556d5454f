from datetime import date
from functools import cached_property
from typing import Any

from django import forms
from django.utils.timezone import localdate

from slopeday.bookings.models import LessonRequest
from slopeday.common.dates import format_local_time
from slopeday.lessons.models import Slot
from slopeday.lessons.series import SlotPreview, publish_series
from slopeday.office.base.display import format_count
from slopeday.office.base.form_views import ServiceResult
from slopeday.office.base.links import get_list_url, get_object_url
from slopeday.office.base.preview_views import PreviewFormView
from slopeday.office.base.query_values import parse_query_value
from slopeday.office.base.scoping import filter_by_center
from slopeday.office.base.views import ObjectMixin
from slopeday.office.sections.slots.forms import DETAIL_FIELDS, MINUTE
from slopeday.office.sections.slots.series_form import SlotSeriesForm


class SlotPublishView(PreviewFormView):
    title = "Publish lessons"
    template_name = "office/slots/publish.html"
    preview_template_name = "office/slots/publish_preview.html"
    form_class = SlotSeriesForm
    submit_label = "Preview"
    prefilled_fields = ["first_date", "discipline", "level"]

    @cached_property
    def lesson_request_url(self) -> str | None:
        """The page of the `request` in the query string, which staff return to and accept."""
        field = forms.ModelChoiceField(filter_by_center(LessonRequest.objects.all(), self.center))
        lesson_request = parse_query_value(field, self.request.GET.get("request"))
        return get_object_url(lesson_request) if lesson_request else None

    def get_back_url(self) -> str:
        return self.lesson_request_url or get_list_url(Slot)

    def build_preview(self, form: SlotSeriesForm) -> dict[str, Any]:
        previews_by_date: dict[date, list[SlotPreview]] = {}
        for preview in form.previews:
            previews_by_date.setdefault(localdate(preview.slot.start), []).append(preview)
        new_previews = [preview for preview in form.previews if not preview.is_duplicate]
        return {
            "slot": form.previews[0].slot,
            "previews_by_date": previews_by_date,
            "new_count": len(new_previews),
            "duplicate_count": len(form.previews) - len(new_previews),
            "clash_count": sum(preview.has_instructor_clash for preview in new_previews),
        }

    def call_service(self, form: SlotSeriesForm) -> ServiceResult:
        slot_count = publish_series(series=form.series)
        query = {"from": str(localdate(form.previews[0].slot.start))}
        message = f"{format_count(slot_count, 'lesson')} published."
        return ServiceResult(message, self.lesson_request_url or get_list_url(Slot, **query))


class SlotCopyView(ObjectMixin[Slot], SlotPublishView):
    queryset = Slot.objects.all()

    def get_subtitle(self) -> str:
        return f"Copied from {self.object}"

    def get_back_url(self) -> str:
        return get_object_url(self.object)

    def get_initial(self) -> dict[str, Any]:
        slot = self.object
        return {
            **forms.model_to_dict(slot, DETAIL_FIELDS),
            "start_times": [format_local_time(slot.start, self.center.zone)],
            "duration_minutes": (slot.end - slot.start) // MINUTE,
        }
