from datetime import timedelta
from unittest.mock import AsyncMock, Mock

import pytest
from channels.testing import WebsocketCommunicator
from channels_redis.core import RedisChannelLayer
from django.db import OperationalError
from redis import ConnectionError as RedisConnectionError
from rest_framework_simplejwt.tokens import AccessToken

from config.asgi import application
from slopeday.accounts.events import get_center_group, publish_event, request_access_check
from slopeday.accounts.services import deactivate_account, revoke_device_sessions
from slopeday.centers.models import Feature
from slopeday.messaging.models import Message
from tests.helpers import disable_features
from tests.messaging.sockets import (
    build_send_frame,
    exchange_frame,
    receive_close_code,
    receive_event,
    run_sync,
)


@pytest.fixture
def disable_chat(center):
    disable_features(center, Feature.CHAT)


@pytest.mark.parametrize("token", ["", "not-a-token", "%ff%00", "a" + "&b" * 2000], ids=range(4))
async def test_closes_for_an_invalid_token(open_socket, token):
    assert await receive_close_code(await open_socket(token)) == 4401


async def test_refuses_a_socket_at_another_path(transactional_db):
    socket = WebsocketCommunicator(application, "/other")

    is_connected, _ = await socket.connect()
    await socket.disconnect()

    assert not is_connected


async def test_closes_when_the_token_expires(open_socket, access_token):
    expiring_token = AccessToken(access_token)
    expiring_token.set_exp(lifetime=timedelta(seconds=3))
    socket = await open_socket(expiring_token)

    assert await exchange_frame(socket, {"type": "ping"}) == {"type": "pong"}
    assert await receive_close_code(socket) == 4401


async def test_closes_at_sign_out(socket, account):
    await run_sync(revoke_device_sessions, device_sessions=account.device_sessions.all())

    assert await receive_close_code(socket) == 4401


async def test_closes_when_the_account_is_deactivated(socket, account):
    await run_sync(deactivate_account, account=account)

    assert await receive_close_code(socket) == 4403


async def test_closes_when_chat_is_switched_off(socket, center):
    await run_sync(disable_features, center, Feature.CHAT)

    await run_sync(request_access_check, group=get_center_group(center.pk))

    assert await receive_close_code(socket) == 4409


async def test_stores_nothing_after_a_revocation_that_was_not_announced(socket, account):
    await account.device_sessions.all().adelete()

    await socket.send_json_to(build_send_frame())

    assert await receive_close_code(socket) == 4401
    assert not await Message.objects.aexists()


@pytest.mark.usefixtures("disable_chat")
async def test_carries_only_notifications_while_chat_is_off(socket, account):
    await run_sync(publish_event, account_id=account.pk, event={"type": "message.new"})
    await run_sync(publish_event, account_id=account.pk, event={"type": "notification.new"})

    assert await receive_event(socket) == {"type": "notification.new"}


@pytest.mark.usefixtures("disable_chat")
async def test_refuses_a_message_while_chat_is_off(socket):
    assert (await exchange_frame(socket, build_send_frame()))["code"] == "feature_disabled"


async def test_closes_without_an_ack_when_the_database_fails(socket, monkeypatch):
    monkeypatch.setattr(Message, "save", Mock(side_effect=OperationalError(2006, "Gone away")))

    await socket.send_json_to(build_send_frame())

    assert await receive_close_code(socket) == 4503


async def test_closes_when_redis_fails(open_socket, access_token, monkeypatch):
    monkeypatch.setattr(RedisChannelLayer, "group_add", AsyncMock(side_effect=RedisConnectionError))

    assert await receive_close_code(await open_socket(access_token)) == 4503
