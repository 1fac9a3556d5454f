from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any

from django.core.exceptions import ValidationError
from django.utils.text import Truncator

from slopeday.accounts.models.email_user import normalize_email
from slopeday.office.sections.family_import.table import Table

MAX_QUOTED_LENGTH = 50


@dataclass(frozen=True)
class FamilyRow:
    row_number: int
    email: str
    name: str
    phone: str = ""
    first_name: str = ""
    birth_year: int | None = None
    level_name: str = ""
    is_self: bool = False


@dataclass(frozen=True)
class RowError:
    row_number: int
    message: str


def quote_cell(text: str) -> str:
    return f"“{Truncator(text).chars(MAX_QUOTED_LENGTH)}”"


def parse_rows(table: Table) -> tuple[list[FamilyRow], list[RowError]]:
    """Validate each cell on its own, and return the valid rows and the errors of the others."""
    rows, errors = [], []
    for row_number, cells in table.cells_by_row_number.items():
        values, messages = _clean_cells(table, cells)
        messages += _describe_cells_without_heading(table, cells)
        errors += [RowError(row_number, message) for message in messages]
        if not messages:
            values["email"] = normalize_email(values["email"])
            rows.append(FamilyRow(row_number, **values))
    return rows, errors


def _clean_cells(table: Table, cells: list[str]) -> tuple[dict[str, Any], list[str]]:
    values, messages = {}, []
    for index, column in table.columns_by_index.items():
        text = cells[index] if index < len(cells) else ""
        try:
            values[column.name] = column.field.clean(text)
        except ValidationError as error:
            problem = f"{quote_cell(text)}: {error.messages[0]}" if text else "is missing."
            messages.append(f"{column.heading} {problem}")
    return values, messages


def _describe_cells_without_heading(table: Table, cells: list[str]) -> Iterator[str]:
    # An unquoted delimiter in a CSV cell shifts the rest of the row beyond the last heading.
    if extra_text := " ".join(filter(None, cells[len(table.headings) :])):
        yield f"{quote_cell(extra_text)} is in a column with no heading."
