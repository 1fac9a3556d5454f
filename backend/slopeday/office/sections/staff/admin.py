from django.contrib import admin
from django.http import HttpRequest

from slopeday.accounts.models import StaffUser
from slopeday.office.base.display import render_badge, render_two_lines
from slopeday.office.base.links import HeaderButton, get_list_url
from slopeday.office.base.model_admin import CenterModelAdmin
from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.sections.staff.views import StaffEditView, StaffInviteView
from slopeday.office.site import office_site


@admin.register(StaffUser, site=office_site)
class StaffUserAdmin(CenterModelAdmin):
    title = "Staff"
    url_prefix = "staff"
    list_pages = {"add": StaffInviteView}
    object_pages = {"change": StaffEditView}
    list_display = ["render_name", "render_status"]
    ordering = ["-is_active", "first_name"]

    def get_header_buttons(self, request: HttpRequest) -> list[HeaderButton]:
        url = get_list_url(StaffUser, "add")
        return [HeaderButton("Invite a staff member", url, "add", is_primary=True)]

    @admin.display(description="Name")
    def render_name(self, staff_user: StaffUser) -> str:
        return render_two_lines(staff_user, staff_user.email)

    @admin.display(description="Status")
    def render_status(self, staff_user: StaffUser) -> str:
        if not staff_user.is_active:
            return render_badge("Inactive", "neutral")
        if not staff_user.has_usable_password():
            return render_badge("Invited", "info")
        return render_badge("Active", "success")


office_site.register_navigation_item(
    NavigationItem("Staff", "badge", "accounts_staffuser_changelist", NavigationGroup.SETTINGS, 40)
)
