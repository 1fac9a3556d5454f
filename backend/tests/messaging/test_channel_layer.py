import asyncio

from channels.layers import channel_layers

from slopeday.notifications.batches import BATCH_SIZE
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


async def send_to_new_channels(layer, channel_count):
    channels = [await layer.new_channel() for _ in range(channel_count)]
    for channel in channels:
        await layer.send(channel, {"type": "forward.event"})
    return channels


async def test_a_busy_process_loses_no_event_of_a_dispatch_batch():
    layer = channel_layers.make_backend("default")

    channels = await send_to_new_channels(layer, BATCH_SIZE)
    event = await asyncio.wait_for(layer.receive(channels[-1]), RECEIVE_TIMEOUT_SECONDS)
    await layer.close_pools()

    assert event == {"type": "forward.event"}
