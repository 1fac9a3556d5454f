from datetime import timedelta

import pytest

from slopeday.accounts.models import Account
from slopeday.accounts.services import revoke_device_sessions
from slopeday.notifications.models import NotificationKind, RelayRequest
from slopeday.notifications.relay import FIRST_RETRY_SECONDS
from slopeday.notifications.tasks import dispatch_notifications
from tests.notifications.factories import create_push_device, notify_account
from tests.notifications.helpers import list_relayed_tokens, run_delivery_tasks


@pytest.fixture(autouse=True)
def device_session(clock, account):
    return create_push_device(account, "phone")


def test_relay_receives_the_token_and_the_inbox_entry(relay, account, api_client):
    notify_account(account)

    run_delivery_tasks()

    [(request, _)] = relay.log
    [inbox_entry] = api_client.get("/notifications").json()["results"]
    assert request.json == {"pushToken": "phone", "notification": inbox_entry}


def test_each_device_gets_one_request(relay, account):
    create_push_device(account, "tablet")
    notify_account(account)

    run_delivery_tasks()

    assert sorted(list_relayed_tokens(relay)) == ["phone", "tablet"]


def test_entry_replaced_before_its_request_is_relayed_once(relay, account):
    notify_account(account, body="Found it!", key="thread")
    dispatch_notifications()
    notify_account(account, body="It is at the front desk.", key="thread")

    run_delivery_tasks()

    [(request, _)] = relay.log
    assert request.json["notification"]["body"] == "It is at the front desk."


def test_nothing_is_queued_without_a_relay(account):
    notify_account(account)

    dispatch_notifications()

    assert not RelayRequest.objects.exists()


def test_category_disabled_after_dispatch_is_not_relayed(relay, account):
    notify_account(account)
    dispatch_notifications()
    Account.objects.update(notify_payments=False)

    run_delivery_tasks()

    assert relay.log == []


def test_device_that_signed_out_after_dispatch_receives_nothing(relay, account):
    notify_account(account)
    dispatch_notifications()
    revoke_device_sessions(device_sessions=account.device_sessions.all())

    run_delivery_tasks()

    assert relay.log == []


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_statuses"),
    [(FIRST_RETRY_SECONDS - 1, [503]), (FIRST_RETRY_SECONDS, [503, 204])],
)
def test_failed_request_is_retried_after_a_delay(
    relay, account, clock, elapsed_seconds, expected_statuses
):
    relay.expect_oneshot_request("/push").respond_with_data(status=503)
    notify_account(account)
    run_delivery_tasks()
    clock.shift(elapsed_seconds)

    run_delivery_tasks()

    assert [response.status_code for _, response in relay.log] == expected_statuses


def test_status_410_removes_the_token(relay, account, device_session):
    relay.expect_oneshot_request("/push").respond_with_data(status=410)
    notify_account(account)

    run_delivery_tasks()

    device_session.refresh_from_db()
    assert (device_session.push_token, RelayRequest.objects.count()) == ("", 0)


def test_reminder_is_dropped_after_an_hour(relay, account, clock):
    notify_account(account, NotificationKind.REMINDER)
    clock.shift(timedelta(hours=1, seconds=1))

    run_delivery_tasks()

    assert (relay.log, RelayRequest.objects.count()) == ([], 0)


def test_failure_log_omits_the_relay_url(account, settings, closed_port, caplog):
    settings.PUSH_RELAY_URL = f"http://127.0.0.1:{closed_port}/secret"
    notification = notify_account(account)

    run_delivery_tasks()

    assert caplog.messages == [
        f"Relay request for notification {notification.pk} failed in attempt 1: ConnectionError"
    ]
