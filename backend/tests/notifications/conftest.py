from datetime import UTC, datetime

import pytest

START_TIME = datetime(2027, 1, 8, 8, 12, tzinfo=UTC)


@pytest.fixture
def clock(time_machine):
    """Stopped at Friday 8 January 2027, 09:12 in Zurich."""
    time_machine.move_to(START_TIME, tick=False)
    return time_machine


@pytest.fixture
def relay(httpserver, settings):
    httpserver.expect_request("/push", method="POST").respond_with_data(status=204)
    settings.PUSH_RELAY_URL = httpserver.url_for("/push")
    return httpserver
