from unittest.mock import patch

import pytest
from django.db import OperationalError

from tests.helpers import get_error


def post_booking_body(api_client, body, content_type="application/json"):
    return api_client.generic("POST", "/bookings", body, content_type=content_type)


@pytest.mark.parametrize(
    "body",
    [b"{", b"[]", b"null", b"\xff\xfe", pytest.param(b"[" * 100_000, id="deeply-nested")],
)
def test_malformed_json_is_invalid(api_client, body):
    assert get_error(post_booking_body(api_client, body)) == (400, "invalid")


def test_oversized_body_is_too_large(api_client):
    assert get_error(post_booking_body(api_client, b" " * 2_000_000)) == (413, "too_large")


def test_other_content_type_is_unsupported(api_client):
    response = post_booking_body(api_client, b"text", content_type="text/plain")

    assert get_error(response) == (415, "unsupported_media")


def test_validation_error_names_the_field(api_client):
    response = api_client.post("/quotes", {"lines": [{"studentId": "1", "slotId": "abc"}]})

    assert response.json()["detail"] == "lines.0.slotId: Must be an id string."


def test_lone_surrogate_in_a_quoted_value_is_invalid(api_client):
    body = rb'{"discipline": "\ud800"}'

    response = api_client.generic("POST", "/requests", body, content_type="application/json")

    assert get_error(response) == (400, "invalid")


def test_forged_cursor_is_invalid(api_client):
    assert get_error(api_client.get("/slots?cursor=cD1hYmM=")) == (400, "invalid")


def test_other_method_is_not_allowed(api_client):
    assert get_error(api_client.delete("/me")) == (405, "method_not_allowed")


def test_database_outage_is_unavailable(api_client):
    with patch("django.db.backends.utils.CursorWrapper.execute", side_effect=OperationalError()):
        response = api_client.get("/me")

    assert get_error(response) == (503, "unavailable")


def test_unknown_path_is_json_for_the_app(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unknown_path_is_a_page_for_a_browser(client):
    assert "Page not found" in client.get("/unknown", headers={"Accept": "text/html"}).text
