from slopeday.accounts.models import Account
from slopeday.notifications.tasks import dispatch_notifications
from tests.messaging.sockets import receive_event, run_sync
from tests.notifications.factories import notify_account


async def test_open_socket_receives_the_inbox_entry(socket, account, api_client):
    await run_sync(notify_account, account)

    await run_sync(dispatch_notifications)

    [inbox_entry] = (await run_sync(api_client.get, "/notifications")).json()["results"]
    assert await receive_event(socket) == {
        "type": "notification.new",
        "notification": inbox_entry,
        "shouldAlert": True,
    }


async def test_disabled_category_is_published_without_an_alert(socket, account):
    await Account.objects.aupdate(notify_payments=False)
    await run_sync(notify_account, account)

    await run_sync(dispatch_notifications)

    assert (await receive_event(socket))["shouldAlert"] is False
