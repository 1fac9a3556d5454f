import pytest
from django.test import Client

from slopeday.accounts.attempt_limits import SIGN_IN_LIMIT
from slopeday.office.tasks import send_staff_password_reset
from tests.accounts.factories import PASSWORD, StaffUserFactory
from tests.office.helpers import extract_link, get_form_errors

NEW_PASSWORD = "another-bluebird-day"
NEW_PASSWORD_DATA = {"password": NEW_PASSWORD, "password_confirmation": NEW_PASSWORD}


def sign_in(email, password=PASSWORD, url="/office/sign-in/"):
    return Client().post(url, {"username": email, "password": password})


def exhaust_sign_in_attempts(email):
    for _ in range(SIGN_IN_LIMIT.max_attempts):
        sign_in(email, "wrong")


def set_password(link):
    client = Client()
    return client.post(client.get(link).url, NEW_PASSWORD_DATA)


@pytest.fixture
def request_reset(client, db, monkeypatch, django_capture_on_commit_callbacks):
    monkeypatch.setattr(send_staff_password_reset, "delay", send_staff_password_reset)

    def post_email(email):
        with django_capture_on_commit_callbacks(execute=True):
            return client.post("/office/password/reset/", {"email": email})

    return post_email


def test_email_is_accepted_in_any_case(staff_user):
    assert sign_in(f" {staff_user.email.upper()} ").url == "/office/"


def test_sign_in_returns_to_the_requested_page(staff_user):
    response = sign_in(staff_user.email, url="/office/sign-in/?next=/office/invoices/")

    assert response.url == "/office/invoices/"


def test_app_account_cannot_sign_in(account):
    assert "The e-mail or password is not right." in sign_in(account.email).text


def test_deactivated_staff_lose_their_session(office_client, staff_user):
    staff_user.is_active = False
    staff_user.save()

    assert office_client.get("/office/families/").url.startswith("/office/sign-in/")


def test_right_password_is_refused_after_too_many_attempts(staff_user):
    exhaust_sign_in_attempts(staff_user.email)

    assert "Too many attempts" in sign_in(staff_user.email).text


def test_sign_out_ends_the_session(office_client):
    office_client.post("/office/sign-out/")

    assert office_client.get("/office/families/").status_code == 302


def test_poll_without_a_session_reloads_the_page(client):
    response = client.get("/office/sidebar-counts/", headers={"HX-Request": "true"})

    assert response["HX-Refresh"] == "true"


def test_reset_sets_the_password_and_lifts_the_limit(staff_user, request_reset, mailoutbox):
    exhaust_sign_in_attempts(staff_user.email)
    request_reset(staff_user.email)

    set_password(extract_link(mailoutbox[0]))

    assert sign_in(staff_user.email, NEW_PASSWORD).url == "/office/"


def test_reset_link_works_once(client, staff_user, request_reset, mailoutbox):
    request_reset(staff_user.email)
    set_password(extract_link(mailoutbox[0]))

    assert "This link has expired" in client.get(extract_link(mailoutbox[0])).text


def test_operator_can_reset_their_password(request_reset, mailoutbox):
    operator = StaffUserFactory(center=None)

    request_reset(operator.email)

    assert mailoutbox[0].to == [operator.email]


def test_reset_does_not_reveal_an_unknown_address(request_reset, mailoutbox):
    response = request_reset("nobody@example.com")

    assert (response.url, mailoutbox) == ("/office/sign-in/", [])


def test_password_change_requires_the_current_password(office_client):
    data = {"current_password": "wrong", **NEW_PASSWORD_DATA}

    response = office_client.post("/office/password/change/", data)

    assert list(get_form_errors(response)) == ["current_password"]


def test_password_change_keeps_the_session(office_client, staff_user):
    office_client.post(
        "/office/password/change/", {"current_password": PASSWORD, **NEW_PASSWORD_DATA}
    )

    assert office_client.get("/office/families/").status_code == 200
    assert sign_in(staff_user.email, NEW_PASSWORD).url == "/office/"
