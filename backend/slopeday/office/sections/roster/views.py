from functools import cached_property
from typing import Any

from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils import timezone

from slopeday.bookings.models import Booking, BookingState
from slopeday.centers.models import Level
from slopeday.common.errors import ErrorCode, ServiceError
from slopeday.lessons.models import Slot
from slopeday.office.base.history import record_history
from slopeday.office.base.links import HeaderButton, get_list_url, get_object_url
from slopeday.office.base.views import ObjectPageView
from slopeday.office.sections.roster.entries import RosterConflictError, save_entry
from slopeday.office.sections.roster.forms import RosterEntryForm
from slopeday.office.sections.roster.selectors import list_roster_bookings, list_waitlist
from slopeday.office.sections.slots.selectors import list_instructor_clashes
from slopeday.office.sections.today.days import get_day_url

ERROR_MESSAGES = {ErrorCode.INVALID_STATE: "This booking was cancelled while the page was open."}


class RosterView(ObjectPageView[Slot]):
    """A lesson's page. From the lesson's start, each student's row is a form."""

    queryset = Slot.objects.select_related("level", "instructor")
    template_name = "office/roster/roster.html"
    has_saved_entry = False

    @cached_property
    def bookings(self) -> list[Booking]:
        return list(list_roster_bookings(self.object))

    @cached_property
    def levels(self) -> list[Level]:
        return list(self.center.levels.all())

    @cached_property
    def has_started(self) -> bool:
        return self.object.start <= timezone.now()

    def get_subtitle(self) -> str:
        return f"{self.object.get_discipline_display()} · {self.object.level}"

    def get_back_url(self) -> str:
        return get_day_url(timezone.localdate(self.object.start))

    def get_header_buttons(self) -> list[HeaderButton]:
        slot = self.object
        if slot.cancelled_at:
            return []
        buttons = [HeaderButton("Edit", get_object_url(slot, "edit"), "edit")]
        if not self.has_started:
            book_url = get_object_url(slot, "book")
            buttons.append(HeaderButton("Book a student", book_url, "add", is_primary=True))
        return buttons

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        slot = self.object
        return super().get_context_data(
            slot=slot,
            has_ended=slot.end <= timezone.now(),
            bookings=[booking for booking in self.bookings if not booking.cancelled_at],
            cancelled_bookings=[booking for booking in self.bookings if booking.cancelled_at],
            waitlist=list_waitlist(slot),
            instructor_clashes=list_instructor_clashes(slot),
            cancel_url=get_list_url(Slot, "cancel", slots=slot.pk),
            **kwargs,
        )

    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        return self.render_to_response(self.get_context_data(forms=self._build_forms()))

    def post(self, request: HttpRequest, **kwargs: Any) -> HttpResponse:
        forms = [self._save_form(form) for form in self._build_forms()]
        if self.has_saved_entry:
            record_history(
                instances=[self.object], staff_user=self.staff_user, text="Updated the roster"
            )
        if unsaved_students := [form.booking.student for form in forms if form.is_unsaved]:
            context = self.get_context_data(forms=forms, unsaved_students=unsaved_students)
            return self.render_to_response(context)
        messages.success(request, "Roster saved.")
        return redirect(get_object_url(self.object))

    def _build_forms(self) -> list[RosterEntryForm]:
        forms = (
            RosterEntryForm(self.request.POST, booking=booking, levels=self.levels)
            for booking in self.bookings
        )
        return [
            form
            for form in forms
            if form.is_bound or (self.has_started and form.booking.state != BookingState.CANCELLED)
        ]

    def _save_form(self, form: RosterEntryForm) -> RosterEntryForm:
        """Save one row, and return the form that shows its outcome."""
        if not form.is_valid():
            return form
        booking = form.booking
        original, edited = form.cleaned_data["original"], form.build_entry()
        if edited != original:
            try:
                save_entry(booking=booking, original=original, edited=edited)
            except RosterConflictError as conflict:
                return RosterEntryForm(booking=booking, levels=self.levels, conflict=conflict)
            except ServiceError as error:
                form.add_error(None, ERROR_MESSAGES.get(error.code, f"{error.code.label}."))
                return form
            self.has_saved_entry = True
            booking.refresh_from_db(fields=["state", "evaluation"])
        return RosterEntryForm(booking=booking, levels=self.levels)
