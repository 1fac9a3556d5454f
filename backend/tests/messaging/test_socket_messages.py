import asyncio

import pytest
from channels_redis.core import RedisChannelLayer

from slopeday.accounts.events import publish_event
from slopeday.messaging.chat.frames import FrameRateThrottle
from slopeday.messaging.models import Message
from slopeday.messaging.services import mark_read_by_account, mark_read_by_staff
from tests.accounts.factories import AccountFactory
from tests.messaging.factories import create_attachment, create_staff_message
from tests.messaging.sockets import build_send_frame, exchange_frame, receive_event, run_sync


async def test_acknowledges_a_message_with_its_stored_id(socket):
    ack = await exchange_frame(socket, build_send_frame(text="  Grüezi 🎿 "))

    message = await Message.objects.aget()
    assert (ack["type"], ack["clientId"], ack["id"]) == ("message.ack", "client-1", str(message.pk))
    assert ack["message"]["text"] == message.text == "Grüezi 🎿"


async def test_acknowledges_a_repeated_client_id_without_a_second_copy(socket):
    first_ack = await exchange_frame(socket, build_send_frame())

    second_ack = await exchange_frame(socket, build_send_frame())

    assert second_ack == first_ack
    assert await Message.objects.acount() == 1


async def test_broadcasts_a_message_to_the_accounts_other_phone(socket, open_socket, access_token):
    sending_socket = await open_socket(access_token)

    ack = await exchange_frame(sending_socket, build_send_frame())

    expected_event = {"type": "message.new", "message": ack["message"], "unreadCount": 0}
    assert await receive_event(socket) == expected_event


async def test_delivers_a_staff_reply_with_the_unread_count(socket, account):
    await run_sync(create_staff_message, account, "Found it!")

    event = await receive_event(socket)

    assert (event["message"]["senderName"], event["message"]["text"]) == ("Marta", "Found it!")
    assert event["unreadCount"] == 1


async def test_delivers_nothing_of_another_account(socket, account, center):
    other_account = await run_sync(AccountFactory, center=center)
    await run_sync(create_staff_message, other_account, "For the other account")
    await run_sync(create_staff_message, account, "For this account")

    assert (await receive_event(socket))["message"]["text"] == "For this account"


async def test_reports_that_staff_have_read_a_message(socket, account):
    await exchange_frame(socket, build_send_frame())
    await receive_event(socket)

    await run_sync(mark_read_by_staff, account=account, up_to_sequence=1)

    event = await receive_event(socket)
    assert (event["type"], event["fromStaff"], event["upToSequence"]) == ("message.read", False, 1)


async def test_clears_the_unread_count_when_another_phone_reads_the_thread(socket, account):
    await run_sync(create_staff_message, account)
    await receive_event(socket)

    await run_sync(mark_read_by_account, account=account, up_to_sequence=1)

    event = await receive_event(socket)
    assert (event["type"], event["fromStaff"], event["unreadCount"]) == ("message.read", True, 0)


async def test_delivers_an_event_after_idling_past_the_blocking_read(socket, account):
    await asyncio.sleep(RedisChannelLayer.brpop_timeout + 1)

    await run_sync(publish_event, account_id=account.pk, event={"type": "notification.new"})

    assert await receive_event(socket) == {"type": "notification.new"}


async def test_accepts_a_photo_with_no_text(socket, account):
    url = f"/attachments/{(await run_sync(create_attachment, account)).pk}"

    ack = await exchange_frame(socket, build_send_frame(text="", attachmentUrl=url))

    assert ack["message"]["attachmentUrl"] == url


async def test_refuses_the_attachment_of_another_account(socket, center):
    other_account = await run_sync(AccountFactory, center=center)
    url = f"/attachments/{(await run_sync(create_attachment, other_account)).pk}"

    error = await exchange_frame(socket, build_send_frame(attachmentUrl=url))

    assert (error["code"], error["clientId"]) == ("not_found", "client-1")
    assert not await Message.objects.aexists()


async def test_accepts_4000_emoji(socket):
    ack = await exchange_frame(socket, build_send_frame(text="🎿" * 4000))

    assert ack["message"]["text"] == "🎿" * 4000


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"text": "a" * 4001}, id="long text"),
        pytest.param({"text": " \n "}, id="blank text"),
        pytest.param({"text": "\ud83c"}, id="lone surrogate"),
        pytest.param({"clientId": "a" * 65}, id="long client id"),
        pytest.param({"clientId": {"id": 1}}, id="object as client id"),
        pytest.param({"attachmentUrl": "photo.jpg"}, id="unknown attachment path"),
        pytest.param({"type": ["message.send"]}, id="unknown type"),
    ],
)
async def test_refuses_an_invalid_message(socket, overrides):
    error = await exchange_frame(socket, build_send_frame(**overrides))

    assert (error["type"], error["code"]) == ("error", "invalid")


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [
        pytest.param({"text_data": "{"}, "invalid", id="not JSON"),
        pytest.param({"text_data": "[]"}, "invalid", id="not an object"),
        pytest.param({"text_data": "[" * 60_000}, "invalid", id="deeply nested"),
        pytest.param({"bytes_data": b"{}"}, "invalid", id="binary"),
        pytest.param({"text_data": " " * 70_000}, "too_large", id="oversized"),
    ],
)
async def test_stays_open_after_refusing_a_malformed_frame(socket, frame, expected_code):
    await socket.send_to(**frame)

    assert (await receive_event(socket))["code"] == expected_code
    assert await exchange_frame(socket, {"type": "ping"}) == {"type": "pong"}


async def test_limits_the_frame_rate_across_sockets(socket, open_socket, access_token, monkeypatch):
    monkeypatch.setitem(FrameRateThrottle.THROTTLE_RATES, "chat", "2/min")
    await exchange_frame(socket, build_send_frame())
    second_socket = await open_socket(access_token)

    error = await exchange_frame(second_socket, build_send_frame(clientId="client-2"))

    assert (error["code"], error["clientId"]) == ("throttled", "client-2")
