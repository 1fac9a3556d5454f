from datetime import timedelta

from django.contrib import admin
from django.db.models import QuerySet
from django.utils.html import format_html
from django.utils.timezone import localdate

from slopeday.centers.models import Center
from slopeday.common.dates import format_date
from slopeday.deletion.models import DeletionRequest, DeletionRequestState
from slopeday.office.base.display import render_badge, render_two_lines
from slopeday.office.base.links import get_object_url
from slopeday.office.base.model_admin import CenterModelAdmin
from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.sections.deletion_requests.views import DeletionCompleteView
from slopeday.office.site import office_site

ANSWER_PERIOD = timedelta(days=30)


@admin.register(DeletionRequest, site=office_site)
class DeletionRequestAdmin(CenterModelAdmin):
    title = "Deletion requests"
    url_prefix = "deletion-requests"
    empty_title = "No deletion requests"
    empty_message = "When a family asks for its data to be deleted, you have 30 days to do it."
    object_pages = {"complete": DeletionCompleteView}
    list_display = ["render_family", "format_request_date", "render_state", "render_review_link"]
    list_display_links = None
    list_select_related = ["account"]
    ordering = ["-state", "-completed_at", "requested_at"]

    @admin.display(description="Family")
    def render_family(self, request: DeletionRequest) -> str:
        return render_two_lines(
            request.account, "" if request.completed_at else request.account.email
        )

    @admin.display(description="Asked on")
    def format_request_date(self, request: DeletionRequest) -> str:
        return format_date(localdate(request.requested_at))

    @admin.display(description="Status")
    def render_state(self, request: DeletionRequest) -> str:
        if request.completed_at:
            return render_badge(f"Done {format_date(localdate(request.completed_at))}", "neutral")
        due_on = localdate(request.requested_at) + ANSWER_PERIOD
        is_late = due_on < localdate()
        return render_badge(f"Due {format_date(due_on)}", "danger" if is_late else "warning")

    @admin.display(description="Next step")
    def render_review_link(self, request: DeletionRequest) -> str | None:
        if request.completed_at:
            return None
        url = get_object_url(request, "complete")
        return format_html('<a class="button" href="{}">Review</a>', url)


def list_open_deletion_requests(center: Center) -> QuerySet[DeletionRequest]:
    requests = DeletionRequest.objects.filter(state=DeletionRequestState.OPEN)
    return requests.filter(account__center=center)


office_site.register_navigation_item(
    NavigationItem(
        "Data deletion",
        "person_remove",
        "deletion_deletionrequest_changelist",
        NavigationGroup.CUSTOMERS,
        30,
        list_open_deletion_requests,
    )
)
