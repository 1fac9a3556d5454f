from typing import Any

from django.utils import timezone

from slopeday.bookings.models import Booking, WaitlistEntry
from slopeday.bookings.services.cancellation import cancel_booking_as_staff
from slopeday.bookings.services.waitlist import leave_waitlist
from slopeday.office.base.form_views import ObjectFormView, ServiceResult
from slopeday.office.base.forms import CenterForm
from slopeday.office.base.links import get_object_url
from slopeday.office.sections.slots.cancellation_forms import CancellationForm
from slopeday.office.sections.slots.display import format_slot_label


class BookingCancelView(ObjectFormView[Booking]):
    queryset = Booking.objects.select_related("student__account", "student__level", "slot")
    title = "Cancel booking"
    template_name = "office/roster/cancel_booking.html"
    form_class = CancellationForm
    submit_label = "Cancel booking"
    is_destructive = True
    history_text = "Cancelled a booking"

    def get_subtitle(self) -> str:
        return format_slot_label(self.object.slot)

    def get_back_url(self) -> str:
        return get_object_url(self.object.slot)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        deadline = self.object.slot.get_cancel_deadline(self.center)
        return super().get_context_data(
            cancel_deadline=deadline, is_late=timezone.now() > deadline, **kwargs
        )

    def call_service(self, form: CancellationForm) -> ServiceResult:
        booking = self.object
        if booking.cancelled_at:
            return ServiceResult("This booking was already cancelled.", self.get_back_url())
        cancel_booking_as_staff(booking=booking, **form.cleaned_data)
        message = f"{booking.student}’s booking is cancelled."
        return ServiceResult(message, self.get_back_url(), booking.slot)


class WaitlistRemoveView(ObjectFormView[WaitlistEntry]):
    queryset = WaitlistEntry.objects.select_related("student", "slot")
    title = "Remove from the waitlist"
    submit_label = "Remove"
    is_destructive = True
    history_text = "Removed a student from the waitlist"

    def get_subtitle(self) -> str:
        return format_slot_label(self.object.slot)

    def get_description(self) -> str:
        return (
            f"{self.object.student} leaves the line, and a place that was held passes to the next "
            "student. The family gets no notification."
        )

    def get_back_url(self) -> str:
        return get_object_url(self.object.slot)

    def call_service(self, form: CenterForm) -> ServiceResult:
        leave_waitlist(entry=self.object)
        message = f"{self.object.student} is off the waitlist."
        return ServiceResult(message, self.get_back_url(), self.object.slot)
