from collections.abc import Sequence
from typing import Any
from urllib.parse import quote, unquote

from django import forms
from django.core import signing
from django.core.exceptions import ValidationError
from django.http import QueryDict

from slopeday.bookings.models import Booking, BookingState
from slopeday.bookings.models.evaluation import MAX_COMMENT_LENGTH, MAX_SCORE, MIN_SCORE
from slopeday.centers.models import Level
from slopeday.office.base.fields import MultilineTextField
from slopeday.office.sections.roster import entries

SIGNING_SALT = "office.roster"
STATE_CHOICES = [
    (BookingState.ATTENDED.value, "Attended"),
    (BookingState.NO_SHOW.value, "No-show"),
    (BookingState.BOOKED.value, "Not recorded"),
]
SCORE_CHOICES = [
    *((str(score), str(score)) for score in range(MIN_SCORE, MAX_SCORE + 1)),
    ("", "No score"),
]


class RosterEntryForm(forms.Form):
    """One student's row. A field's name is the percent-encoded key of a RosterEntry."""

    # The signed entry that was stored when the row was rendered.
    original = forms.CharField(widget=forms.HiddenInput)
    state = forms.ChoiceField(label="Attendance", choices=STATE_CHOICES, widget=forms.RadioSelect)
    comment = MultilineTextField(
        max_length=MAX_COMMENT_LENGTH, required=False, widget=forms.Textarea
    )

    def __init__(
        self,
        data: QueryDict | None = None,
        *,
        booking: Booking,
        levels: Sequence[Level],
        conflict: entries.RosterConflictError | None = None,
    ) -> None:
        self.booking = booking
        self.conflict = conflict
        self.stored_entry = entries.read_entry(conflict.booking if conflict else booking)
        shown_entry = conflict.merged_entry if conflict else self.stored_entry
        initial = {quote(key): value for key, value in shown_entry.items()}
        initial["original"] = signing.dumps(self.stored_entry, salt=SIGNING_SALT)
        prefix = f"booking-{booking.pk}"
        # A student who was booked after the page loaded has no row in `data`.
        is_submitted = data is not None and f"{prefix}-original" in data
        super().__init__(data if is_submitted else None, prefix=prefix, initial=initial)

        self.fields["new_level"] = forms.ChoiceField(
            label="New level",
            required=False,
            choices=[("", "No change"), *((str(level.pk), level.name) for level in levels)],
        )
        # A skill that the level no longer has stays on the evaluation that scored it.
        scored_skills = [score["name"] for score in entries.list_scores(self.stored_entry)]
        for skill in [*booking.slot.level.skills, *scored_skills]:
            self.fields[quote(entries.SCORE_PREFIX + skill)] = forms.ChoiceField(
                label=skill, required=False, choices=SCORE_CHOICES, widget=forms.RadioSelect
            )

    @property
    def is_unsaved(self) -> bool:
        return bool(self.errors or self.conflict)

    def list_score_fields(self) -> list[forms.BoundField]:
        return [field for field in self if unquote(field.name).startswith(entries.SCORE_PREFIX)]

    def describe_conflicts(self) -> list[str]:
        """Return the label and the stored value of each field that a colleague also changed."""
        descriptions = []
        for field in self:
            key = unquote(field.name)
            if self.conflict and key in self.conflict.keys:
                value = self.stored_entry.get(key, "")
                labels = dict(getattr(field.field, "choices", []))
                descriptions.append(f"{field.label}: {labels.get(value, value) or 'Removed'}")
        return descriptions

    def clean_original(self) -> Any:
        try:
            return signing.loads(self.cleaned_data["original"], salt=SIGNING_SALT)
        except signing.BadSignature:
            # Every stored value that differs from the input then counts as a conflict.
            return {}

    def clean(self) -> None:
        if self.errors or not entries.has_evaluation(self.build_entry()):
            return
        if self.cleaned_data["state"] == BookingState.NO_SHOW:
            raise ValidationError("A no-show has no evaluation. Clear it, or choose Attended.")
        self.cleaned_data["state"] = BookingState.ATTENDED.value

    def build_entry(self) -> entries.RosterEntry:
        values = self.cleaned_data
        return entries.drop_empty_values(
            {unquote(name): values[name] for name in values if name != "original"}
        )
