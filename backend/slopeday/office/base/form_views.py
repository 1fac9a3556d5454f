from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from django.contrib import messages
from django.db import IntegrityError
from django.db.models import Model
from django.forms import BaseForm, UUIDField
from django.http import HttpResponse
from django.shortcuts import redirect
from django.views.generic import FormView

from slopeday.common.errors import ErrorCode, ServiceError
from slopeday.common.transactions import run_in_transaction
from slopeday.office.base.forms import CenterForm, CenterFormMixin
from slopeday.office.base.history import record_history
from slopeday.office.base.links import get_object_url
from slopeday.office.base.query_values import parse_query_value
from slopeday.office.base.scoping import ModelT
from slopeday.office.base.views import ObjectMixin, PageView
from slopeday.office.models import FormSubmission

REPEATED_SUBMISSION_MESSAGE = "This was already saved, so it wasn’t saved a second time."
# A unique value was taken, or a chosen row was deleted, after the form was validated.
MYSQL_CONCURRENT_CHANGE_ERRORS = {1062, 1452}


@dataclass(frozen=True)
class ServiceResult:
    """What staff read and where they go after a save, and the row whose history records it."""

    message: str
    url: str
    changed_object: Model | None = None


class ServiceFormView(PageView, FormView[Any]):
    """A form that calls a service. With the default `form_class`, it is a confirmation page.

    A ServiceError shows above the form, with the input kept: `error_messages[code]` if present,
    otherwise the code's label.
    """

    template_name = "office/form.html"
    form_class: type[BaseForm] = CenterForm
    description = ""
    submit_label = "Save"
    is_destructive = False
    history_text = ""
    error_messages: Mapping[ErrorCode, str] = {}
    # The fields that a link may fill in through the query string.
    prefilled_fields: list[str] = []

    def call_service(self, form: Any) -> ServiceResult:
        raise NotImplementedError

    def get_description(self) -> str:
        return self.description

    def get_initial(self) -> dict[str, Any]:
        query = self.request.GET
        return {name: query[name] for name in self.prefilled_fields if name in query}

    def get_form_kwargs(self) -> dict[str, Any]:
        kwargs = super().get_form_kwargs()
        if issubclass(self.get_form_class(), CenterFormMixin):
            kwargs["center"] = self.center
        return kwargs

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(submission_id=uuid4(), **kwargs)

    def form_valid(self, form: Any) -> HttpResponse:
        try:
            result = self.save_form(form)
        except (ServiceError, IntegrityError) as error:
            form.add_error(None, self._describe_error(error))
            return self.form_invalid(form)
        messages.success(self.request, result.message)
        return redirect(result.url)

    @run_in_transaction
    def save_form(self, form: Any) -> ServiceResult:
        """Call the service at most once for each `submission_id`."""
        submission_id = parse_query_value(UUIDField(), self.request.POST.get("submission_id"))
        # A concurrent repeat blocks on this insert until the first one commits or rolls back.
        submission, is_new = FormSubmission.objects.get_or_create(pk=submission_id or uuid4())
        if not is_new:
            return ServiceResult(REPEATED_SUBMISSION_MESSAGE, submission.result_url)
        result = self.call_service(form)
        if result.changed_object:
            record_history(
                instances=[result.changed_object],
                staff_user=self.staff_user,
                text=self.history_text,
            )
        submission.result_url = result.url
        submission.save(update_fields=["result_url"])
        return result

    def _describe_error(self, error: ServiceError | IntegrityError) -> str:
        if isinstance(error, ServiceError):
            return self.error_messages.get(error.code, f"{error.code.label}.")
        if error.args[0] not in MYSQL_CONCURRENT_CHANGE_ERRORS:
            raise error
        return "A colleague changed this at the same moment. Check it and try again."


class ObjectFormView(ObjectMixin[ModelT], ServiceFormView):
    """A form that changes one row and returns to that row's page."""

    def get_subtitle(self) -> str:
        return str(self.object)

    def get_back_url(self) -> str:
        return get_object_url(self.object)

    def build_result(self, message: str) -> ServiceResult:
        return ServiceResult(message, self.get_back_url(), self.object)
