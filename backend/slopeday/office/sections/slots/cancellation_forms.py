from typing import Any

from django import forms
from django.db.models import QuerySet

from slopeday.lessons.models import MAX_REASON_LENGTH, Slot
from slopeday.office.base.forms import CenterForm


class CancellationForm(CenterForm):
    reason = forms.CharField(
        max_length=MAX_REASON_LENGTH,
        widget=forms.TextInput(attrs={"class": "wide-input"}),
        help_text="Shown in the app and sent by e-mail.",
    )
    refund = forms.TypedChoiceField(
        choices=[("yes", "Refund in full"), ("no", "No refund")],
        coerce=lambda value: value == "yes",
        initial="yes",
        widget=forms.RadioSelect,
        help_text="Credits go back on the punch card. An invoice gets a credit note.",
    )


class SlotCancellationForm(CancellationForm):
    fieldsets = {"": ["reason", "refund"]}

    def __init__(self, *args: Any, slots: QuerySet[Slot], **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["reason"].widget.attrs["placeholder"] = "Such as “Lifts closed for wind”"
        self.fields["slots"] = forms.ModelMultipleChoiceField(
            slots,
            error_messages={
                "required": "Choose at least one lesson.",
                "invalid_choice": "A lesson has moved to another day. Check your selection.",
            },
        )

    def list_selected_values(self) -> list[str]:
        return [str(value) for value in self["slots"].value() or []]
