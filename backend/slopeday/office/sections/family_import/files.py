"""Turns an uploaded CSV or XLSX file into rows of raw cells, with bounded work."""

import csv
from collections.abc import Iterator, Sequence
from io import BytesIO, StringIO
from zipfile import ZipFile

from django.core.exceptions import ValidationError
from openpyxl import load_workbook

from slopeday.office.sections.family_import.encodings import decode_text

RawRows = Iterator[Sequence[object]]

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_INFLATED_BYTES = 20 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_HEADING_ROW_NUMBER = 20
MAX_COLUMN_COUNT = 100
MAX_XLSX_ROW_NUMBER = 1_048_576
ZIP_SIGNATURE = b"PK\x03\x04"
# An .xls workbook, or an .xlsx with a password.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
CSV_DELIMITERS = ",;\t|"
TOO_LARGE_MESSAGE = "This file is too large. Split it, or remove the columns that you don’t need."
TOO_MANY_ROWS_MESSAGE = f"This file has more than {MAX_ROW_COUNT:,} rows. Split it."
UNREADABLE_MESSAGE = "This file can’t be read. Save it as Excel (.xlsx), with no password."


def read_candidate_tables(content: bytes, encoding: str) -> list[RawRows]:
    """Return each visible sheet of a workbook, or the CSV text split by each usual delimiter."""
    if content.startswith(ZIP_SIGNATURE):
        return _read_sheets(content)
    if content.startswith(OLE_SIGNATURE):
        raise ValidationError(UNREADABLE_MESSAGE)
    text = decode_text(content, encoding)
    return [
        csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
        for delimiter in CSV_DELIMITERS
    ]


def _read_sheets(content: bytes) -> list[RawRows]:
    _require_workbook_limits(ZipFile(BytesIO(content)))
    workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    # Explicit bounds, because a sheet's declared dimensions can be wrong in either direction.
    return [
        sheet.iter_rows(max_row=MAX_XLSX_ROW_NUMBER, max_col=MAX_COLUMN_COUNT, values_only=True)
        for sheet in workbook.worksheets
        if sheet.sheet_state == "visible"
    ]


def _require_workbook_limits(archive: ZipFile) -> None:
    """Refuse an oversized workbook from its raw XML, which takes seconds to parse."""
    # ZipFile never returns more of a member than the size that it declares.
    if sum(member.file_size for member in archive.infolist()) > MAX_INFLATED_BYTES:
        raise ValidationError(TOO_LARGE_MESSAGE)
    for member in archive.infolist():
        with archive.open(member) as file:
            rows = file.read(member.file_size).split(b"</row>")
        filled_row_count = sum(b"</v>" in row or b"</t>" in row for row in rows)
        if filled_row_count > MAX_HEADING_ROW_NUMBER + MAX_ROW_COUNT:
            raise ValidationError(TOO_MANY_ROWS_MESSAGE)
