from django.contrib import admin
from django.db.models import Q
from django.http import HttpRequest
from django.utils.timezone import localdate

from slopeday.centers.models import Center
from slopeday.common.dates import format_date
from slopeday.office.base.badges import render_rental_card_badge
from slopeday.office.base.display import render_two_lines
from slopeday.office.base.filters import ConditionFilter
from slopeday.office.base.links import HeaderButton, get_list_url
from slopeday.office.base.model_admin import CenterModelAdmin
from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.sections.rental_cards import views
from slopeday.office.site import office_site
from slopeday.rentals.models import RentalCard


class RentalCardStateFilter(ConditionFilter):
    labels = {"all": "All", "out": "Not returned", "due-back": "Due back", "returned": "Returned"}

    def build_conditions(self, center: Center) -> dict[str, Q]:
        is_out = Q(returned_on=None)
        return {
            "all": Q(),
            "out": is_out,
            "due-back": is_out & Q(valid_to__lt=center.get_local_date()),
            "returned": ~is_out,
        }


@admin.register(RentalCard, site=office_site)
class RentalCardAdmin(CenterModelAdmin):
    title = "Rental cards"
    url_prefix = "rental-cards"
    empty_title = "No rental cards yet"
    empty_message = "A family shows its rental card’s QR code at your rental desk."
    list_pages = {"add": views.RentalCardIssueView}
    object_pages = {
        "change": views.RentalCardDetailView,
        "edit": views.RentalCardEditView,
        "return": views.RentalCardReturnView,
    }
    list_display = ["render_student", "render_item", "format_last_day", "render_state"]
    list_filter = [RentalCardStateFilter]
    list_select_related = ["student__account"]
    search_fields = [
        "code",
        "item",
        "student__first_name",
        "student__account__name",
        "student__account__email",
    ]
    search_help_text = "Scan a code, or search by name or item"

    def get_header_buttons(self, request: HttpRequest) -> list[HeaderButton]:
        url = get_list_url(RentalCard, "add")
        return [HeaderButton("Issue a rental card", url, "add", is_primary=True)]

    @admin.display(description="Student")
    def render_student(self, card: RentalCard) -> str:
        return render_two_lines(card.student, card.student.account)

    @admin.display(description="Item")
    def render_item(self, card: RentalCard) -> str:
        return render_two_lines(card.item, card.code)

    @admin.display(description="Last day")
    def format_last_day(self, card: RentalCard) -> str:
        return format_date(card.valid_to)

    @admin.display(description="Status")
    def render_state(self, card: RentalCard) -> str:
        return render_rental_card_badge(card, localdate())


office_site.register_navigation_item(
    NavigationItem(
        "Rental cards", "qr_code", "rentals_rentalcard_changelist", NavigationGroup.BILLING, 30
    )
)
