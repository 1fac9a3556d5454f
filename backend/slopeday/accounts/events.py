"""Live events for an account's open sockets.

Delivery is at most once and a Redis failure is only logged: the app refetches on every connect.
"""

import asyncio
from collections.abc import Iterable
from typing import Any

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

PUBLISH_TIMEOUT_SECONDS = 1

GroupMessage = tuple[str, dict[str, Any]]


def get_account_group(account_id: int) -> str:
    return f"account.{account_id}"


def get_center_group(center_id: int) -> str:
    return f"center.{center_id}"


def publish_event(*, account_id: int, event: dict[str, Any]) -> None:
    """Send `event` as a JSON frame to the account's sockets once the transaction commits."""
    publish_events(events=[(account_id, event)])


def publish_events(*, events: Iterable[tuple[int, dict[str, Any]]]) -> None:
    """Publish `(account_id, event)` pairs. Each call opens one Redis connection."""
    _send_after_commit(
        [
            (get_account_group(account_id), {"type": "forward.event", "event": event})
            for account_id, event in events
        ]
    )


def request_access_check(*, group: str) -> None:
    """Make a group's sockets recheck their session, account status and feature flags."""
    _send_after_commit([(group, {"type": "check.access"})])


def _send_after_commit(messages: list[GroupMessage]) -> None:
    transaction.on_commit(lambda: async_to_sync(_send_to_groups)(messages), robust=True)


async def _send_to_groups(messages: list[GroupMessage]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    for group, message in messages:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layer.group_send(group, message)
