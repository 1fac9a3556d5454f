import pytest
from django.core.exceptions import ValidationError

from slopeday.office.sections.family_import.rows import parse_rows
from slopeday.office.sections.family_import.table import read_table
from tests.office.family_import.files import HEADINGS, build_csv

NAMES_BY_ENCODING = {
    "windows-1252": "Søren Müller",
    "windows-1250": "Jiří Dvořák",
    "windows-1257": "Jānis Bērziņš",
    "windows-1251": "Дарина",
    "windows-1253": "Ελένη",
    "windows-1254": "Ayşe Doğan",
    "shift_jis": "髙橋",
    "macintosh": "Zoë Müller",
}


def build_family_file(name, encoding):
    # Windows extends Shift JIS with characters that occur in names.
    codec = {"shift_jis": "cp932"}.get(encoding, encoding)
    return build_csv([HEADINGS, ["a@example.com", name]], codec, delimiter=";")


@pytest.mark.parametrize(("encoding", "name"), NAMES_BY_ENCODING.items())
def test_code_page_is_never_guessed(encoding, name):
    with pytest.raises(ValidationError, match="which alphabet"):
        read_table(build_family_file(name, encoding))


@pytest.mark.parametrize(("encoding", "name"), NAMES_BY_ENCODING.items())
def test_name_is_read_in_the_chosen_code_page(encoding, name):
    [row], _ = parse_rows(read_table(build_family_file(name, encoding), encoding))

    assert row.name == name


@pytest.mark.parametrize(
    ("name", "encoding"),
    [("Łucja", "cp1250"), ("Дарина", "cp1251"), ("René", "utf-8"), ("?ucja", "cp1252")],
)
def test_garbled_name_is_an_error(name, encoding):
    _, [error] = parse_rows(read_table(build_family_file(name, encoding), "windows-1252"))

    assert "Some letters are damaged" in error.message
