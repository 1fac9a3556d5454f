import asyncio
import logging
from datetime import datetime
from enum import IntEnum
from typing import Any
from urllib.parse import parse_qsl

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.db import InterfaceError, OperationalError
from django.utils import timezone
from redis import RedisError

from slopeday.accounts.events import get_account_group, get_center_group
from slopeday.accounts.models import Account
from slopeday.accounts.tokens import AccessGrant, authenticate_access_token
from slopeday.centers.models import Feature
from slopeday.common.errors import ErrorCode, ForbiddenError, ServiceError
from slopeday.messaging.chat.frames import answer_frame

logger = logging.getLogger(__name__)


class CloseCode(IntEnum):
    """Each member has the name of the ErrorCode that causes it."""

    NOT_AUTHENTICATED = 4401
    INACTIVE = 4403
    FEATURE_DISABLED = 4409
    UNAVAILABLE = 4503


class ChatConsumer(AsyncJsonWebsocketConsumer):
    """One phone's socket: stores its messages and forwards its account's events."""

    groups: list[str]
    is_chat_enabled = False
    is_closed = False
    expiry_task: asyncio.Task[None] | None = None

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        try:
            await super().__call__(*args, **kwargs)
        except RedisError as error:
            logger.error("Closing a socket, as Redis failed: %s", error)
            await self.close_socket(CloseCode.UNAVAILABLE)
        finally:
            if self.expiry_task:
                self.expiry_task.cancel()

    async def dispatch(self, message: Any) -> None:
        if message["type"] == "websocket.disconnect":
            self.is_closed = True
        elif self.is_closed:
            return
        try:
            await super().dispatch(message)
        except ServiceError as error:
            await self.close_socket(CloseCode[error.code.name])
        except (OperationalError, InterfaceError) as error:
            logger.error("Closing a socket, as the database failed: %s", error)
            await self.close_socket(CloseCode.UNAVAILABLE)

    async def connect(self) -> None:
        # A socket that is closed before it is accepted carries no close code. Frames are read
        # only after this method returns, so any reply proves that the groups have been joined.
        await self.accept()
        grant = await database_sync_to_async(self.authenticate_token)()
        account = grant.device_session.account
        self.is_chat_enabled = account.center.has_feature(Feature.CHAT)
        self.expiry_task = asyncio.create_task(self.close_at_expiry(grant.expires_at))
        self.groups = [get_account_group(account.pk), get_center_group(account.center_id)]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        await self.send_json(await database_sync_to_async(self.build_reply)(text_data))

    async def forward_event(self, message: dict[str, Any]) -> None:
        event = message["event"]
        if self.is_chat_enabled or not event["type"].startswith("message."):
            await self.send_json(event)

    async def check_access(self, message: dict[str, Any]) -> None:
        await database_sync_to_async(self.authorize_account)()

    async def close_at_expiry(self, expires_at: datetime) -> None:
        await asyncio.sleep((expires_at - timezone.now()).total_seconds())
        await self.close_socket(CloseCode.NOT_AUTHENTICATED)

    async def close_socket(self, code: CloseCode) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(code.value, reason=code.name.lower())

    async def send_json(self, content: Any, close: bool = False) -> None:
        # The token can expire while a reply is being built.
        if not self.is_closed:
            await super().send_json(content, close)

    def build_reply(self, text: str | None) -> dict[str, Any]:
        return answer_frame(account=self.authorize_account(), text=text)

    def authenticate_token(self) -> AccessGrant:
        query = dict(parse_qsl(self.scope["query_string"].decode("latin-1")))
        return authenticate_access_token(query.get("token", ""))

    def authorize_account(self) -> Account:
        """Return the current account, or raise the ServiceError that closes the socket."""
        account = self.authenticate_token().device_session.account
        was_chat_enabled = self.is_chat_enabled
        self.is_chat_enabled = account.center.has_feature(Feature.CHAT)
        if was_chat_enabled and not self.is_chat_enabled:
            raise ForbiddenError(
                ErrorCode.FEATURE_DISABLED, f"Center {account.center_id} has disabled: chat."
            )
        return account
