from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest
from django.utils import timezone

from slopeday.bookings.models import LessonRequest, LessonRequestState
from slopeday.centers.models import Center
from slopeday.common.dates import format_local_datetime
from slopeday.office.base.display import render_two_lines
from slopeday.office.base.filters import ConditionFilter
from slopeday.office.base.model_admin import CenterModelAdmin
from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.sections.lesson_requests import answer_views, display
from slopeday.office.sections.lesson_requests.selectors import list_pending_requests
from slopeday.office.sections.lesson_requests.views import RequestDetailView
from slopeday.office.sections.roster.selectors import HAS_UNERASED_STUDENT
from slopeday.office.site import office_site


class RequestStateFilter(ConditionFilter):
    labels = {state.lower(): state for state in LessonRequestState.values} | {"all": "All"}

    def build_conditions(self, center: Center) -> dict[str, Q]:
        return {state.lower(): Q(state=state) for state in LessonRequestState} | {"all": Q()}


@admin.register(LessonRequest, site=office_site)
class LessonRequestAdmin(CenterModelAdmin):
    title = "Requests"
    url_prefix = "requests"
    empty_title = "No requests waiting"
    empty_message = "When no lesson suits a family, it can send you a request from the app."
    object_pages = {
        "change": RequestDetailView,
        "accept": answer_views.RequestAcceptView,
        "decline": answer_views.RequestDeclineView,
    }
    list_display = ["render_student", "render_preferences", "format_creation_time", "render_state"]
    list_filter = [RequestStateFilter]
    list_select_related = ["student__account", "student__level"]
    search_fields = ["student__first_name", "student__account__name", "student__account__email"]
    search_help_text = "Search by student or family"

    def get_queryset(self, request: HttpRequest) -> QuerySet[LessonRequest]:
        return super().get_queryset(request).filter(HAS_UNERASED_STUDENT)

    def get_ordering(self, request: HttpRequest) -> tuple[str, ...]:
        """Pending requests are a queue, so the oldest comes first."""
        return ("pk",) if request.GET.get("status", "pending") == "pending" else ("-pk",)

    @admin.display(description="Student")
    def render_student(self, lesson_request: LessonRequest) -> str:
        return render_two_lines(lesson_request.student, lesson_request.student.account)

    @admin.display(description="Asks for")
    def render_preferences(self, lesson_request: LessonRequest) -> str:
        return render_two_lines(
            f"{lesson_request.get_discipline_display()} · {lesson_request.student.level}",
            display.format_preferred_dates(lesson_request),
        )

    @admin.display(description="Sent")
    def format_creation_time(self, lesson_request: LessonRequest) -> str:
        return format_local_datetime(lesson_request.created_at, timezone.get_current_timezone())

    @admin.display(description="Status")
    def render_state(self, lesson_request: LessonRequest) -> str:
        return display.render_request_badge(lesson_request)


office_site.register_navigation_item(
    NavigationItem(
        "Requests",
        "pending_actions",
        "bookings_lessonrequest_changelist",
        NavigationGroup.LESSONS,
        30,
        list_pending_requests,
    )
)
