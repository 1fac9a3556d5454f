import asyncio

from channels.layers import channel_layers

from tests.messaging.sockets import RECEIVE_TIMEOUT_SECONDS


async def cancel_receive(iteration_count):
    """Cancel a receive after `iteration_count` turns of the event loop; return whether it ended."""
    layer = channel_layers.make_backend("default")
    task = asyncio.create_task(layer.receive(await layer.new_channel()))
    for _ in range(iteration_count):
        await asyncio.sleep(0)
    task.cancel()
    await asyncio.wait([task], timeout=RECEIVE_TIMEOUT_SECONDS)
    is_cancelled = task.cancelled()
    await layer.close_pools()
    return is_cancelled


async def find_ignored_cancellation():
    for iteration_count in range(60):
        if not await cancel_receive(iteration_count):
            return iteration_count
    return None


async def test_a_receive_can_be_cancelled_at_any_step_of_its_redis_commands():
    assert await find_ignored_cancellation() is None
