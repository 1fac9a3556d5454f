from django.contrib import admin
from django.db.models import F, Q
from django.http import HttpRequest
from django.utils.timezone import localdate

from slopeday.billing.models import PunchCard
from slopeday.centers.models import Center
from slopeday.common.dates import format_date
from slopeday.office.base.badges import render_punch_card_badge
from slopeday.office.base.display import render_two_lines
from slopeday.office.base.filters import ConditionFilter
from slopeday.office.base.links import HeaderButton, get_list_url
from slopeday.office.base.model_admin import CenterModelAdmin
from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.sections.punch_cards import views
from slopeday.office.site import office_site


class PunchCardStateFilter(ConditionFilter):
    labels = {"all": "All", "active": "Active", "empty": "Empty", "expired": "Expired"}

    def build_conditions(self, center: Center) -> dict[str, Q]:
        is_expired = Q(expires_on__lt=center.get_local_date())
        is_empty = Q(used=F("total"))
        return {
            "all": Q(),
            "active": ~is_expired & ~is_empty,
            "empty": ~is_expired & is_empty,
            "expired": is_expired,
        }


@admin.register(PunchCard, site=office_site)
class PunchCardAdmin(CenterModelAdmin):
    title = "Punch cards"
    url_prefix = "punch-cards"
    empty_title = "No punch cards yet"
    empty_message = "A punch card lets a student pay for lessons with credits."
    list_pages = {"add": views.PunchCardIssueView}
    object_pages = {
        "change": views.PunchCardDetailView,
        "edit": views.PunchCardEditView,
        "adjust": views.CreditAdjustmentView,
    }
    list_display = ["render_student", "render_card", "format_credits", "render_state"]
    list_filter = [PunchCardStateFilter]
    list_select_related = ["student__account"]
    search_fields = [
        "name",
        "student__first_name",
        "student__account__name",
        "student__account__email",
    ]
    search_help_text = "Search by student, family or card"

    def get_header_buttons(self, request: HttpRequest) -> list[HeaderButton]:
        url = get_list_url(PunchCard, "add")
        return [HeaderButton("Issue a punch card", url, "add", is_primary=True)]

    @admin.display(description="Student")
    def render_student(self, card: PunchCard) -> str:
        return render_two_lines(card.student, card.student.account)

    @admin.display(description="Card")
    def render_card(self, card: PunchCard) -> str:
        expiry = f"Until {format_date(card.expires_on)}" if card.expires_on else "Never expires"
        return render_two_lines(card.name, expiry)

    @admin.display(description="Credits left")
    def format_credits(self, card: PunchCard) -> str:
        return f"{card.credits_left} of {card.total}"

    @admin.display(description="Status")
    def render_state(self, card: PunchCard) -> str:
        return render_punch_card_badge(card, localdate())


office_site.register_navigation_item(
    NavigationItem(
        "Punch cards",
        "confirmation_number",
        "billing_punchcard_changelist",
        NavigationGroup.BILLING,
        10,
    )
)
