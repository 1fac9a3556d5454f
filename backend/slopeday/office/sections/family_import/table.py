"""Finds the heading row of an import file and reads the rows below it as text."""

import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import islice

from django.core.exceptions import ValidationError

from slopeday.common.text import collapse_whitespace
from slopeday.office.sections.family_import.columns import (
    COLUMNS_BY_HEADING,
    REQUIRED_COLUMN_NAMES,
    Column,
    normalize_heading,
)
from slopeday.office.sections.family_import.encodings import DEFAULT_ENCODING
from slopeday.office.sections.family_import.files import (
    MAX_COLUMN_COUNT,
    MAX_HEADING_ROW_NUMBER,
    MAX_ROW_COUNT,
    TOO_MANY_ROWS_MESSAGE,
    UNREADABLE_MESSAGE,
    RawRows,
    read_candidate_tables,
)

INVISIBLE_CHARACTERS = dict.fromkeys(map(ord, "\u200b\u200e\u200f\u202a\u202c\u202d\u2060\ufeff"))


@dataclass(frozen=True)
class Table:
    headings: list[str]
    columns_by_index: dict[int, Column]
    cells_by_row_number: dict[int, list[str]]

    @property
    def ignored_headings(self) -> list[str]:
        return [
            heading
            for index, heading in enumerate(self.headings)
            if heading and index not in self.columns_by_index
        ]


def read_table(content: bytes, encoding: str = DEFAULT_ENCODING) -> Table:
    """Raises ValidationError if the file as a whole cannot be imported."""
    try:
        candidates = read_candidate_tables(content, encoding)
        tables = [table for rows in candidates if (table := _find_table(rows))]
    except ValidationError:
        raise
    except Exception as error:
        # For a damaged workbook, openpyxl lets through whatever its zip and XML readers raise.
        raise ValidationError(UNREADABLE_MESSAGE) from error
    if not tables:
        raise ValidationError("No row has the headings “E-mail” and “Full name”. Use the template.")
    if len(tables) > 1:
        raise ValidationError("Several sheets have families. Put them all on one sheet.")
    if not tables[0].cells_by_row_number:
        raise ValidationError("This file has no rows below its headings.")
    return tables[0]


def _find_table(rows: RawRows) -> Table | None:
    for row_number, row in enumerate(islice(rows, MAX_HEADING_ROW_NUMBER), start=1):
        headings = _convert_row(row)
        columns = {
            index: column
            for index, heading in enumerate(headings)
            if (column := COLUMNS_BY_HEADING.get(normalize_heading(heading)))
        }
        if REQUIRED_COLUMN_NAMES.issubset(column.name for column in columns.values()):
            _require_distinct_columns(list(columns.values()))
            return Table(headings, columns, _read_body(rows, headings, row_number + 1))
    return None


def _require_distinct_columns(columns: list[Column]) -> None:
    for column in columns:
        if columns.count(column) > 1:
            raise ValidationError(f"Two columns both mean “{column.heading}”. Remove one of them.")


def _read_body(rows: RawRows, headings: list[str], first_row_number: int) -> dict[int, list[str]]:
    body = {}
    for row_number, row in enumerate(rows, start=first_row_number):
        if any(row) and any(cells := _convert_row(row)) and cells != headings:
            body[row_number] = cells
        if len(body) > MAX_ROW_COUNT:
            raise ValidationError(TOO_MANY_ROWS_MESSAGE)
    return body


def _convert_row(row: Sequence[object]) -> list[str]:
    return ["" if cell is None else _convert_cell(cell) for cell in row[:MAX_COLUMN_COUNT]]


def _convert_cell(cell: object) -> str:
    if isinstance(cell, float) and cell.is_integer():
        return str(int(cell))
    text = unicodedata.normalize("NFC", str(cell)).translate(INVISIBLE_CHARACTERS)
    return collapse_whitespace(text)
