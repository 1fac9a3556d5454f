from dataclasses import astuple
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from django.core.exceptions import ValidationError

from slopeday.office.sections.family_import.files import (
    MAX_INFLATED_BYTES,
    MAX_ROW_COUNT,
    OLE_SIGNATURE,
)
from slopeday.office.sections.family_import.rows import parse_rows
from slopeday.office.sections.family_import.table import read_table
from tests.office.family_import.files import HEADINGS, ROWS, build_csv, build_xlsx

TABLE = [HEADINGS, *ROWS]
TYPED_ROW = [
    " Mueller@Example.com\u200b",
    "Müller,\xa0 Jürgen",
    "0664 5550191",
    "Zoe\u0308",
    "2016.0",
    "Blue 1",
]
EQUIVALENT_FILES = {
    "csv": build_csv(TABLE),
    "byte-order-mark": build_csv(TABLE, "utf-8-sig"),
    "semicolons": build_csv(TABLE, delimiter=";"),
    "unicode-text": build_csv(TABLE, "utf-16", delimiter="\t"),
    "carriage-returns": build_csv(TABLE, lineterminator="\r"),
    "separator-line": b"sep=;\r\n" + build_csv(TABLE, delimiter=";"),
    "title-and-empty-rows": build_csv([["Customers"], [], HEADINGS, [""] * 7, *ROWS, [" "]]),
    "repeated-headings": build_csv([HEADINGS, ROWS[0], HEADINGS, ROWS[1]]),
    "other-headings": build_csv([["EMAIL ", "Guardian", "mobile", *HEADINGS[3:]], *ROWS]),
    "reversed-columns": build_csv([row[::-1] for row in TABLE]),
    "extra-column": build_csv([["id", *row] for row in TABLE]),
    "typed-values": build_csv([HEADINGS, ROWS[0], TYPED_ROW]),
    "xlsx": build_xlsx(TABLE),
    "xlsx-typed-cells": build_xlsx([HEADINGS, [*ROWS[0][:4], 1984.0, "Red 1", True], ROWS[1]]),
    "xlsx-second-sheet": build_xlsx([["Notes"]], [["Customers"], [], *TABLE]),
}


def build_zip(content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", content)
    return output.getvalue()


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_file_reads_like_a_clean_one(name):
    rows, errors = parse_rows(read_table(EQUIVALENT_FILES[name]))

    assert errors == []
    assert [astuple(row)[1:] for row in rows] == [(*ROWS[0][:6], True), (*ROWS[1][:6], False)]


@pytest.mark.parametrize(
    ("build_file", "message"),
    [
        (lambda: build_csv(ROWS), "No row has the headings"),
        (lambda: build_csv([HEADINGS]), "no rows below"),
        (lambda: build_csv([[*HEADINGS, "Mail"], *ROWS]), "Two columns both mean"),
        (lambda: build_xlsx(TABLE, TABLE), "Several sheets"),
        (lambda: build_xlsx(TABLE)[:-100], "can’t be read"),
        (lambda: OLE_SIGNATURE + bytes(512), "with no password"),
        (lambda: build_zip(b"not a workbook"), "can’t be read"),
        (lambda: build_csv([HEADINGS, *[["a"]] * (MAX_ROW_COUNT + 1)]), "more than 20,000 rows"),
        (lambda: build_zip(b"<row><c><v>1</v></c></row>" * 30_000), "more than 20,000 rows"),
        (lambda: build_zip(bytes(MAX_INFLATED_BYTES + 1)), "too large"),
    ],
)
def test_unusable_file_is_refused(build_file, message):
    with pytest.raises(ValidationError, match=message):
        read_table(build_file())


def test_file_at_the_row_limit_is_read():
    table = read_table(build_csv([HEADINGS, *[["a"], []] * MAX_ROW_COUNT]))

    assert len(table.cells_by_row_number) == MAX_ROW_COUNT
