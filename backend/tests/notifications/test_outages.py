from datetime import timedelta

import pytest
from celery import Celery
from django.test import override_settings

from slopeday.notifications import tasks
from tests.lessons.factories import SlotFactory
from tests.notifications.factories import create_push_device
from tests.notifications.helpers import run_delivery_tasks

# Commit hooks run only outside a test transaction.
pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("clock")]


@pytest.fixture
def booking_input(student, center):
    slot = SlotFactory(center=center, price_cents=6800)
    return {"studentId": str(student.pk), "slotId": str(slot.pk)}


def list_relayed_kinds(relay):
    return sorted(request.json["notification"]["kind"] for request, _ in relay.log)


def test_booking_made_with_redis_down_is_notified_after_recovery(
    api_client, account, booking_input, relay, settings, closed_port
):
    create_push_device(account)
    unreachable_cache = {
        **settings.CACHES["default"],
        "LOCATION": f"redis://127.0.0.1:{closed_port}",
    }
    with override_settings(CACHES={"default": unreachable_cache}):
        response = api_client.post("/bookings", booking_input)

    run_delivery_tasks()

    assert response.status_code == 201
    assert list_relayed_kinds(relay) == ["booking_created", "invoice_issued"]


def test_booking_made_with_the_broker_down_is_notified_after_recovery(
    api_client, booking_input, settings, closed_port, monkeypatch, mailoutbox
):
    unreachable_app = Celery(set_as_current=False)
    unreachable_app.config_from_object("django.conf:settings", namespace="CELERY")
    settings.CELERY_BROKER_URL = f"redis://127.0.0.1:{closed_port}"
    unreachable_task = unreachable_app.signature(tasks.dispatch_notifications.name)
    monkeypatch.setattr(tasks, "dispatch_notifications", unreachable_task)
    response = api_client.post("/bookings", booking_input)
    settings.CELERY_BROKER_URL = settings.REDIS_URL

    run_delivery_tasks()

    assert (response.status_code, len(mailoutbox)) == (201, 1)


def test_booking_made_with_the_mail_server_down_is_emailed_after_recovery(
    api_client, booking_input, clock, closed_port, mailoutbox
):
    with override_settings(
        EMAIL_BACKEND="django.core.mail.backends.smtp.EmailBackend",
        EMAIL_HOST="127.0.0.1",
        EMAIL_PORT=closed_port,
    ):
        response = api_client.post("/bookings", booking_input)
        run_delivery_tasks()
    clock.shift(timedelta(minutes=10))

    run_delivery_tasks()

    assert (response.status_code, len(mailoutbox)) == (201, 1)
