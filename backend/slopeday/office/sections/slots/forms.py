from datetime import timedelta
from typing import Any, cast

from django import forms
from django.core.exceptions import ValidationError
from django.db.models import Q

from slopeday.bookings.services.slot_changes import SlotChanges
from slopeday.common.errors import InvalidInputError
from slopeday.lessons.models import MAX_COUNT, Discipline, Slot
from slopeday.lessons.validation import MAX_DURATION, validate_upcoming_start
from slopeday.office.base.display import format_count
from slopeday.office.base.fields import DateField, MoneyField, TimeField, combine_local_datetime
from slopeday.office.base.forms import CenterModelForm

MINUTE = timedelta(minutes=1)
LESSON_FIELDS = ["title", "discipline", "level", "instructor", "meeting_point", "capacity"]
PRICE_FIELDS = ["price_credits", "price_cents"]
TEXT_FIELDS = ["description", "notes"]
DETAIL_FIELDS = [*LESSON_FIELDS, *PRICE_FIELDS, *TEXT_FIELDS]


def build_fieldsets(time_fields: list[str]) -> dict[str, list[str]]:
    return {
        "Lesson": LESSON_FIELDS,
        "When": time_fields,
        "Price": PRICE_FIELDS,
        "Shown in the app": TEXT_FIELDS,
    }


class SlotForm(CenterModelForm[Slot]):
    """The fields that publishing and editing share. Only a service saves them."""

    discipline = forms.ChoiceField(choices=Discipline.choices)
    duration_minutes = forms.IntegerField(
        label="Length in minutes", min_value=5, max_value=MAX_DURATION // MINUTE, initial=120
    )
    capacity = forms.IntegerField(label="Places", min_value=1, max_value=MAX_COUNT)
    price_credits = forms.IntegerField(
        label="Credits",
        required=False,
        min_value=0,
        max_value=MAX_COUNT,
        help_text="With no credits and no price, the lesson is free.",
    )
    price_cents = MoneyField(
        label="Price", required=False, min_cents=0, help_text="Invoiced if no punch card pays."
    )

    class Meta:
        model = Slot
        fields = DETAIL_FIELDS
        help_texts = {"notes": "Such as what to bring."}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        field = cast("forms.ModelChoiceField[Any]", self.fields["instructor"])
        is_offered = Q(is_active=True) | Q(pk=self.instance.instructor_id)
        field.queryset = self.center.instructors.filter(is_offered)

    def clean_price_credits(self) -> int | None:
        return self.cleaned_data["price_credits"] or None

    def clean_price_cents(self) -> int | None:
        return self.cleaned_data["price_cents"] or None


class SlotEditForm(SlotForm):
    date = DateField(label="Day")
    start_time = TimeField(label="Start")

    fieldsets = build_fieldsets(["date", "start_time", "duration_minutes"])

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        # `changed_data` then compares with what the page showed, so a colleague's edit survives.
        for field in self.fields.values():
            field.show_hidden_initial = True

    def clean_capacity(self) -> int:
        capacity: int = self.cleaned_data["capacity"]
        taken_seat_count = self.instance.booked + self.instance.held
        if capacity < taken_seat_count:
            raise ValidationError(
                f"Keep the {format_count(taken_seat_count, 'place')} already booked "
                "or held for the waitlist."
            )
        return capacity

    def clean(self) -> None:
        super().clean()
        if self.errors or not {"date", "start_time"} & {*self.changed_data}:
            return
        values = self.cleaned_data
        start = combine_local_datetime(values["date"], values["start_time"], self.center.zone)
        try:
            validate_upcoming_start(start)
        except InvalidInputError:
            self.add_error("date", "Choose a time in the future, within two years.")
        values["start"] = start

    def build_changes(self) -> SlotChanges:
        values, slot = self.cleaned_data, self.instance
        changes = {name: values[name] for name in self.changed_data if name in DETAIL_FIELDS}
        start = values.get("start", slot.start)
        if "duration_minutes" in self.changed_data:
            changes |= {"start": start, "end": start + values["duration_minutes"] * MINUTE}
        elif start != slot.start:
            changes |= {"start": start, "end": start + (slot.end - slot.start)}
        return cast(SlotChanges, changes)
