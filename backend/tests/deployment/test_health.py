import pytest
from django.db import OperationalError, connection

pytestmark = pytest.mark.django_db


def fail_query(*arguments):
    raise OperationalError(2006, "Server has gone away")


def test_health_needs_neither_https_nor_the_public_host(client, settings):
    settings.SECURE_SSL_REDIRECT = True
    settings.ALLOWED_HOSTS = ["slopeday.example.com"]

    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": True})


def test_health_fails_without_the_database(client):
    with connection.execute_wrapper(fail_query):
        response = client.get("/health")

    assert (response.status_code, response.json()) == (503, {"database": False, "redis": True})


def test_health_reports_but_tolerates_a_redis_outage(client, settings, closed_port):
    location = f"redis://127.0.0.1:{closed_port}"
    settings.CACHES = {"default": {**settings.CACHES["default"], "LOCATION": location}}

    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": False})
