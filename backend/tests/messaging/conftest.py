import pytest
from channels.layers import channel_layers
from channels.testing import WebsocketCommunicator

from config.asgi import application
from tests.helpers import sign_in_account
from tests.messaging.sockets import RECEIVE_TIMEOUT_SECONDS, exchange_frame


@pytest.fixture
def access_token(account):
    return sign_in_account(account).access_token


@pytest.fixture
async def open_socket(transactional_db):
    """Open sockets through the real Redis channel layer, and close them after the test."""
    sockets = []

    async def connect_socket(access_token):
        socket = WebsocketCommunicator(application, f"/chat?token={access_token}")
        sockets.append(socket)
        await socket.connect(RECEIVE_TIMEOUT_SECONDS)
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)
    # A layer is bound to the event loop of its first reader, and each test has its own loop.
    await channel_layers.backends.pop("default").close_pools()


@pytest.fixture
async def socket(open_socket, access_token):
    """A socket that has joined its groups."""
    socket = await open_socket(access_token)
    await exchange_frame(socket, {"type": "ping"})
    return socket
