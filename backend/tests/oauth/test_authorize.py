from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from slopeday.accounts.attempt_limits import SIGN_IN_LIMIT
from tests.accounts.factories import AccountFactory, StaffUserFactory
from tests.centers.factories import CenterFactory
from tests.helpers import run_concurrently
from tests.oauth.helpers import build_authorize_url, get_redirect_query, submit_sign_in

WRONG_CREDENTIALS_MESSAGE = "The e-mail or password is not right."


def exhaust_sign_in_attempts(account):
    for _ in range(SIGN_IN_LIMIT.max_attempts):
        submit_sign_in(account.center, account.email, "wrong")


def test_page_carries_the_center_branding(client, db):
    center = CenterFactory(brand_color="#fde047")

    response = client.get(build_authorize_url(center))

    assert "--brand: #fde047; --on-brand: #000000" in response.text


def test_center_name_is_escaped(client, db):
    response = client.get(build_authorize_url(CenterFactory(name="<b>Ski & Co</b>")))

    assert "&lt;b&gt;Ski &amp; Co&lt;/b&gt;" in response.text


def test_correct_password_redirects_to_the_app_with_a_code(account):
    response = submit_sign_in(account.center, account.email)

    assert response["Location"].startswith("app.slopeday:/oauth-callback?code=")
    assert get_redirect_query(response)["state"] == "state-1"


def test_sign_in_creates_no_browser_session(account):
    assert "sessionid" not in submit_sign_in(account.center, account.email).cookies


def test_email_matches_regardless_of_case_and_spaces(center):
    AccountFactory(center=center, email="Anna@Example.com")

    assert "code" in get_redirect_query(submit_sign_in(center, " ANNA@example.COM "))


def test_wrong_password_is_refused(account):
    assert WRONG_CREDENTIALS_MESSAGE in submit_sign_in(account.center, account.email, "wrong").text


def test_account_of_another_center_is_refused(account):
    assert WRONG_CREDENTIALS_MESSAGE in submit_sign_in(CenterFactory(), account.email).text


def test_staff_credentials_are_refused(center):
    staff_user = StaffUserFactory(center=center)

    assert WRONG_CREDENTIALS_MESSAGE in submit_sign_in(center, staff_user.email).text


def test_inactive_account_is_redirected_with_an_error(center):
    account = AccountFactory(center=center, status="inactive")

    query = get_redirect_query(submit_sign_in(center, account.email))

    assert query == {"error": "access_denied", "error_description": "inactive", "state": "state-1"}


def test_inactive_status_is_hidden_without_the_password(center):
    account = AccountFactory(center=center, status="inactive")

    assert WRONG_CREDENTIALS_MESSAGE in submit_sign_in(center, account.email, "wrong").text


@pytest.mark.parametrize(
    "overrides",
    [
        {"client_id": "other"},
        {"redirect_uri": "https://other.example/oauth-callback"},
        {"redirect_uri": "app.slopeday:/oauth-callback/extra"},
        {"redirect_uri": "app.slopeday:/oauth-callback\n"},
        {"redirect_uri": ""},
    ],
)
def test_unregistered_client_or_redirect_uri_is_never_redirected(client, center, overrides):
    assert client.get(build_authorize_url(center, **overrides)).status_code == 400


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"code_challenge": ""}, "invalid_request"),
        ({"code_challenge_method": "plain"}, "invalid_request"),
        ({"response_type": "token"}, "unsupported_response_type"),
    ],
)
def test_invalid_request_is_redirected_with_its_state(client, center, overrides, expected_error):
    query = get_redirect_query(client.get(build_authorize_url(center, **overrides)))

    assert (query["error"], query["state"]) == (expected_error, "state-1")


def test_correct_password_is_refused_after_too_many_attempts(account):
    exhaust_sign_in_attempts(account)

    assert "Too many attempts" in submit_sign_in(account.center, account.email).text


def test_attempt_limit_ends_after_its_window(account, time_machine):
    exhaust_sign_in_attempts(account)
    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert "code" in get_redirect_query(submit_sign_in(account.center, account.email))


def test_attempt_limit_spares_other_accounts_on_the_same_ip_address(account):
    other_account = AccountFactory(center=account.center)
    exhaust_sign_in_attempts(account)

    assert "code" in get_redirect_query(submit_sign_in(account.center, other_account.email))


def test_concurrent_attempts_do_not_exceed_the_limit(transactional_db):
    consume_attempt = partial(SIGN_IN_LIMIT.consume_attempt, realm="alpenhorn", email="a@b.example")

    assert run_concurrently([consume_attempt] * 20).count(True) == 10
