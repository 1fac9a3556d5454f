from django.contrib import admin
from django.http import HttpRequest

from slopeday.lessons.models import Instructor
from slopeday.office.base.display import render_badge
from slopeday.office.base.links import HeaderButton, get_list_url
from slopeday.office.base.model_admin import CenterModelAdmin
from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.sections.instructors.views import InstructorCreateView, InstructorEditView
from slopeday.office.site import office_site


@admin.register(Instructor, site=office_site)
class InstructorAdmin(CenterModelAdmin):
    title = "Instructors"
    url_prefix = "instructors"
    empty_title = "No instructors yet"
    empty_message = "Every lesson has an instructor. Add the people who teach at your center."
    list_pages = {"add": InstructorCreateView}
    object_pages = {"change": InstructorEditView}
    list_display = ["format_name", "render_status"]
    ordering = ["-is_active", "first_name", "last_name"]
    search_fields = ["first_name", "last_name"]
    search_help_text = "Search by name"

    def get_header_buttons(self, request: HttpRequest) -> list[HeaderButton]:
        url = get_list_url(Instructor, "add")
        return [HeaderButton("Add an instructor", url, "add", is_primary=True)]

    @admin.display(description="Name")
    def format_name(self, instructor: Instructor) -> str:
        return str(instructor)

    @admin.display(description="Status")
    def render_status(self, instructor: Instructor) -> str:
        if instructor.is_active:
            return render_badge("Active", "success")
        return render_badge("Inactive", "neutral")


office_site.register_navigation_item(
    NavigationItem(
        "Instructors", "sports", "lessons_instructor_changelist", NavigationGroup.SETTINGS, 30
    )
)
