from functools import cached_property
from typing import Any

from django.http import HttpResponse
from django.shortcuts import get_object_or_404

from slopeday.accounts.models import StaffUser
from slopeday.centers.models import Center
from slopeday.common.errors import ErrorCode
from slopeday.office.base.form_views import ServiceFormView, ServiceResult
from slopeday.office.base.links import get_list_url
from slopeday.office.sections.centers.forms import CenterCreationForm
from slopeday.office.sections.centers.services import create_center, reinvite_first_staff_user
from slopeday.office.sections.staff.forms import StaffInvitationForm
from slopeday.office.sections.staff.views import INVITATION_ERROR_MESSAGES


class OperatorFormView(ServiceFormView):
    error_messages = {
        **INVITATION_ERROR_MESSAGES,
        ErrorCode.INVALID_STATE: "This center’s staff have signed in and now invite their own.",
    }

    def has_access(self) -> bool:
        return self.staff_user.is_operator

    def get_back_url(self) -> str:
        return get_list_url(Center)


class CenterCreateView(OperatorFormView):
    title = "Add a center"
    description = (
        "Its first staff member gets an e-mail to choose a password, and sets up the rest."
    )
    template_name = "office/centers/create.html"
    form_class = CenterCreationForm
    submit_label = "Add center"

    @cached_property
    def staff_form(self) -> StaffInvitationForm:
        return StaffInvitationForm(self.request.POST or None, prefix="staff")

    def form_valid(self, form: CenterCreationForm) -> HttpResponse:
        return super().form_valid(form) if self.staff_form.is_valid() else self.form_invalid(form)

    def call_service(self, form: CenterCreationForm) -> ServiceResult:
        center, staff_user = form.instance, self.staff_form.instance
        create_center(center=center, first_staff_user=staff_user)
        message = f"{center} is added. Invitation sent to {staff_user.email}."
        return ServiceResult(message, self.get_back_url())


class FirstStaffInviteView(OperatorFormView):
    title = "Invite again"
    description = "Correct the address if it was wrong. The earlier link stops working."
    form_class = StaffInvitationForm
    submit_label = "Send invitation"

    @cached_property
    def selected_center(self) -> Center:
        centers = Center.objects.exclude(staff_users__last_login__isnull=False)
        return get_object_or_404(centers, pk=self.kwargs["pk"])

    def get_subtitle(self) -> str:
        return self.selected_center.name

    def get_form_kwargs(self) -> dict[str, Any]:
        center = self.selected_center
        staff_user = center.staff_users.first() or StaffUser(center=center)
        return {**super().get_form_kwargs(), "instance": staff_user}

    def call_service(self, form: StaffInvitationForm) -> ServiceResult:
        reinvite_first_staff_user(center=self.selected_center, staff_user=form.instance)
        return ServiceResult(f"Invitation sent to {form.instance.email}.", self.get_back_url())
