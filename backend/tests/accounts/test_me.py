from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.throttling import UserRateThrottle

from slopeday.accounts.services import deactivate_account
from tests.accounts.factories import AccountFactory, StudentFactory
from tests.helpers import (
    count_queries,
    create_api_client,
    create_token_client,
    get_error,
    sign_in_account,
)


def test_self_student_is_listed_first(api_client, account):
    StudentFactory(account=account, first_name="Mia")
    StudentFactory(account=account, first_name="Anna", is_self=True)

    students = api_client.get("/me").json()["students"]

    assert [student["firstName"] for student in students] == ["Anna", "Mia"]


def test_query_count_is_independent_of_the_student_count(api_client, account):
    StudentFactory.create_batch(6, account=account)

    assert count_queries(lambda: api_client.get("/me")) == 3


def test_missing_token_is_refused(client):
    assert get_error(client.get("/me")) == (401, "not_authenticated")


@pytest.mark.parametrize("token", ["", "not-a-token", "a.b.c"])
def test_malformed_token_is_refused(token):
    assert get_error(create_token_client(token).get("/me")) == (401, "not_authenticated")


def test_refresh_token_is_not_an_access_token(account):
    api_client = create_token_client(sign_in_account(account).refresh_token)

    assert get_error(api_client.get("/me")) == (401, "not_authenticated")


def test_expired_token_is_refused(api_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=31))

    assert get_error(api_client.get("/me")) == (401, "not_authenticated")


def test_deactivated_account_is_told_that_it_is_inactive(api_client, account):
    deactivate_account(account=account)

    assert get_error(api_client.get("/me")) == (403, "inactive")


def test_rate_limit_is_per_account(api_client, center, monkeypatch):
    monkeypatch.setitem(UserRateThrottle.THROTTLE_RATES, "user", "1/min")
    api_client.get("/me")

    assert get_error(api_client.get("/me")) == (429, "throttled")
    assert create_api_client(AccountFactory(center=center)).get("/me").status_code == 200


def test_account_response_forbids_http_caching(api_client):
    assert api_client.get("/me")["Cache-Control"] == "private, no-store"
