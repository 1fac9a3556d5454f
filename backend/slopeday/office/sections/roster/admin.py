from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest
from django.utils import timezone

from slopeday.bookings.models import Booking, BookingState
from slopeday.centers.models import Center
from slopeday.office.base.display import render_two_lines
from slopeday.office.base.filters import ConditionFilter
from slopeday.office.base.model_admin import CenterModelAdmin
from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.base.pagination import RelatedOrderPaginator
from slopeday.office.base.scoping import get_center
from slopeday.office.sections.roster.booking_views import BookingRedirectView
from slopeday.office.sections.roster.cancellation_views import BookingCancelView, WaitlistRemoveView
from slopeday.office.sections.roster.display import format_charge, render_booking_badge
from slopeday.office.sections.roster.search import BOOKING_SEARCH_FIELDS, search_bookings
from slopeday.office.sections.roster.selectors import HAS_UNERASED_STUDENT
from slopeday.office.sections.slots.display import format_slot_time
from slopeday.office.site import office_site


class BookingStatusFilter(ConditionFilter):
    labels = {"all": "All", "upcoming": "Upcoming", "past": "Past", "cancelled": "Cancelled"}

    def build_conditions(self, center: Center) -> dict[str, Q]:
        is_cancelled = Q(state=BookingState.CANCELLED)
        has_ended = Q(slot__end__lte=timezone.now())
        return {
            "all": Q(),
            "upcoming": ~is_cancelled & ~has_ended,
            "past": ~is_cancelled & has_ended,
            "cancelled": is_cancelled,
        }


@admin.register(Booking, site=office_site)
class BookingAdmin(CenterModelAdmin):
    title = "Bookings"
    url_prefix = "bookings"
    empty_title = "No bookings yet"
    empty_message = "Families book in the app. To book at the desk, open a lesson."
    object_pages = {"change": BookingRedirectView, "cancel": BookingCancelView}
    list_display = ["render_student", "render_lesson", "format_charge", "render_state"]
    list_filter = [BookingStatusFilter]
    paginator_class = RelatedOrderPaginator
    list_select_related = ["student__account", "slot__center"]
    search_fields = BOOKING_SEARCH_FIELDS
    search_help_text = "Search by student, family or lesson"

    def get_queryset(self, request: HttpRequest) -> QuerySet[Booking]:
        return super().get_queryset(request).filter(HAS_UNERASED_STUDENT)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Booking], search_term: str
    ) -> tuple[QuerySet[Booking], bool]:
        return search_bookings(get_center(request), queryset, search_term), False

    def get_ordering(self, request: HttpRequest) -> tuple[str, ...]:
        is_upcoming = request.GET.get("status") == "upcoming"
        return ("slot__start", "pk") if is_upcoming else ("-slot__start", "-pk")

    @admin.display(description="Student")
    def render_student(self, booking: Booking) -> str:
        return render_two_lines(booking.student, booking.student.account)

    @admin.display(description="Lesson")
    def render_lesson(self, booking: Booking) -> str:
        return render_two_lines(booking.slot, format_slot_time(booking.slot))

    @admin.display(description="Charge")
    def format_charge(self, booking: Booking) -> str:
        return format_charge(booking.charge, booking.slot.center.currency)

    @admin.display(description="Status")
    def render_state(self, booking: Booking) -> str:
        return render_booking_badge(booking)


office_site.register_page(
    "lessons/waitlist/<int:pk>/remove/", WaitlistRemoveView, name="waitlist_remove"
)
office_site.register_navigation_item(
    NavigationItem(
        "Bookings", "event_available", "bookings_booking_changelist", NavigationGroup.LESSONS, 20
    )
)
