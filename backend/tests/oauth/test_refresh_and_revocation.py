from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from slopeday.accounts.models import DeviceSession
from slopeday.accounts.services import activate_account, deactivate_account
from slopeday.oauth.tasks import prune_sign_in_data
from tests.helpers import create_token_client, run_concurrently, sign_in_account
from tests.oauth.helpers import get_oauth_error, post_form, refresh_tokens


@pytest.fixture
def tokens(account):
    return sign_in_account(account)


def test_refresh_replaces_an_expired_access_token(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=30))

    access_token = refresh_tokens(tokens.refresh_token).json()["access_token"]

    assert create_token_client(access_token).get("/me").status_code == 200


def test_refresh_can_be_retried_after_a_lost_reply(tokens):
    refresh_tokens(tokens.refresh_token)

    successor = refresh_tokens(tokens.refresh_token).json()["refresh_token"]

    assert refresh_tokens(successor).status_code == 200


def test_refresh_token_is_refused_once_its_successor_is_used(tokens):
    refresh_tokens(refresh_tokens(tokens.refresh_token).json()["refresh_token"])

    assert get_oauth_error(refresh_tokens(tokens.refresh_token)) == (400, "invalid_grant")


def test_concurrent_refreshes_both_yield_a_valid_successor(transactional_db, tokens):
    first, second = run_concurrently([partial(refresh_tokens, tokens.refresh_token)] * 2)

    assert refresh_tokens(first.json()["refresh_token"]).status_code == 200
    assert refresh_tokens(second.json()["refresh_token"]).status_code == 200


def test_access_token_is_not_a_refresh_token(tokens):
    assert get_oauth_error(refresh_tokens(tokens.access_token)) == (400, "invalid_grant")


def test_refresh_of_a_deactivated_account_says_inactive(account, tokens):
    deactivate_account(account=account)

    assert get_oauth_error(refresh_tokens(tokens.refresh_token)) == (403, "inactive")


def test_reactivation_does_not_restore_old_tokens(account, tokens):
    deactivate_account(account=account)
    activate_account(account=account)

    assert get_oauth_error(refresh_tokens(tokens.refresh_token)) == (400, "invalid_grant")


def test_revocation_invalidates_the_refresh_token(tokens):
    post_form("/oauth/revoke", token=tokens.refresh_token)

    assert get_oauth_error(refresh_tokens(tokens.refresh_token)) == (400, "invalid_grant")


def test_revocation_invalidates_the_access_token(tokens):
    post_form("/oauth/revoke", token=tokens.refresh_token)

    assert create_token_client(tokens.access_token).get("/me").status_code == 401


def test_revocation_keeps_another_phone_signed_in(tokens, api_client):
    post_form("/oauth/revoke", token=tokens.refresh_token)

    assert api_client.get("/me").status_code == 200


@pytest.mark.parametrize("token", ["", "not-a-token", "é.é.é"])
def test_revocation_of_an_invalid_token_answers_200(token):
    assert post_form("/oauth/revoke", token=token).status_code == 200


def test_pruning_deletes_only_expired_sessions(account, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=181))
    current_tokens = sign_in_account(account)

    prune_sign_in_data()

    assert DeviceSession.objects.count() == 1
    assert refresh_tokens(current_tokens.refresh_token).status_code == 200
