from django import forms

from slopeday.messaging.models import MAX_TEXT_LENGTH

MAX_SEQUENCE = 2**31 - 1


class MessageTextField(forms.CharField):
    def to_python(self, value: str | None) -> str:
        # A browser counts a line break as one character but submits it as two.
        return (super().to_python(value) or "").replace("\r\n", "\n")


class ReplyForm(forms.Form):
    text = MessageTextField(max_length=MAX_TEXT_LENGTH, required=False)
    file = forms.FileField(required=False)


class SequenceForm(forms.Form):
    sequence = forms.IntegerField(min_value=0, max_value=MAX_SEQUENCE)
