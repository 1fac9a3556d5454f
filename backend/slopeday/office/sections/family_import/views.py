from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render

from slopeday.accounts.models import Account
from slopeday.common.errors import ErrorCode
from slopeday.office.base.display import format_count
from slopeday.office.base.form_views import ServiceFormView, ServiceResult
from slopeday.office.base.links import get_list_url
from slopeday.office.base.views import OfficeView
from slopeday.office.sections.family_import.columns import COLUMNS
from slopeday.office.sections.family_import.forms import ImportForm
from slopeday.office.sections.family_import.services import import_families, plan_import


def describe_additions(account_count: int, student_count: int) -> str:
    families = format_count(account_count, "family", "families")
    return f"{families} and {format_count(student_count, 'student')}"


class ImportView(ServiceFormView):
    """The browser keeps the file between preview and import, so the server stores no copy."""

    title = "Import families"
    template_name = "office/family_import/form.html"
    description = (
        "You see a preview before anything is added. "
        "Families and students that you already have stay as they are."
    )
    form_class = ImportForm
    extra_context = {"columns": COLUMNS}
    error_messages = {
        ErrorCode.INVALID: "Nothing was imported. Choose the file again to see the rows to fix.",
    }

    def get_back_url(self) -> str:
        return get_list_url(Account)

    def call_service(self, form: ImportForm) -> ServiceResult:
        result = import_families(
            center=self.center,
            table=form.cleaned_data["file"],
            send_invitations=form.cleaned_data["send_invitations"],
        )
        additions = describe_additions(result.account_count, result.student_count)
        return ServiceResult(f"{additions} imported.", self.get_back_url())


class ImportPreviewView(OfficeView):
    def post(self, request: HttpRequest) -> HttpResponse:
        form = ImportForm(request.POST, request.FILES)
        context: dict[str, Any] = {"form": form}
        if form.is_valid():
            table = form.cleaned_data["file"]
            plan = plan_import(center=self.center, table=table)
            additions = describe_additions(len(plan.new_accounts), len(plan.new_students))
            context.update(table=table, plan=plan, additions=additions)
        return render(request, "office/family_import/preview.html", context)
