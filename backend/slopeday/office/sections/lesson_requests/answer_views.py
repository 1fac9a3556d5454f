from typing import Any

from django import forms
from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import redirect

from slopeday.bookings.models import LessonRequest
from slopeday.bookings.services.lesson_requests import accept_request, decline_request
from slopeday.bookings.services.quotes import quote_alternatives
from slopeday.common.errors import ErrorCode
from slopeday.lessons.models import MAX_REASON_LENGTH, Slot
from slopeday.office.base.fields import MultilineTextField
from slopeday.office.base.form_views import ObjectFormView, ServiceResult
from slopeday.office.base.forms import CenterForm
from slopeday.office.base.links import get_list_url
from slopeday.office.base.query_values import parse_query_value
from slopeday.office.sections.lesson_requests.display import format_preferred_dates
from slopeday.office.sections.roster.booking_views import PRICE_CHANGED_MESSAGE, ExpectedChargeForm


class DeclineForm(CenterForm):
    reason = MultilineTextField(
        max_length=MAX_REASON_LENGTH,
        widget=forms.Textarea,
        help_text="The family reads this in the app. Suggest another day if you can.",
    )


class RequestAnswerView(ObjectFormView[LessonRequest]):
    queryset = LessonRequest.objects.select_related("student__account__center", "student__level")
    error_messages = {
        ErrorCode.INVALID_STATE: "This request was already answered or withdrawn.",
        ErrorCode.PRICE_CHANGED: PRICE_CHANGED_MESSAGE,
    }

    def get_subtitle(self) -> str:
        discipline = self.object.get_discipline_display()
        return f"{self.object.student} · {discipline} · {format_preferred_dates(self.object)}"

    def build_result(self, message: str) -> ServiceResult:
        """Lead to the requests that still wait."""
        return ServiceResult(message, get_list_url(LessonRequest), self.object)


class RequestAcceptView(RequestAnswerView):
    """Quotes and books the `slot` of the query string."""

    title = "Accept request"
    template_name = "office/roster/quote_form.html"
    form_class = ExpectedChargeForm
    submit_label = "Accept and book"
    history_text = "Accepted the request"
    slot: Slot

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        field = forms.ModelChoiceField(self.center.slots.all())
        self.slot = parse_query_value(field, request.GET.get("slot"))
        if not self.slot:
            return redirect(self.get_back_url())
        return super().dispatch(request, *args, **kwargs)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        [line] = quote_alternatives(student=self.object.student, slot_ids=[self.slot.pk])
        return super().get_context_data(line=line, **kwargs)

    def call_service(self, form: ExpectedChargeForm) -> ServiceResult:
        accept_request(
            lesson_request=self.object, slot=self.slot, expected_charge=form.build_charge()
        )
        return self.build_result(f"Request accepted. {self.object.student} is booked.")


class RequestDeclineView(RequestAnswerView):
    title = "Decline request"
    form_class = DeclineForm
    submit_label = "Decline request"
    is_destructive = True
    history_text = "Declined the request"

    def call_service(self, form: DeclineForm) -> ServiceResult:
        decline_request(lesson_request=self.object, **form.cleaned_data)
        return self.build_result("Request declined.")
