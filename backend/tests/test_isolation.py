"""Tries every API route as another account of the same center, and of another center."""

import re

import pytest
from drf_spectacular.generators import EndpointEnumerator

from tests.accounts.factories import AccountFactory
from tests.bookings.factories import FullSlotFactory
from tests.centers.factories import CenterFactory
from tests.family import create_family
from tests.helpers import create_api_client
from tests.lessons.factories import SlotFactory
from tests.messaging.factories import build_photo_file

PUBLIC_ROUTES = {
    "GET /centers",
    "GET /centers/{id}/logo/{filename}",
    "POST /oauth/revoke",
    "POST /oauth/token",
}
# The attribute of the family that supplies `id`.
OBJECT_ROUTES = {
    "GET /attachments/{id}": "attachment",
    "GET /bookings/{id}": "booking",
    "POST /bookings/{id}/cancel": "booking",
    "GET /invoices/{id}": "invoice",
    "GET /invoices/{id}/pdf": "invoice",
    "POST /notifications/{id}/read": "notification",
    "GET /punchcards/{id}": "punch_card",
    "GET /punchcards/{id}/transactions": "punch_card",
    "GET /rental-cards/{id}": "rental_card",
    "POST /rental-cards/{id}/wallet-check": "rental_card",
    "POST /rental-cards/{id}/wallet-save": "rental_card",
    "POST /requests/{id}/withdraw": "lesson_request",
    "POST /waitlist/{id}/leave": "waitlist_entry",
}
STUDENT_ROUTES = [
    "GET /bookings",
    "POST /bookings",
    "POST /bookings/batch",
    "GET /progress",
    "GET /punchcards",
    "POST /quotes",
    "GET /rental-cards",
    "GET /requests",
    "POST /requests",
    "GET /slots",
    "GET /slots/days",
    "GET /waitlist",
    "POST /waitlist",
]
ACCOUNT_READ_ROUTES = [
    "GET /deletion-requests",
    "GET /invoices",
    "GET /me",
    "GET /messages",
    "GET /messages/unread",
    "GET /notifications",
    "GET /notifications/unread-count",
    "GET /notify-prefs",
    "GET /reminders",
    "GET /schedule",
]
ACCOUNT_WRITE_ROUTES = [
    "POST /attachments",
    "POST /deletion-requests",
    "PUT /me/push-token",
    "POST /messages/read",
    "POST /notifications/read-all",
    "PUT /notify-prefs",
]
ROUTES_WITH_IDS = [*OBJECT_ROUTES, *STUDENT_ROUTES]
PRIVATE_ROUTES = [*ROUTES_WITH_IDS, *ACCOUNT_READ_ROUTES, *ACCOUNT_WRITE_ROUTES]


def build_parameters(route, family):
    """Return every parameter that any route takes. A route ignores those it does not know."""
    center = family.account.center
    slot_factory = FullSlotFactory if route == "POST /waitlist" else SlotFactory
    slot = slot_factory(center=center, level=family.student.level, start=family.booking.slot.end)
    line = {"studentId": str(family.student.pk), "slotId": str(slot.pk)}
    return {
        **line,
        "lines": [line],
        "discipline": "ski",
        "preferredDates": [str(slot.start.date())],
        "pushToken": "token-1",
        "upToSequence": 100,
        **dict.fromkeys(["lessons", "bookings", "payments", "messages"], False),
    }


def call_route(api_client, route, family):
    method, path = route.split()
    if route == "POST /attachments":
        return api_client.post(path, {"file": build_photo_file()}, format="multipart")
    if route in OBJECT_ROUTES:
        path = path.format(id=getattr(family, OBJECT_ROUTES[route]).pk)
    response = getattr(api_client, method.lower())(path, build_parameters(route, family))
    response.getvalue()  # Closes the file of a streamed response.
    return response


def read_account_data(api_client):
    replies = {route: api_client.get(route.split()[1]).json() for route in ACCOUNT_READ_ROUTES}
    del replies["GET /me"]["levels"]  # They belong to the center.
    del replies["GET /reminders"]["checkedAt"]
    return replies


@pytest.fixture
def family(center):
    return create_family(center)


@pytest.fixture(params=["same center", "other center"])
def other_client(request, center):
    other_center = center if request.param == "same center" else CenterFactory()
    return create_api_client(AccountFactory(center=other_center))


def test_every_route_is_classified():
    endpoints = EndpointEnumerator().get_api_endpoints()

    routes = {f"{method} {path}" for path, _, method, _ in endpoints}

    assert routes == PUBLIC_ROUTES | set(PRIVATE_ROUTES)


@pytest.mark.parametrize("route", ROUTES_WITH_IDS)
def test_ids_resolve_only_for_their_own_account(route, family, other_client):
    assert call_route(other_client, route, family).status_code == 404
    assert call_route(family.api_client, route, family).status_code in {200, 201, 204}


def test_account_routes_show_nothing_of_another_account(center, other_client):
    expected_data = read_account_data(other_client)

    create_family(center)

    assert read_account_data(other_client) == expected_data


@pytest.mark.parametrize("route", ACCOUNT_WRITE_ROUTES)
def test_account_routes_change_nothing_of_another_account(route, family, other_client):
    expected_data = read_account_data(family.api_client)

    assert call_route(other_client, route, family).status_code in {200, 201, 204}

    assert read_account_data(family.api_client) == expected_data


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_route_needs_a_token(route, client):
    method, path = re.sub(r"{\w+}", "1", route).split()

    assert client.generic(method, path).status_code == 401


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_route_refuses_the_header_of_another_center(route, api_client):
    method, path = re.sub(r"{\w+}", "1", route).split()

    response = api_client.generic(method, path, headers={"X-Center-Id": str(CenterFactory().pk)})

    assert response.json()["code"] == "wrong_center"


def test_slots_of_another_center_are_not_listed(api_client):
    SlotFactory()

    assert api_client.get("/slots").json()["results"] == []


@pytest.mark.parametrize("path", ["/bookings", "/bookings/batch", "/quotes", "/waitlist"])
def test_slot_of_another_center_is_not_found(path, api_client, student):
    line = {"studentId": str(student.pk), "slotId": str(SlotFactory().pk)}

    assert api_client.post(path, {**line, "lines": [line]}).status_code == 404
