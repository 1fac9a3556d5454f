import json
import os
import socket
import subprocess
import sys
from urllib.parse import urlsplit

import pytest
from django.db import connection
from playwright.sync_api import expect
from websockets.sync.client import connect

from slopeday.messaging.services import mark_read_by_account
from tests.helpers import sign_in_account
from tests.messaging.factories import build_photo_file, create_account_message, create_staff_message

TIMEOUT_SECONDS = 30
POLL_TIMEOUT_MS = 15_000


@pytest.fixture
def chat_server_url(settings):
    """The production socket server in its own process, on the test database."""
    database_url = urlsplit(os.environ["DATABASE_URL"])._replace(
        path=connection.settings_dict["NAME"]
    )
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = ["--fd", str(listener.fileno()), "--lifespan", "off"]
        with subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "config.asgi:application", *options],
            cwd=settings.BASE_DIR,
            env={**os.environ, "DATABASE_URL": database_url.geturl()},
            pass_fds=[listener.fileno()],
        ) as server:
            yield f"ws://127.0.0.1:{listener.getsockname()[1]}"
            server.terminate()


@pytest.fixture
def app_socket(live_server, account, chat_server_url):
    url = f"{chat_server_url}/chat?token={sign_in_account(account).access_token}"
    with connect(url, open_timeout=TIMEOUT_SECONDS, proxy=None) as app_socket:
        # The reply proves that the socket has joined its groups.
        app_socket.send(json.dumps({"type": "ping"}))
        app_socket.recv(TIMEOUT_SECONDS)
        yield app_socket


def test_reply_with_a_photo_arrives_on_the_socket_of_the_app(office_page, account, app_socket):
    photo = {"name": "glove.jpg", "mimeType": "image/jpeg", "buffer": build_photo_file().read()}
    office_page.goto(f"/office/families/{account.pk}/")
    office_page.get_by_role("link", name="Message", exact=True).click()
    office_page.get_by_label("Your reply").fill("Found it! 🧤")
    with office_page.expect_file_chooser() as chooser:
        office_page.get_by_role("button", name="Add a photo or video").click()
    chooser.value.set_files(photo)

    office_page.get_by_role("button", name="Send").click()

    event = json.loads(app_socket.recv(TIMEOUT_SECONDS))
    assert (event["type"], event["message"]["text"]) == ("message.new", "Found it! 🧤")
    expect(office_page.get_by_alt_text("Photo")).to_have_js_property("naturalWidth", 60)


@pytest.mark.parametrize("path", ["/office/inbox/", "/office/inbox/{}/"])
def test_new_message_appears_without_a_reload(office_page, account, path):
    office_page.goto(path.format(account.pk))

    create_account_message(account, text="We are running late")

    expect(office_page.get_by_text("We are running late")).to_be_visible(timeout=POLL_TIMEOUT_MS)


def test_reply_shows_as_read_without_a_reload(office_page, account):
    message = create_staff_message(account)
    office_page.goto(f"/office/inbox/{account.pk}/")
    expect(office_page.get_by_text("Sent", exact=True)).to_be_visible()

    mark_read_by_account(account=account, up_to_sequence=message.sequence)

    expect(office_page.get_by_text("Read", exact=True)).to_be_visible(timeout=POLL_TIMEOUT_MS)
