import shutil
import socket

import pytest
from django.core.cache import cache
from playwright.sync_api import sync_playwright

from tests.accounts.factories import AccountFactory, StudentFactory
from tests.centers.factories import CenterFactory
from tests.helpers import create_api_client

CHROMIUM_EXECUTABLES = ["chromium", "chromium-browser", "google-chrome"]


@pytest.fixture(autouse=True)
def isolate_storage(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    cache.delete_pattern("*")


@pytest.fixture
def center(db):
    return CenterFactory()


@pytest.fixture
def account(center):
    return AccountFactory(center=center)


@pytest.fixture
def student(account):
    return StudentFactory(account=account)


@pytest.fixture
def api_client(account):
    return create_api_client(account)


@pytest.fixture
def closed_port():
    """A loopback port that is reserved for this test and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def page(live_server, settings, monkeypatch):
    """A Chromium page whose relative URLs resolve against the live server."""
    executable = next(filter(None, map(shutil.which, CHROMIUM_EXECUTABLES)), None)
    assert executable, f"None of {CHROMIUM_EXECUTABLES} is on PATH."
    settings.PUBLIC_URL = live_server.url
    # Playwright's synchronous API runs an event loop on the test's thread.
    monkeypatch.setenv("DJANGO_ALLOW_ASYNC_UNSAFE", "true")
    with sync_playwright() as playwright:
        browser = playwright.chromium.launch(executable_path=executable)
        yield browser.new_page(base_url=live_server.url)
        browser.close()
