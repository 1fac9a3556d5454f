from functools import cached_property
from typing import Any

from django import forms
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect

from slopeday.accounts.models import Student
from slopeday.bookings.models import Booking, Charge
from slopeday.bookings.services.booking import create_booking
from slopeday.bookings.services.quotes import quote_alternatives
from slopeday.common.errors import ErrorCode, NotFoundError
from slopeday.lessons.models import Slot
from slopeday.office.base.display import append_payment_link
from slopeday.office.base.form_views import ObjectFormView, ServiceResult
from slopeday.office.base.forms import CenterForm
from slopeday.office.base.links import get_object_url
from slopeday.office.base.lookups import StudentField
from slopeday.office.base.views import ObjectMixin
from slopeday.office.sections.slots.display import format_slot_label

PRICE_CHANGED_MESSAGE = "The charge has changed, so nothing was booked. Check it and confirm again."


class StudentForm(CenterForm):
    student = StudentField()
    # Select2 fires jQuery events, which reach an inline handler but not Alpine's listeners.
    student.widget.attrs["onchange"] = "this.form.submit()"


class ExpectedChargeForm(CenterForm):
    """The charge that the page showed. office/roster/quote_form.html renders the inputs."""

    credits = forms.IntegerField()
    amount_cents = forms.IntegerField()

    def build_charge(self) -> Charge:
        return Charge(**self.cleaned_data)


class DeskBookingView(ObjectFormView[Slot]):
    """Quotes and books the `student` of the query string."""

    queryset = Slot.objects.all()
    title = "Book a student"
    template_name = "office/roster/book.html"
    form_class = ExpectedChargeForm
    submit_label = "Book"
    history_text = "Booked a student"
    error_messages = {
        ErrorCode.PRICE_CHANGED: PRICE_CHANGED_MESSAGE,
        ErrorCode.NOT_FOUND: "Choose a student of an active family.",
    }

    @cached_property
    def student_form(self) -> StudentForm:
        query = self.request.GET
        return StudentForm(query if "student" in query else None, center=self.center)

    @property
    def student(self) -> Student | None:
        return self.student_form.cleaned_data["student"] if self.student_form.is_valid() else None

    def get_subtitle(self) -> str:
        return format_slot_label(self.object)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        if self.student:
            [kwargs["line"]] = quote_alternatives(student=self.student, slot_ids=[self.object.pk])
        return super().get_context_data(**kwargs)

    def call_service(self, form: ExpectedChargeForm) -> ServiceResult:
        if self.student is None:
            raise NotFoundError(ErrorCode.NOT_FOUND, "student: No such active student.")
        booking = create_booking(
            student=self.student, slot=self.object, expected_charge=form.build_charge()
        )
        message = f"{self.student} is booked."
        if booking.invoice_line:
            message = append_payment_link(message, booking.invoice_line.invoice)
        return self.build_result(message)


class BookingRedirectView(ObjectMixin[Booking]):
    """A booking has no page of its own: it is a row of its lesson's roster."""

    queryset = Booking.objects.select_related("slot")

    def get(self, request: HttpRequest, pk: int) -> HttpResponse:
        return redirect(f"{get_object_url(self.object.slot)}#booking-{pk}")
