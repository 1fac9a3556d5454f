"""Runs a real Uvicorn, since its own loggers print the handshake and the frames."""

import json
import os
import socket
import subprocess
import sys
from urllib.parse import urlsplit

import pytest
from django.db import connection
from websockets.sync.client import connect

from tests.messaging.sockets import build_send_frame

START_TIMEOUT_SECONDS = 60


@pytest.fixture
def listener():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener


@pytest.fixture
def uvicorn_process(listener, transactional_db, settings):
    database_path = f"/{connection.settings_dict['NAME']}"
    database_url = urlsplit(os.environ["DATABASE_URL"])._replace(path=database_path).geturl()
    command = [sys.executable, "-m", "uvicorn", "config.asgi:application", "--log-level=trace"]
    with subprocess.Popen(
        [*command, f"--fd={listener.fileno()}"],
        cwd=settings.BASE_DIR,
        env={**os.environ, "DATABASE_URL": database_url},
        pass_fds=[listener.fileno()],
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        yield process
        process.kill()


def test_uvicorn_logs_no_token_and_no_message_text(uvicorn_process, listener, access_token):
    url = f"ws://127.0.0.1:{listener.getsockname()[1]}/chat?token={access_token}"
    with connect(url, open_timeout=START_TIMEOUT_SECONDS, proxy=None) as client:
        client.send(json.dumps(build_send_frame(text="Allergy")))
        reply = json.loads(client.recv(START_TIMEOUT_SECONDS))
    uvicorn_process.terminate()

    log, _ = uvicorn_process.communicate()

    assert reply["type"] == "message.ack"
    assert '"WebSocket /chat" [accepted]' in log
    assert access_token not in log
    assert "Allergy" not in log
