"""Delivery through a Celery worker process and the Redis broker."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from datetime import timedelta
from urllib.parse import urlsplit

import pytest
import time_machine
from django.conf import settings
from django.db import connection
from django.utils import timezone
from tenacity import Retrying, retry_if_not_result, stop_after_delay, wait_fixed

from config.celery import app as celery_app
from slopeday.centers.email_queue import queue_emails
from slopeday.centers.models import QueuedEmail
from tests.bookings.factories import BookingFactory
from tests.notifications.factories import create_push_device
from tests.notifications.helpers import list_reminder_titles

pytestmark = pytest.mark.django_db(transaction=True)

WAIT_TIMEOUT_SECONDS = 90


@pytest.fixture(autouse=True)
def purge_queued_tasks():
    celery_app.control.purge()


@contextmanager
def run_worker(**variables):
    database_url = urlsplit(os.environ["DATABASE_URL"])
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "tests.settings",
        "DATABASE_URL": database_url._replace(path=connection.settings_dict["NAME"]).geturl(),
        "PUSH_RELAY_URL": settings.PUSH_RELAY_URL,
        **variables,
    }
    command = [sys.executable, "-m", "celery", "--app=config", "worker", "--without-mingle"]
    with subprocess.Popen(
        command, cwd=settings.BASE_DIR, env=environment, start_new_session=True
    ) as worker:
        try:
            yield
        finally:
            os.killpg(worker.pid, signal.SIGKILL)


def start_periodic_task(entry_name):
    celery_app.send_task(celery_app.conf.beat_schedule[entry_name]["task"])


def wait_until(get_result):
    return Retrying(
        retry=retry_if_not_result(bool),
        stop=stop_after_delay(WAIT_TIMEOUT_SECONDS),
        wait=wait_fixed(0.1),
    )(get_result)


def list_relayed_notifications(relay, kind):
    notifications = [request.json["notification"] for request, _ in relay.log]
    return [notification for notification in notifications if notification["kind"] == kind]


def book_lesson_in_24_hours(student):
    now = timezone.now()
    with time_machine.travel((now - timedelta(hours=1)).timestamp()):
        return BookingFactory(student=student, slot__start=now + timedelta(hours=24))


def test_reminder_arrives_24_hours_before_a_lesson_booked_for_tomorrow(account, student, relay):
    create_push_device(account)
    booking = book_lesson_in_24_hours(student)

    with run_worker():
        start_periodic_task("send-due-reminders")
        [reminder] = wait_until(lambda: list_relayed_notifications(relay, "reminder"))

    assert reminder["targetId"] == str(booking.pk)
    assert list_reminder_titles(account) == [reminder["title"]]


def test_booking_made_with_no_worker_is_notified_when_one_starts(account, student, relay):
    create_push_device(account)
    booking = BookingFactory(student=student)

    with run_worker():
        [notification] = wait_until(lambda: list_relayed_notifications(relay, "booking_created"))

    assert notification["targetId"] == str(booking.pk)


def queue_email_per_worker_process(account):
    for _ in range(settings.CELERY_WORKER_CONCURRENCY):
        email = QueuedEmail(
            center=account.center, recipient=account.email, subject="Hello", paragraphs=[]
        )
        queue_emails([email])


def test_unresponsive_mail_server_does_not_delay_reminders(account, student):
    book_lesson_in_24_hours(student)
    queue_email_per_worker_process(account)
    queued_at = timezone.now()

    with (
        socket.create_server(("127.0.0.1", 0)) as mail_server,
        run_worker(EMAIL_URL=f"smtp://127.0.0.1:{mail_server.getsockname()[1]}"),
    ):
        start_periodic_task("send-due-reminders")
        wait_until(lambda: list_reminder_titles(account))
        timed_out_email_count = QueuedEmail.objects.filter(due_at__gt=queued_at).count()

    assert timed_out_email_count == 0
