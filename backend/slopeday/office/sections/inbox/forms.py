from django import forms

from slopeday.messaging.models import MAX_TEXT_LENGTH
from slopeday.office.base.fields import MultilineTextField

MAX_SEQUENCE = 2**31 - 1


class ReplyForm(forms.Form):
    text = MultilineTextField(max_length=MAX_TEXT_LENGTH, required=False)
    file = forms.FileField(required=False)


class SequenceForm(forms.Form):
    sequence = forms.IntegerField(min_value=0, max_value=MAX_SEQUENCE)
