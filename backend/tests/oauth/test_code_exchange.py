from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from slopeday.accounts.services import deactivate_account
from tests.helpers import create_token_client, run_concurrently
from tests.oauth.helpers import exchange_code, get_oauth_error, post_form, request_code


def test_code_yields_an_access_token_of_its_account(account):
    access_token = exchange_code(request_code(account)).json()["access_token"]

    assert create_token_client(access_token).get("/me").json()["account"]["id"] == str(account.pk)


def test_token_reply_is_not_cacheable(account):
    assert exchange_code(request_code(account))["Cache-Control"] == "no-store"


@pytest.mark.parametrize("overrides", [{"code_verifier": "x" * 43}, {"redirect_uri": "other:/"}])
def test_mismatched_parameter_is_an_invalid_grant(account, overrides):
    response = exchange_code(request_code(account), **overrides)

    assert get_oauth_error(response) == (400, "invalid_grant")


def test_code_is_single_use_under_concurrency(transactional_db, account):
    responses = run_concurrently([partial(exchange_code, request_code(account))] * 3)

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


def test_code_expires(account, time_machine):
    code = request_code(account)
    time_machine.move_to(timezone.now() + timedelta(minutes=5))

    assert get_oauth_error(exchange_code(code)) == (400, "invalid_grant")


def test_code_of_a_deactivated_account_is_refused(account):
    code = request_code(account)
    deactivate_account(account=account)

    assert get_oauth_error(exchange_code(code)) == (403, "inactive")


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"grant_type": "password"}, "unsupported_grant_type"),
        ({"grant_type": "refresh_token", "client_id": "other"}, "invalid_client"),
        ({"grant_type": "authorization_code", "code": "code-1"}, "invalid_request"),
    ],
)
def test_malformed_request_gets_its_oauth_error(fields, expected_error):
    assert get_oauth_error(post_form("/oauth/token", **fields)) == (400, expected_error)
