from functools import partial
from io import BytesIO

import pytest
from openpyxl import load_workbook

from slopeday.accounts.models import Account, Student
from tests.accounts.factories import AccountFactory, StaffUserFactory
from tests.centers.factories import LevelFactory
from tests.helpers import count_queries, run_concurrently
from tests.office.family_import.files import HEADINGS, ROWS, build_csv, build_upload
from tests.office.helpers import create_office_client, get_last_message


@pytest.fixture(autouse=True)
def create_levels(center):
    LevelFactory(center=center, name="Blue 1")
    LevelFactory(center=center, name="Red 1")


def import_rows(client, rows, **data):
    return client.post("/office/families/import/", {"file": build_upload(rows), **data})


def preview_rows(client, rows):
    return client.post("/office/families/import/preview/", {"file": build_upload(rows)})


def build_families(numbers):
    return [[f"family{number}@example.com", "Kim Smith", "", "Sam"] for number in numbers]


def test_rows_with_one_address_become_one_family(office_client, center):
    import_rows(office_client, ROWS)

    students = center.accounts.get(phone="0664 5550191").students
    assert list(students.values_list("first_name", "birth_year", "level__name", "is_self")) == [
        ("Jürgen", 1984, "Red 1", True),
        ("Zoë", 2016, "Blue 1", False),
    ]


def test_preview_adds_nothing(office_client):
    response = preview_rows(office_client, ROWS)

    assert "Ready to add 1 family and 2 students." in response.text
    assert not Account.objects.exists()


def test_one_invalid_row_imports_nothing(office_client):
    response = import_rows(office_client, [*ROWS, ["broken"]])

    assert "Nothing was imported" in response.text
    assert not Account.objects.exists()


def test_repeated_import_adds_nothing(office_client):
    import_rows(office_client, ROWS)

    response = import_rows(office_client, ROWS)

    assert get_last_message(response) == "0 families and 0 students imported."


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_add_each_student_once(center):
    AccountFactory(center=center, email="mueller@example.com")
    clients = map(create_office_client, StaffUserFactory.create_batch(3, center=center))

    run_concurrently([partial(import_rows, client, ROWS) for client in clients])

    assert Student.objects.count() == 2


def test_existing_family_only_gains_new_students(office_client, center, account, student):
    rows = [[account.email, "Other Name", "", "MIA", 2017], [account.email, "", "", "Theo"]]

    import_rows(office_client, rows)

    assert center.accounts.get().name == "Anna Berger"
    assert [student.first_name for student in account.students.all()] == ["Mia", "Theo"]


def test_account_of_another_center_is_left_alone(office_client):
    other_account = AccountFactory(email="mueller@example.com")

    import_rows(office_client, ROWS)

    assert (Account.objects.count(), other_account.students.count()) == (2, 0)


def test_parent_and_child_can_share_a_name(office_client):
    import_rows(office_client, [ROWS[0], ["mueller@example.com", "", "", "Jürgen"]])

    assert Student.objects.count() == 2


@pytest.mark.parametrize(("data", "expected_count"), [({}, 0), ({"send_invitations": "on"}, 1)])
def test_invitations_are_sent_only_on_request(office_client, center, data, expected_count):
    import_rows(office_client, ROWS, **data)

    assert center.queued_emails.count() == expected_count


@pytest.mark.parametrize(
    ("row", "message"),
    [
        (["", "Kim"], "E-mail is missing."),
        (["kim@", "Kim"], "E-mail “kim@”"),
        (["kim@example.com"], "Full name is missing."),
        (["kim@example.com", "K" * 151], "at most 150 characters"),
        (["kim@example.com", "Kim", "4.3664E+11"], "shortened this number"),
        (["kim@example.com", "Kim", "", "", 2016], "Student is missing."),
        (["kim@example.com", "Kim", "", "Sam", 16], "Birth year must be between"),
        (["kim@example.com", "Kim", "", "Sam", "", "Purple"], "Level “Purple”"),
        (["kim@example.com", "Kim", "", "Sam", "", "", "maybe"], "Enter yes or no."),
        (["kim@example.com", "Kim", "", "", "", "", "", "spare"], "column with no heading"),
        (["mueller@example.com", "Kim"], "An earlier row has this e-mail address"),
        (["mueller@example.com", "", "", "Sam", "", "", "yes"], "Only one student"),
    ],
)
def test_error_names_the_row_and_the_cause(office_client, row, message):
    [error] = preview_rows(office_client, [*ROWS, [], row]).context["plan"].errors

    assert error.row_number == 5
    assert message in error.message


def test_query_count_does_not_grow_with_the_rows(office_client):
    import_rows(office_client, ROWS)
    expected_count = count_queries(lambda: import_rows(office_client, build_families([0])))

    query_count = count_queries(lambda: import_rows(office_client, build_families(range(1, 200))))

    assert query_count == expected_count


def test_csv_template_has_the_headings(office_client):
    response = office_client.get("/office/families/import/template.csv")

    assert response.content == build_csv([HEADINGS], "utf-8-sig")


def test_xlsx_template_has_the_headings(office_client):
    response = office_client.get("/office/families/import/template.xlsx")

    assert list(load_workbook(BytesIO(response.getvalue())).active.values) == [tuple(HEADINGS)]
