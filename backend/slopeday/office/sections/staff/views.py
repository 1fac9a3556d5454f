from copy import copy
from typing import Any

from slopeday.accounts.models import StaffUser
from slopeday.common.errors import ErrorCode
from slopeday.office.base.form_views import ServiceFormView, ServiceResult
from slopeday.office.base.links import get_list_url
from slopeday.office.base.views import ObjectMixin
from slopeday.office.sections.staff.forms import StaffEditForm, StaffInvitationForm
from slopeday.office.sections.staff.services import invite_staff_user

INVITATION_ERROR_MESSAGES = {
    ErrorCode.UNAVAILABLE: "The invitation couldn’t be e-mailed, so nothing was saved. Try again."
}


class StaffInviteView(ServiceFormView):
    title = "Invite a staff member"
    description = (
        "They get an e-mail with a link to choose a password, and can do all that you can."
    )
    form_class = StaffInvitationForm
    submit_label = "Send invitation"
    error_messages = INVITATION_ERROR_MESSAGES

    def get_back_url(self) -> str:
        return get_list_url(StaffUser)

    def call_service(self, form: StaffInvitationForm) -> ServiceResult:
        form.instance.center = self.center
        invite_staff_user(staff_user=form.instance)
        return ServiceResult(f"Invitation sent to {form.instance.email}.", self.get_back_url())


class StaffEditView(ObjectMixin[StaffUser], ServiceFormView):
    queryset = StaffUser.objects.all()
    form_class = StaffEditForm
    error_messages = INVITATION_ERROR_MESSAGES

    def get_title(self) -> str:
        return str(self.object)

    def get_description(self) -> str:
        if self.object.has_usable_password():
            return ""
        return "They haven’t chosen a password yet. Saving sends the invitation again."

    def get_back_url(self) -> str:
        return get_list_url(StaffUser)

    def get_form(self, form_class: Any = None) -> StaffEditForm:
        form = StaffEditForm(instance=copy(self.object), **self.get_form_kwargs())
        if self.object == self.staff_user:
            form.fields["is_active"].disabled = True
            form.fields["is_active"].help_text = "Only a colleague can switch off your sign-in."
        elif self.object.has_usable_password():
            form.fields["email"].disabled = True
            form.fields[
                "email"
            ].help_text = "Only they can change the address that they sign in with."
        return form

    def call_service(self, form: StaffEditForm) -> ServiceResult:
        staff_user = form.instance
        if staff_user.is_active and not staff_user.has_usable_password():
            invite_staff_user(staff_user=staff_user)
            return ServiceResult(f"Invitation sent to {staff_user.email}.", self.get_back_url())
        staff_user.save(update_fields=form.changed_data)
        return ServiceResult(f"{staff_user} is saved.", self.get_back_url())
