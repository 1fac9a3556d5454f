from channels.db import database_sync_to_async

RECEIVE_TIMEOUT_SECONDS = 10


def build_send_frame(**overrides):
    return {"type": "message.send", "clientId": "client-1", "text": "Hello", **overrides}


async def receive_event(socket):
    return await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)


async def receive_close_code(socket):
    return (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]


async def exchange_frame(socket, frame):
    """Send `frame` and return its reply, skipping the broadcast of an earlier message."""
    await socket.send_json_to(frame)
    while (event := await receive_event(socket))["type"] == "message.new":
        pass
    return event


async def run_sync(function, *args, **kwargs):
    return await database_sync_to_async(function)(*args, **kwargs)
