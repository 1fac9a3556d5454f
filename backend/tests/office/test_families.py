import pytest

from slopeday.accounts.models import Account, AccountStatus
from slopeday.accounts.services import create_account
from slopeday.centers.models import QueuedEmail
from slopeday.deletion.services import create_deletion_request
from tests.accounts.factories import AccountFactory, StudentFactory
from tests.billing.factories import PunchCardFactory, create_invoice, pay_invoice
from tests.centers.factories import LevelFactory
from tests.oauth.helpers import exchange_code, request_code
from tests.office.helpers import build_formset_data, get_form_errors, get_listed_rows

ACCOUNT_DATA = {"name": "Ewa Nowak", "email": " Ewa@Example.com "}


def invite_family(client, students):
    return client.post("/office/families/add/", ACCOUNT_DATA | build_formset_data(students))


def list_recipients(center):
    return list(center.queued_emails.values_list("recipient", flat=True))


@pytest.fixture
def level(center):
    return LevelFactory(center=center)


@pytest.fixture
def deletion_url(account):
    deletion_request, _ = create_deletion_request(account=account)
    return f"/office/deletion-requests/{deletion_request.pk}/complete/"


def test_family_is_invited_with_its_students(office_client, center, level):
    invite_family(office_client, [{"first_name": "Łucja", "level": level.pk}, {}])

    assert center.accounts.get().students.get().first_name == "Łucja"
    assert list_recipients(center) == ["ewa@example.com"]


def test_level_of_another_center_is_refused(office_client, center):
    response = invite_family(office_client, [{"first_name": "Jan", "level": LevelFactory().pk}])

    assert "Nothing was saved" in response.text
    assert not center.accounts.exists()


def test_family_cannot_have_two_account_holders(office_client, level):
    student = {"first_name": "Ewa", "level": level.pk, "is_self": "on"}

    assert "Only one student" in invite_family(office_client, [student, student]).text


def test_address_is_unique_within_the_center(office_client, center):
    AccountFactory(center=center, email="ewa@example.com")

    assert list(get_form_errors(invite_family(office_client, []))) == ["email"]


def test_address_can_have_an_account_at_another_center(office_client):
    AccountFactory(email="ewa@example.com")

    assert invite_family(office_client, []).status_code == 302


def test_new_address_resets_the_sign_in(office_client, center, account, api_client):
    office_client.post(f"/office/families/{account.pk}/edit/", ACCOUNT_DATA)

    assert api_client.get("/me").status_code == 401
    assert list_recipients(center) == ["ewa@example.com"]


def test_new_address_voids_an_unused_authorization_code(office_client, account):
    code = request_code(account)

    office_client.post(f"/office/families/{account.pk}/edit/", ACCOUNT_DATA)

    assert exchange_code(code).json()["error"] == "invalid_grant"


def test_new_name_keeps_the_sign_in(office_client, account, api_client):
    data = {"name": "Anna Huber", "email": account.email}

    office_client.post(f"/office/families/{account.pk}/edit/", data)

    assert "Anna Huber" in api_client.get("/me").text


def test_family_is_invited_again(office_client, center, account):
    office_client.post(f"/office/families/{account.pk}/invite/")

    assert list_recipients(center) == [account.email]


def test_bulk_invitation_skips_passwords_and_other_centers(office_client, center, account):
    create_account(center=center, email="new@example.com", name="New")
    AccountFactory(password=None)
    account_ids = list(Account.objects.values_list("pk", flat=True))

    office_client.post(
        "/office/families/", {"action": "send_invitations", "_selected_action": account_ids}
    )

    assert list(QueuedEmail.objects.values_list("recipient", flat=True)) == ["new@example.com"]


def test_deactivation_signs_the_app_out(office_client, account, api_client):
    office_client.post(f"/office/families/{account.pk}/deactivate/")

    assert api_client.get("/me").json()["code"] == "inactive"


def test_reactivation_is_recorded_in_the_history(office_client, center):
    account = AccountFactory(center=center, status=AccountStatus.INACTIVE)

    response = office_client.post(f"/office/families/{account.pk}/reactivate/", follow=True)

    assert center.accounts.get().status == AccountStatus.ACTIVE
    assert "Reactivated the family" in response.text


@pytest.mark.parametrize("term", ["EWA@example", "zoe", "nowak zoë"])
def test_search_lists_a_family_once(office_client, center, account, term):
    family = AccountFactory(center=center, name="Ewa Nowak", email="ewa@example.com")
    StudentFactory.create_batch(2, account=family, first_name="Zoë")

    assert get_listed_rows(office_client.get("/office/families/", {"q": term})) == [family]


def test_names_stay_text(office_client, center):
    StudentFactory(account__center=center, account__name="<b>Anna</b>", first_name="<b>Mia</b>")

    assert "<b>" not in office_client.get("/office/families/").text


def test_student_is_added(office_client, account, level):
    data = {"first_name": "Theo", "level": level.pk}

    office_client.post(f"/office/families/{account.pk}/add-student/", data)

    assert account.students.get().first_name == "Theo"


def test_students_are_filtered_by_level(office_client, account, student):
    StudentFactory(account=account)

    response = office_client.get("/office/students/", {"level__id__exact": student.level_id})

    assert get_listed_rows(response) == [student]


def test_student_with_a_card_cannot_be_removed(office_client, student):
    PunchCardFactory(student=student)

    assert "has to stay" in office_client.post(f"/office/students/{student.pk}/remove/").text


def test_deletion_warns_of_an_unpaid_invoice(office_client, account, deletion_url):
    create_invoice(account, [6800])

    assert "They still owe you €68.00." in office_client.get(deletion_url).text


def test_deletion_warns_of_a_refund_due(office_client, account, deletion_url):
    pay_invoice(create_invoice(account, [6800]), 7000)

    assert "You still owe them €2.00." in office_client.get(deletion_url).text


def test_deleted_family_leaves_the_list(office_client, deletion_url):
    office_client.post(deletion_url)

    assert get_listed_rows(office_client.get("/office/families/")) == []


def test_deleted_family_cannot_be_reactivated(office_client, account, deletion_url):
    office_client.post(deletion_url)

    assert office_client.post(f"/office/families/{account.pk}/reactivate/").status_code == 404


def test_repeated_deletion_returns_to_the_list(office_client, deletion_url):
    office_client.post(deletion_url)

    assert office_client.post(deletion_url).url == "/office/deletion-requests/"
