import asyncio
from typing import Any

from channels_redis.core import RedisChannelLayer

CANCEL_INTERVAL_SECONDS = 0.05


class CancellableChannelLayer(RedisChannelLayer):
    """Repeats the cancellation of `receive` until it takes effect.

    redis-py sends each command through asyncio.wait_for, which before Python 3.12 discards a
    cancellation that arrives as the send completes. The closed socket's consumer then never ends.
    """

    async def receive(self, channel: str) -> Any:
        task = asyncio.ensure_future(super().receive(channel))  # type: ignore[no-untyped-call]  # channels-redis has no annotations.
        try:
            return await asyncio.shield(task)
        finally:
            while task.cancel():
                await asyncio.wait([task], timeout=CANCEL_INTERVAL_SECONDS)
