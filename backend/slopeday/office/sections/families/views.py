from copy import copy
from typing import Any

from slopeday.accounts.models import Account, AccountStatus, Student
from slopeday.accounts.services import activate_account, deactivate_account
from slopeday.oauth.invitations import invite_accounts
from slopeday.office.base.form_views import ObjectFormView, ServiceResult
from slopeday.office.base.formset_views import ServiceFormSetView
from slopeday.office.base.links import get_list_url, get_object_url
from slopeday.office.sections.families.forms import AccountForm, StudentFormSet
from slopeday.office.sections.families.selectors import list_unerased_accounts
from slopeday.office.sections.families.services import invite_family, update_account
from slopeday.office.sections.students.forms import StudentForm


class FamilyInviteView(ServiceFormSetView):
    title = "Invite a family"
    description = "They get an e-mail with a link to choose a password for the app."
    form_class = AccountForm
    formset_class = StudentFormSet
    formset_heading = "Students"
    add_row_label = "Add another student"
    submit_label = "Send invitation"
    history_text = "Invited the family"

    def get_back_url(self) -> str:
        return get_list_url(Account)

    def call_service(self, form: AccountForm) -> ServiceResult:
        students = [row.instance for row in self.list_filled_rows()]
        account = invite_family(center=self.center, students=students, **form.cleaned_data)
        message = f"Invitation sent to {account.email}."
        return ServiceResult(message, get_object_url(account), account)


class AccountEditView(ObjectFormView[Account]):
    queryset = list_unerased_accounts()
    title = "Edit family"
    description = "A new e-mail address signs the family out of the app and gets a new invitation."
    form_class = AccountForm
    history_text = "Edited the contact details"

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "instance": copy(self.object)}

    def call_service(self, form: AccountForm) -> ServiceResult:
        update_account(account=self.object, **form.cleaned_data)
        return self.build_result("The family is saved.")


class AccountReinviteView(ObjectFormView[Account]):
    queryset = Account.objects.filter(status=AccountStatus.ACTIVE)
    title = "Send an invitation?"
    submit_label = "Send invitation"
    history_text = "Sent an invitation"

    def get_description(self) -> str:
        return f"{self.object.email} gets an e-mail with a new link to choose a password."

    def call_service(self, form: Any) -> ServiceResult:
        invite_accounts(accounts=[self.object])
        return self.build_result(f"Invitation sent to {self.object.email}.")


class AccountDeactivateView(ObjectFormView[Account]):
    queryset = list_unerased_accounts()
    title = "Deactivate this family?"
    description = (
        "They are signed out of the app and can’t sign in until you reactivate them. "
        "Their bookings, cards and invoices stay as they are."
    )
    submit_label = "Deactivate"
    is_destructive = True
    history_text = "Deactivated the family"

    def call_service(self, form: Any) -> ServiceResult:
        deactivate_account(account=self.object)
        return self.build_result(f"{self.object} can no longer use the app.")


class AccountReactivateView(ObjectFormView[Account]):
    queryset = list_unerased_accounts()
    title = "Reactivate this family?"
    description = "They can sign in to the app again."
    submit_label = "Reactivate"
    history_text = "Reactivated the family"

    def call_service(self, form: Any) -> ServiceResult:
        activate_account(account=self.object)
        return self.build_result(f"{self.object} can use the app again.")


class StudentCreateView(ObjectFormView[Account]):
    queryset = list_unerased_accounts()
    title = "Add a student"
    form_class = StudentForm
    submit_label = "Add student"
    history_text = "Added a student"

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "instance": Student(account=self.object)}

    def call_service(self, form: StudentForm) -> ServiceResult:
        return self.build_result(f"{form.save()} is added.")
