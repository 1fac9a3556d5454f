from django.contrib import admin, messages
from django.contrib.auth.hashers import UNUSABLE_PASSWORD_PREFIX
from django.db.models import Q, QuerySet
from django.http import HttpRequest
from django.urls import reverse

from slopeday.accounts.models import Account, AccountStatus
from slopeday.centers.models import Center
from slopeday.oauth.invitations import invite_accounts
from slopeday.office.base.badges import render_account_badge
from slopeday.office.base.display import format_count, render_two_lines
from slopeday.office.base.filters import ConditionFilter
from slopeday.office.base.links import HeaderButton, get_list_url
from slopeday.office.base.model_admin import CenterModelAdmin
from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.sections.families import views
from slopeday.office.sections.families.overview import FamilyOverviewView
from slopeday.office.sections.families.selectors import list_unerased_accounts
from slopeday.office.site import office_site

IS_ACTIVE = Q(status=AccountStatus.ACTIVE)
HAS_NO_PASSWORD = Q(password__startswith=UNUSABLE_PASSWORD_PREFIX)


class AccountStatusFilter(ConditionFilter):
    labels = {
        "all": "All",
        "active": "Active",
        "no-password": "No password yet",
        "inactive": "Inactive",
    }

    def build_conditions(self, center: Center) -> dict[str, Q]:
        return {
            "all": Q(),
            "active": IS_ACTIVE & ~HAS_NO_PASSWORD,
            "no-password": IS_ACTIVE & HAS_NO_PASSWORD,
            "inactive": ~IS_ACTIVE,
        }


@admin.register(Account, site=office_site)
class AccountAdmin(CenterModelAdmin):
    title = "Families"
    url_prefix = "families"
    empty_title = "No families yet"
    empty_message = "Invite a family by e-mail, or import your customer list."
    list_pages = {"add": views.FamilyInviteView}
    object_pages = {
        "change": FamilyOverviewView,
        "edit": views.AccountEditView,
        "invite": views.AccountReinviteView,
        "deactivate": views.AccountDeactivateView,
        "reactivate": views.AccountReactivateView,
        "add-student": views.StudentCreateView,
    }
    actions = ["send_invitations"]
    list_display = ["render_name", "format_students", "phone", "render_status"]
    list_filter = [AccountStatusFilter]
    ordering = ["name", "pk"]
    search_fields = ["name", "email", "phone", "students__first_name"]
    search_help_text = "Search by name, e-mail or phone"

    def get_queryset(self, request: HttpRequest) -> QuerySet[Account]:
        accounts = super().get_queryset(request) & list_unerased_accounts()
        return accounts.prefetch_related("students")

    def get_header_buttons(self, request: HttpRequest) -> list[HeaderButton]:
        return [
            HeaderButton("Import", reverse("admin:family_import"), "upload"),
            HeaderButton("Invite a family", get_list_url(Account, "add"), "add", is_primary=True),
        ]

    @admin.display(description="Account holder")
    def render_name(self, account: Account) -> str:
        return render_two_lines(account.name, account.email)

    @admin.display(description="Students")
    def format_students(self, account: Account) -> str:
        return ", ".join(student.first_name for student in account.students.all())

    @admin.display(description="Status")
    def render_status(self, account: Account) -> str:
        return render_account_badge(account)

    @admin.action(description="Send invitations")
    def send_invitations(self, request: HttpRequest, queryset: QuerySet[Account]) -> None:
        accounts = queryset.filter(IS_ACTIVE, HAS_NO_PASSWORD)
        accounts = accounts.prefetch_related(None).prefetch_related("center")
        invite_accounts(accounts=accounts)
        messages.success(
            request,
            f"{format_count(len(accounts), 'invitation')} sent. "
            "Only families with no password yet get one.",
        )


office_site.register_navigation_item(
    NavigationItem(
        "Families", "group", "accounts_account_changelist", NavigationGroup.CUSTOMERS, 10
    )
)
