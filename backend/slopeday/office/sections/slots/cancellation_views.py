from dataclasses import dataclass
from datetime import date
from functools import cached_property
from typing import Any

from django import forms
from django.db.models import QuerySet
from django.utils import timezone

from slopeday.accounts.models import Account
from slopeday.bookings.models import Booking
from slopeday.bookings.services.slot_cancellation import cancel_slots, list_affected_bookings
from slopeday.lessons.models import Slot
from slopeday.office.base.display import format_count
from slopeday.office.base.form_views import ServiceResult
from slopeday.office.base.history import record_history
from slopeday.office.base.links import get_list_url
from slopeday.office.base.preview_views import PreviewFormView
from slopeday.office.base.query_values import parse_query_value
from slopeday.office.sections.slots.cancellation_forms import SlotCancellationForm
from slopeday.office.sections.slots.display import format_amounts
from slopeday.office.sections.slots.selectors import list_center_slots, list_day_slots
from slopeday.office.sections.today.days import format_day, get_day_url, get_requested_day


@dataclass(frozen=True)
class AffectedFamily:
    account: Account
    bookings: list[Booking]
    total_charge: str


class SlotCancelView(PreviewFormView):
    """Offers the comma-separated `slots` of the query string, or else every slot of its `date`."""

    title = "Cancel lessons"
    template_name = "office/slots/cancel.html"
    preview_template_name = "office/slots/cancel_preview.html"
    form_class = SlotCancellationForm
    submit_label = "See who is affected"

    @cached_property
    def day(self) -> date | None:
        return None if "slots" in self.request.GET else get_requested_day(self.request)

    @cached_property
    def offered_slots(self) -> QuerySet[Slot]:
        if self.day:
            return list_day_slots(self.center, self.day)
        field = forms.ModelMultipleChoiceField(list_center_slots(self.center))
        return parse_query_value(field, self.request.GET["slots"].split(",")) or Slot.objects.none()

    @cached_property
    def active_slots(self) -> list[Slot]:
        return [slot for slot in self.offered_slots if not slot.cancelled_at]

    def get_subtitle(self) -> str:
        return format_day(self.day) if self.day else ""

    def get_back_url(self) -> str:
        return get_day_url(self.day) if self.day else get_list_url(Slot)

    def get_initial(self) -> dict[str, Any]:
        # Closing the slopes at noon must not refund the morning's lessons.
        now = timezone.now()
        return {"slots": [slot for slot in self.active_slots if not self.day or slot.end > now]}

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "slots": self.offered_slots}

    def build_preview(self, form: SlotCancellationForm) -> dict[str, Any]:
        slots = form.cleaned_data["slots"].filter(cancelled_at=None)
        bookings = list(list_affected_bookings(list(slots)))
        return {
            "slot_count": len(slots),
            "booking_count": len(bookings),
            "kept_booking_count": sum(slot.booked for slot in slots) - len(bookings),
            "total_charge": self._format_total_charge(bookings),
            "has_invoiced_booking": any(booking.charged_cents for booking in bookings),
            "families": self._group_by_family(bookings),
        }

    def save_form(self, form: SlotCancellationForm) -> ServiceResult:
        """Opens no transaction: `cancel_slots` is idempotent and commits account by account."""
        slots = [slot for slot in form.cleaned_data["slots"] if not slot.cancelled_at]
        booking_count = cancel_slots(**form.cleaned_data)
        if not slots:
            return ServiceResult("These lessons were already cancelled.", self.get_back_url())
        record_history(instances=slots, staff_user=self.staff_user, text="Cancelled the lesson")
        counts = format_count(len(slots), "lesson"), format_count(booking_count, "booking")
        return ServiceResult(f"{' and '.join(counts)} cancelled.", self.get_back_url())

    def _group_by_family(self, bookings: list[Booking]) -> list[AffectedFamily]:
        bookings_by_account: dict[Account, list[Booking]] = {}
        for booking in bookings:
            bookings_by_account.setdefault(booking.student.account, []).append(booking)
        return [
            AffectedFamily(account, own_bookings, self._format_total_charge(own_bookings))
            for account, own_bookings in bookings_by_account.items()
        ]

    def _format_total_charge(self, bookings: list[Booking]) -> str:
        credits = sum(booking.charged_credits for booking in bookings)
        amount_cents = sum(booking.charged_cents for booking in bookings)
        return " and ".join(format_amounts(credits, amount_cents, self.center.currency))
