from django import forms
from django.core.exceptions import ValidationError

from slopeday.office.sections.family_import.encodings import (
    CODE_PAGE_CHOICES,
    DEFAULT_ENCODING,
    ENCODING_ERROR_CODE,
)
from slopeday.office.sections.family_import.files import (
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    TOO_LARGE_MESSAGE,
)
from slopeday.office.sections.family_import.table import Table, read_table


class ImportForm(forms.Form):
    # Declared first, because `clean_file` reads it.
    encoding = forms.ChoiceField(
        label="Alphabet of the computer that saved this file",
        choices=CODE_PAGE_CHOICES,
        required=False,
        widget=forms.RadioSelect,
    )
    file = forms.FileField(
        label="Your file",
        help_text=f"Excel (.xlsx) or CSV, with up to {MAX_ROW_COUNT:,} rows.",
        widget=forms.FileInput(attrs={"accept": ".xlsx,.csv,.tsv,.txt"}),
        error_messages={"required": "Choose a file.", "empty": "This file is empty."},
    )
    send_invitations = forms.BooleanField(
        label="E-mail an invitation to each new family now", required=False
    )

    def clean_file(self) -> Table:
        file = self.cleaned_data["file"]
        if file.size > MAX_FILE_BYTES:
            raise ValidationError(TOO_LARGE_MESSAGE)
        return read_table(file.read(), self.cleaned_data.get("encoding") or DEFAULT_ENCODING)

    @property
    def needs_encoding(self) -> bool:
        return self.has_error("file", ENCODING_ERROR_CODE) or bool(self["encoding"].value())
