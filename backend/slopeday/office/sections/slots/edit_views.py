from typing import Any

from django.utils.timezone import localtime

from slopeday.bookings.models import Booking
from slopeday.bookings.services.slot_changes import RosterClashError, update_slot
from slopeday.common.errors import ErrorCode
from slopeday.lessons.models import Slot
from slopeday.office.base.display import format_count
from slopeday.office.base.form_views import ObjectFormView, ServiceResult
from slopeday.office.sections.slots.display import format_slot_time
from slopeday.office.sections.slots.forms import MINUTE, SlotEditForm


class SlotEditView(ObjectFormView[Slot]):
    queryset = Slot.objects.all()
    title = "Edit or move lesson"
    template_name = "office/slots/edit.html"
    form_class = SlotEditForm
    history_text = "Edited the lesson"
    error_messages = {
        ErrorCode.TIME_CLASH: "Nothing was saved. These students have another lesson at that time.",
        ErrorCode.SLOT_STARTED: "Attendance is already recorded, so this lesson can’t move.",
    }
    clashing_bookings: list[Booking] = []

    def get_subtitle(self) -> str:
        return format_slot_time(self.object)

    def get_description(self) -> str:
        if not self.object.booked:
            return ""
        return (
            f"{format_count(self.object.booked, 'student')} booked. Families are told about a new "
            "time, instructor or meeting point. A new price applies only to new bookings."
        )

    def get_initial(self) -> dict[str, Any]:
        start = localtime(self.object.start)
        return {
            "date": start.date(),
            "start_time": f"{start:%H:%M}",
            "duration_minutes": (self.object.end - self.object.start) // MINUTE,
        }

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "instance": self.object}

    def call_service(self, form: SlotEditForm) -> ServiceResult:
        try:
            update_slot(slot=self.object, **form.build_changes())
        except RosterClashError as error:
            self.clashing_bookings = error.bookings
            raise
        return self.build_result("Lesson saved.")
