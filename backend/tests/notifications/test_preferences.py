import pytest

from tests.accounts.factories import AccountFactory
from tests.helpers import create_api_client, get_error
from tests.notifications.factories import create_push_device

ALL_ENABLED = {"lessons": True, "bookings": True, "payments": True, "messages": True}


def list_push_tokens(account):
    return sorted(account.device_sessions.values_list("push_token", flat=True))


def test_every_category_starts_enabled(api_client):
    assert api_client.get("/notify-prefs").json() == ALL_ENABLED


@pytest.mark.parametrize("category", ALL_ENABLED)
def test_category_can_be_disabled(api_client, category):
    prefs = {**ALL_ENABLED, category: False}

    api_client.put("/notify-prefs", prefs)

    assert api_client.get("/notify-prefs").json() == prefs


@pytest.mark.parametrize("body", [{"lessons": False}, {**ALL_ENABLED, "lessons": "maybe"}, []])
def test_invalid_preferences_are_refused(api_client, body):
    assert get_error(api_client.put("/notify-prefs", body)) == (400, "invalid")


def test_each_device_keeps_its_own_push_token(api_client, account):
    api_client.put("/me/push-token", {"pushToken": "phone"})

    create_api_client(account).put("/me/push-token", {"pushToken": "tablet"})

    assert list_push_tokens(account) == ["phone", "tablet"]


def test_push_token_moves_to_the_latest_sign_in(api_client, account):
    previous_account = AccountFactory()
    create_push_device(previous_account, "phone")

    api_client.put("/me/push-token", {"pushToken": "phone"})

    assert (list_push_tokens(previous_account), list_push_tokens(account)) == ([""], ["phone"])


def test_null_removes_the_push_token(api_client, account):
    api_client.put("/me/push-token", {"pushToken": "phone"})

    api_client.put("/me/push-token", {"pushToken": None})

    assert list_push_tokens(account) == [""]


@pytest.mark.parametrize("body", [{}, {"pushToken": " "}, {"pushToken": "x" * 513}])
def test_invalid_push_token_is_refused(api_client, body):
    assert get_error(api_client.put("/me/push-token", body)) == (400, "invalid")
