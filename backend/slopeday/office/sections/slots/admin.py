from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.loader import render_to_string
from django.utils import dateformat
from django.utils.timezone import localtime

from slopeday.lessons.models import Slot
from slopeday.office.base.display import render_two_lines
from slopeday.office.base.links import HeaderButton, get_list_url
from slopeday.office.base.model_admin import CenterModelAdmin
from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.sections.roster.booking_views import DeskBookingView
from slopeday.office.sections.roster.views import RosterView
from slopeday.office.sections.slots import display
from slopeday.office.sections.slots.cancellation_views import SlotCancelView
from slopeday.office.sections.slots.edit_views import SlotEditView
from slopeday.office.sections.slots.filters import FromDateFilter, SlotStatusFilter, ToDateFilter
from slopeday.office.sections.slots.publish_views import SlotCopyView, SlotPublishView
from slopeday.office.site import office_site

# The ids travel in the URL, which Gunicorn limits to 4,094 bytes.
MAX_SELECTED_SLOT_COUNT = 300


@admin.register(Slot, site=office_site)
class SlotAdmin(CenterModelAdmin):
    title = "Lessons"
    url_prefix = "lessons"
    empty_title = "No upcoming lessons"
    empty_message = "Publish a lesson or a whole season, and families can book it in the app."
    list_pages = {"add": SlotPublishView, "cancel": SlotCancelView}
    object_pages = {
        "change": RosterView,
        "edit": SlotEditView,
        "copy": SlotCopyView,
        "book": DeskBookingView,
    }
    actions = ["open_cancellation"]
    list_display = ["render_time", "render_lesson", "render_occupancy", "render_status"]
    list_filter = [SlotStatusFilter, FromDateFilter, ToDateFilter, "level", "instructor"]
    list_select_related = ["level", "instructor"]
    ordering = ["start", "pk"]
    search_fields = ["title", "meeting_point"]
    search_help_text = "Search by title or meeting point"

    def get_header_buttons(self, request: HttpRequest) -> list[HeaderButton]:
        return [HeaderButton("Publish lessons", get_list_url(Slot, "add"), "add", is_primary=True)]

    @admin.display(description="When")
    def render_time(self, slot: Slot) -> str:
        start, end = localtime(slot.start), localtime(slot.end)
        return render_two_lines(dateformat.format(start, "D j M Y"), f"{start:%H:%M} – {end:%H:%M}")

    @admin.display(description="Lesson")
    def render_lesson(self, slot: Slot) -> str:
        return render_two_lines(slot.title, display.format_slot_summary(slot))

    @admin.display(description="Booked")
    def render_occupancy(self, slot: Slot) -> str:
        return render_to_string("office/slots/occupancy.html", {"slot": slot})

    @admin.display(description="Status")
    def render_status(self, slot: Slot) -> str:
        return display.render_slot_badge(slot)

    @admin.action(description="Cancel lessons…")
    def open_cancellation(
        self, request: HttpRequest, queryset: QuerySet[Slot]
    ) -> HttpResponse | None:
        slot_ids = queryset.values_list("pk", flat=True)[: MAX_SELECTED_SLOT_COUNT + 1]
        if len(slot_ids) > MAX_SELECTED_SLOT_COUNT:
            messages.error(request, f"Select at most {MAX_SELECTED_SLOT_COUNT} lessons at a time.")
            return None
        return redirect(get_list_url(Slot, "cancel", slots=",".join(map(str, slot_ids))))


office_site.register_navigation_item(
    NavigationItem(
        "Lessons", "calendar_month", "lessons_slot_changelist", NavigationGroup.LESSONS, 10
    )
)
