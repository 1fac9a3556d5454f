"""Schemathesis sends valid and invalid requests to every operation of openapi.yaml."""

from contextlib import closing
from datetime import timedelta

import pytest
import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from django.utils import timezone
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode, checks

from tests.bookings.factories import FullSlotFactory
from tests.family import create_family
from tests.helpers import sign_in_account
from tests.lessons.factories import SlotFactory
from tests.messaging.factories import build_photo_file
from tests.test_isolation import OBJECT_ROUTES

EXAMPLE_COUNT = 15
SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
OPERATIONS = {result.ok().label: result.ok() for result in SCHEMA.get_all_operations()}
ROUTES_WITH_INPUT = [
    route
    for route, operation in OPERATIONS.items()
    if operation.path_parameters or operation.query or operation.body
]
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture
def application():
    handler = WSGIHandler()

    # Schemathesis does not close a response, which would leave its file open.
    def handle_request(environ, start_response):
        with closing(handler(environ, start_response)) as response:
            return list(response)

    # Closing the connection around each request would end the test's transaction.
    for signal in [request_started, request_finished]:
        signal.disconnect(close_old_connections)
    yield handle_request
    for signal in [request_started, request_finished]:
        signal.connect(close_old_connections)


@pytest.fixture
def family(center):
    center.logo.save("logo.jpg", build_photo_file())
    return create_family(center)


def build_real_ids(route, family):
    center = family.account.center
    slot_factory = FullSlotFactory if route == "POST /waitlist" else SlotFactory
    slot = slot_factory(center=center, start=family.booking.slot.end + timedelta(days=1))
    row = getattr(family, OBJECT_ROUTES[route]) if route in OBJECT_ROUTES else center
    return {"id": str(row.pk), "studentId": str(family.student.pk), "slotId": str(slot.pk)}


def build_accepted_fields(route, tokens):
    """Return the body fields that the server accepts only with values that no schema can state."""
    return {
        "POST /oauth/token": {"grant_type": "refresh_token", "refresh_token": tokens.refresh_token},
        "POST /requests": {"preferredDates": [str(timezone.localdate() + timedelta(days=7))]},
    }.get(route)


def replace_ids(value, real_ids, key=None):
    """Replace each well-formed id with one that exists. Malformed ids stay."""
    match value:
        case dict():
            return {name: replace_ids(item, real_ids, name) for name, item in value.items()}
        case list():
            return [replace_ids(item, real_ids) for item in value]
        case str() if value.isdecimal() and len(value) <= 18:
            return real_ids.get(key, value)
        case _:
            return value


def send_generated_requests(route, generation_mode, family, application):
    """Validate every reply against the schema, and return the status codes."""
    real_ids = build_real_ids(route, family)
    tokens = sign_in_account(family.account)
    accepted_fields = build_accepted_fields(route, tokens)
    headers = {"Authorization": f"Bearer {tokens.access_token}"}
    status_codes = set()

    def validate_reply(case):
        response = case.call(app=application, headers=headers)
        case.validate_response(response, checks=CHECKS)
        status_codes.add(response.status_code)

    @seed(1)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(OPERATIONS[route].as_strategy(generation_mode, headers=headers))
    def send_request(case):
        case.path_parameters = replace_ids(case.path_parameters, real_ids)
        case.query = replace_ids(case.query, real_ids)
        case.body = replace_ids(case.body, real_ids)
        validate_reply(case)
        if accepted_fields and isinstance(case.body, dict):
            case.body = case.body | accepted_fields
            validate_reply(case)

    send_request()
    return status_codes


@pytest.mark.parametrize("route", OPERATIONS)
def test_replies_to_valid_requests_match_the_schema(route, family, application):
    status_codes = send_generated_requests(route, GenerationMode.POSITIVE, family, application)

    assert status_codes & {200, 201, 204}


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT)
def test_replies_to_invalid_requests_match_the_schema(route, family, application):
    status_codes = send_generated_requests(route, GenerationMode.NEGATIVE, family, application)

    assert status_codes - {401, 403}
