import pytest

from tests.bookings.helpers import build_line
from tests.helpers import get_error

LARGEST_ID = "9" * 18


@pytest.mark.parametrize(
    "url",
    [
        "/slots?from=0001-01-01",
        "/slots?to=9999-12-31",
        "/slots/days?from=0001-01-01&to=9999-12-31",
        "/slots?from=2027-02-02&to=2027-02-01",
        "/slots?from=tomorrow",
        "/slots?discipline=sledge",
        "/slots?level=%00",
        "/slots?includeFull=maybe",
        "/slots?limit=101",
        "/slots?cursor=abc",
        "/slots?studentId=-1",
        "/bookings?period=past",
        f"/bookings?studentId={LARGEST_ID}9",
        "/progress",
    ],
)
def test_invalid_query_is_refused(api_client, url):
    assert get_error(api_client.get(url)) == (400, "invalid")


@pytest.mark.parametrize(
    "path", ["/quotes", "/bookings", "/bookings/batch", "/requests", "/waitlist"]
)
@pytest.mark.parametrize("body", ["null", "[]", "{}", '{"lines": [null]}', '{"lines": {"0": 1}}'])
def test_malformed_body_is_refused(api_client, path, body):
    response = api_client.post(path, body, content_type="application/json")
    assert get_error(response) == (400, "invalid")


@pytest.mark.parametrize("charge", [None, "free", {}, {"credits": -1, "amountCents": 0}])
def test_malformed_expected_charge_is_refused(api_client, student, slot, charge):
    response = api_client.post("/bookings", build_line(student, slot, expectedCharge=charge))
    assert get_error(response) == (400, "invalid")


@pytest.mark.parametrize("path", ["/bookings", "/waitlist"])
def test_unknown_slot_is_not_found(api_client, student, path):
    response = api_client.post(path, {"studentId": str(student.pk), "slotId": LARGEST_ID})
    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "path", ["/bookings/{}/cancel", "/requests/{}/withdraw", "/waitlist/{}/leave"]
)
def test_id_beyond_the_column_range_is_not_found(api_client, path):
    assert get_error(api_client.post(path.format("9" * 40))) == (404, "not_found")


def test_unknown_level_matches_no_slot(clock, api_client, slot):
    assert api_client.get("/slots", {"level": "🎿"}).json()["results"] == []
