"""Turns one frame from the app into the event that answers it."""

import json
from typing import Any

from rest_framework.throttling import SimpleRateThrottle

from slopeday.accounts.models import Account
from slopeday.common.errors import ErrorCode, InvalidInputError, ServiceError, TooLargeError
from slopeday.common.exception_handler import format_validation_errors
from slopeday.messaging.chat.serializers import (
    MessageAckEventSerializer,
    MessageSendEventSerializer,
    PongEventSerializer,
    SocketErrorEventSerializer,
)
from slopeday.messaging.services import send_account_message

# Admits the longest text even if every character is escaped as a surrogate pair.
MAX_FRAME_LENGTH = 64 * 1024


class FrameRateThrottle(SimpleRateThrottle):
    """Counts the frames of all of an account's sockets together."""

    scope = "chat"

    def __init__(self, account: Account) -> None:
        super().__init__()
        self.account = account

    def get_cache_key(self, request: object, view: object) -> str:
        return self.cache_format % {"scope": self.scope, "ident": self.account.pk}

    def allow_frame(self) -> bool:
        return self.allow_request(None, None)  # type: ignore[arg-type]  # A frame has no request.


def answer_frame(*, account: Account, text: str | None) -> dict[str, Any]:
    """Return a `pong`, `message.ack` or `error` event. `text` is None for a binary frame."""
    throttle = FrameRateThrottle(account)
    is_allowed = throttle.allow_frame()
    frame: dict[str, Any] = {}
    try:
        frame = _decode_frame(text)
        if not is_allowed:
            raise ServiceError(ErrorCode.THROTTLED, f"The frame rate exceeds {throttle.rate}.")
        return _dispatch_frame(account, frame)
    except ServiceError as error:
        client_id = frame.get("clientId")
        event = {
            "code": error.code,
            "detail": error.detail,
            "client_id": client_id if isinstance(client_id, str) else None,
        }
        return dict(SocketErrorEventSerializer(event).data)


def _decode_frame(text: str | None) -> dict[str, Any]:
    if text is not None and len(text) > MAX_FRAME_LENGTH:
        raise TooLargeError(
            ErrorCode.TOO_LARGE, f"A frame must have at most {MAX_FRAME_LENGTH} characters."
        )
    try:
        frame = json.loads(text or "")
    except (ValueError, RecursionError):
        frame = None
    if not isinstance(frame, dict):
        raise InvalidInputError(ErrorCode.INVALID, "A frame must be text with one JSON object.")
    return frame


def _dispatch_frame(account: Account, frame: dict[str, Any]) -> dict[str, Any]:
    match frame.get("type"):
        case "ping":
            return dict(PongEventSerializer({}).data)
        case "message.send":
            return _store_message(account, frame)
        case _:
            raise InvalidInputError(ErrorCode.INVALID, "type: Must be message.send or ping.")


def _store_message(account: Account, frame: dict[str, Any]) -> dict[str, Any]:
    serializer = MessageSendEventSerializer(data=frame)
    if not serializer.is_valid():
        raise InvalidInputError(ErrorCode.INVALID, format_validation_errors(serializer.errors))
    fields = serializer.validated_data
    message = send_account_message(
        account=account,
        client_id=fields["client_id"],
        text=fields["text"],
        attachment_id=fields.get("attachment_id"),
    )
    return dict(MessageAckEventSerializer(message, context={"center": account.center}).data)
