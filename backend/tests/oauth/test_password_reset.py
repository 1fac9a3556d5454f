from datetime import timedelta

import pytest
from django.test import Client
from django.utils import timezone

from slopeday.accounts.services import deactivate_account
from slopeday.centers.models import QueuedEmail
from slopeday.oauth.invitations import invite_accounts
from tests.accounts.factories import AccountFactory
from tests.oauth.helpers import exchange_code, get_redirect_query, request_code, submit_sign_in

NEW_PASSWORD = "corduroy at nine"


def request_reset(center, email):
    return Client().post(f"/oauth/{center.tenant_id}/reset-password", {"email": email})


def submit_password(url, password=NEW_PASSWORD, confirmation=None):
    fields = {"password": password, "password_confirmation": confirmation or password}
    return Client().post(url, fields)


@pytest.fixture
def reset_url(account):
    request_reset(account.center, account.email)
    return QueuedEmail.objects.get().button_url


def test_reset_link_sets_the_password(account, reset_url):
    submit_password(reset_url)

    assert "code" in get_redirect_query(submit_sign_in(account.center, account.email, NEW_PASSWORD))


def test_invitation_link_sets_the_first_password(center):
    account = AccountFactory(center=center, password=None)
    invite_accounts(accounts=[account])

    submit_password(QueuedEmail.objects.get().button_url)

    assert "code" in get_redirect_query(submit_sign_in(center, account.email, NEW_PASSWORD))


def test_reset_keeps_the_password_of_the_same_address_at_another_center(account, reset_url):
    other_account = AccountFactory(email=account.email)

    submit_password(reset_url)

    assert "code" in get_redirect_query(submit_sign_in(other_account.center, account.email))


def test_reset_signs_out_every_phone(api_client, reset_url):
    submit_password(reset_url)

    assert api_client.get("/me").status_code == 401


def test_reset_invalidates_unused_codes(account, reset_url):
    code = request_code(account)

    submit_password(reset_url)

    assert exchange_code(code).status_code == 400


def test_reset_link_is_single_use(client, reset_url):
    submit_password(reset_url)

    assert "This link has expired" in client.get(reset_url).text


def test_reset_link_of_a_deactivated_account_is_refused(account, reset_url):
    deactivate_account(account=account)

    assert submit_password(reset_url).status_code == 400


def test_reset_link_expires(client, reset_url, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=3, minutes=1))

    assert "This link has expired" in client.get(reset_url).text


def test_short_password_is_refused(reset_url):
    assert "too short" in submit_password(reset_url, "ski").text


def test_mismatched_confirmation_is_refused(reset_url):
    assert "not the same" in submit_password(reset_url, confirmation="other").text


def test_unknown_address_gets_the_same_page_and_no_email(center):
    response = request_reset(center, "nobody@example.com")

    assert "Check your e-mail" in response.text
    assert not QueuedEmail.objects.exists()


def test_fourth_reset_within_an_hour_sends_no_email(account):
    request_reset(account.center, account.email)
    request_reset(account.center, account.email)
    request_reset(account.center, account.email)
    request_reset(account.center, account.email.upper())

    assert QueuedEmail.objects.count() == 3
