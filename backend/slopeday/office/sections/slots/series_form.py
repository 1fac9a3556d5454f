import json
from datetime import time
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.utils.dates import WEEKDAYS_ABBR

from slopeday.common.errors import InvalidInputError, TooLargeError
from slopeday.lessons.series import MAX_SERIES_SLOT_COUNT, SlotSeries, preview_series
from slopeday.lessons.validation import validate_upcoming_date
from slopeday.office.base.fields import DateField, TimeField
from slopeday.office.sections.slots.forms import DETAIL_FIELDS, MINUTE, SlotForm, build_fieldsets

MAX_START_TIME_COUNT = 24


class StartTimesWidget(forms.Widget):
    template_name = "office/slots/start_times_widget.html"

    def format_value(self, value: Any) -> str:
        return json.dumps(value or [""])

    def value_from_datadict(self, data: Any, files: Any, name: str) -> Any:
        return data.getlist(name)


class StartTimesField(forms.Field):
    widget = StartTimesWidget
    hidden_widget = forms.MultipleHiddenInput

    def to_python(self, value: Any) -> list[time]:
        texts = list(filter(None, value))
        if len(texts) > MAX_START_TIME_COUNT:
            raise ValidationError(f"Enter at most {MAX_START_TIME_COUNT} times.")
        return [TimeField().clean(text) for text in texts]


class SlotSeriesForm(SlotForm):
    """Validating it sets `series` and `previews`."""

    first_date = DateField(label="First day")
    last_date = DateField(label="Last day", required=False, help_text="Leave empty for one day.")
    weekdays = forms.TypedMultipleChoiceField(
        label="Repeat on",
        choices=WEEKDAYS_ABBR,
        coerce=int,
        required=False,
        widget=forms.CheckboxSelectMultiple,
        help_text="With none chosen, the lesson runs every day until the last day.",
    )
    start_times = StartTimesField(label="Start times")

    fieldsets = build_fieldsets(
        ["first_date", "last_date", "weekdays", "start_times", "duration_minutes"]
    )

    def clean(self) -> None:
        super().clean()
        if self.errors:
            return
        self._validate_dates()
        self.series = self._build_series()
        try:
            self.previews = preview_series(series=self.series)
        except TooLargeError as error:
            message = f"Publish at most {MAX_SERIES_SLOT_COUNT:,} lessons at a time."
            raise ValidationError(message) from error
        if not self.previews:
            raise ValidationError("No future lesson falls on these days and times.")

    def _validate_dates(self) -> None:
        name = "last_date" if self.cleaned_data["last_date"] else "first_date"
        if self.cleaned_data[name] < self.cleaned_data["first_date"]:
            raise ValidationError({name: "The last day can’t be before the first."})
        try:
            validate_upcoming_date(name, self.cleaned_data[name], self.center)
        except InvalidInputError as error:
            raise ValidationError({name: "Choose a day within the next two years."}) from error

    def _build_series(self) -> SlotSeries:
        values = self.cleaned_data
        return SlotSeries(
            center=self.center,
            first_date=values["first_date"],
            last_date=values["last_date"] or values["first_date"],
            weekdays=set(values["weekdays"] or WEEKDAYS_ABBR),
            start_times=values["start_times"],
            duration=values["duration_minutes"] * MINUTE,
            **{name: values[name] for name in DETAIL_FIELDS},
        )
