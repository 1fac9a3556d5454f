from django.contrib import admin
from django.http import HttpRequest
from django.template.loader import render_to_string

from slopeday.centers.models import Level
from slopeday.office.base.display import render_two_lines
from slopeday.office.base.links import HeaderButton, get_list_url
from slopeday.office.base.model_admin import CenterModelAdmin
from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.sections.levels import views
from slopeday.office.site import office_site


@admin.register(Level, site=office_site)
class LevelAdmin(CenterModelAdmin):
    title = "Levels"
    url_prefix = "levels"
    empty_title = "No levels yet"
    empty_message = "Every student and lesson has a level. Add yours, starting with the easiest."
    list_pages = {"add": views.LevelCreateView}
    object_pages = {
        "change": views.LevelEditView,
        "move": views.LevelMoveView,
        "remove": views.LevelRemoveView,
    }
    list_display = ["render_name", "format_skills", "render_order_buttons"]

    def get_header_buttons(self, request: HttpRequest) -> list[HeaderButton]:
        return [HeaderButton("Add a level", get_list_url(Level, "add"), "add", is_primary=True)]

    @admin.display(description="Level, easiest first")
    def render_name(self, level: Level) -> str:
        return render_two_lines(level.name, level.description)

    @admin.display(description="Skills")
    def format_skills(self, level: Level) -> str:
        return ", ".join(level.skills)

    @admin.display(description="Order")
    def render_order_buttons(self, level: Level) -> str:
        return render_to_string("office/levels/order_buttons.html", {"level": level})


office_site.register_navigation_item(
    NavigationItem("Levels", "stairs_2", "centers_level_changelist", NavigationGroup.SETTINGS, 20)
)
