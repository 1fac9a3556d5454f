"""The operator's only pages."""

from typing import Any

from django.contrib import admin
from django.db.models import Max, QuerySet
from django.http import Http404, HttpRequest
from django.template.loader import render_to_string

from slopeday.centers.models import Center
from slopeday.office.base.display import render_two_lines
from slopeday.office.base.links import HeaderButton, get_list_url
from slopeday.office.base.model_admin import CenterModelAdmin
from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.base.scoping import get_staff_user
from slopeday.office.sections.centers.views import CenterCreateView, FirstStaffInviteView
from slopeday.office.site import office_site


@admin.register(Center, site=office_site)
class CenterAdmin(CenterModelAdmin):
    title = "Centers"
    url_prefix = "centers"
    empty_title = "No centers yet"
    empty_message = "Add a ski center and invite its first staff member."
    list_pages = {"add": CenterCreateView}
    object_pages = {"invite": FirstStaffInviteView}
    list_display = ["render_name", "email", "timezone", "currency", "render_status"]
    list_display_links = None
    search_fields = ["name", "town"]
    search_help_text = "Search by name or town"

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        if not get_staff_user(request).is_operator:
            raise Http404("Only an operator lists centers.")
        return Center.objects.annotate(last_sign_in=Max("staff_users__last_login")).order_by("name")

    def get_header_buttons(self, request: HttpRequest) -> list[HeaderButton]:
        return [HeaderButton("Add a center", get_list_url(Center, "add"), "add", is_primary=True)]

    @admin.display(description="Center")
    def render_name(self, center: Center) -> str:
        return render_two_lines(center.name, center.town)

    @admin.display(description="Status")
    def render_status(self, center: Center) -> str:
        return render_to_string("office/centers/status.html", {"center": center})


office_site.register_navigation_item(
    NavigationItem(
        "Centers", "landscape", "centers_center_changelist", NavigationGroup.OPERATOR, 10
    )
)
