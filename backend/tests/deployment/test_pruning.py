from datetime import timedelta

import pytest
from django.contrib.sessions.models import Session
from django.utils import timezone

from slopeday.accounts.attempt_limits import SIGN_IN_LIMIT
from slopeday.accounts.models import AttemptCounter
from slopeday.oauth.codes import create_authorization_code
from slopeday.oauth.models import AuthorizationCode
from slopeday.oauth.tasks import prune_sign_in_data
from tests.accounts.factories import StaffUserFactory


@pytest.mark.parametrize("model", [AttemptCounter, AuthorizationCode, Session])
@pytest.mark.parametrize(("age_days", "expected_count"), [(0, 1), (15, 0)])
def test_sign_in_rows_are_pruned_once_expired(
    account, client, time_machine, model, age_days, expected_count
):
    SIGN_IN_LIMIT.consume_attempt(realm="office", email=account.email)
    create_authorization_code(account=account, redirect_uri="app:/", code_challenge="challenge")
    client.force_login(StaffUserFactory())
    time_machine.move_to(timezone.now() + timedelta(days=age_days))

    prune_sign_in_data()

    assert model.objects.count() == expected_count
