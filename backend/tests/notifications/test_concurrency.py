from datetime import timedelta

import pytest

from slopeday.notifications.relay import send_next_relay_request
from slopeday.notifications.tasks import dispatch_notifications
from tests.bookings.factories import BookingFactory
from tests.helpers import run_concurrently
from tests.notifications.factories import create_push_device, notify_account
from tests.notifications.helpers import (
    list_relayed_tokens,
    list_reminder_titles,
    run_delivery_tasks,
)

pytestmark = pytest.mark.django_db(transaction=True)

WORKER_COUNT = 4


def test_concurrent_workers_send_each_reminder_once(account, student, clock):
    lesson_start = BookingFactory(student=student).slot.start

    clock.move_to(lesson_start - timedelta(hours=24))
    run_concurrently([run_delivery_tasks] * WORKER_COUNT)
    clock.move_to(lesson_start - timedelta(hours=2))
    run_concurrently([run_delivery_tasks] * WORKER_COUNT)

    assert list_reminder_titles(account) == [
        "Mia’s lesson is tomorrow at 09:12",
        "Mia’s lesson is today at 09:12",
    ]


def test_concurrent_workers_deliver_once_per_channel(account, relay, mailoutbox):
    create_push_device(account, "phone")
    notify_account(account)

    run_concurrently([run_delivery_tasks] * WORKER_COUNT)
    run_delivery_tasks()

    assert (len(mailoutbox), list_relayed_tokens(relay)) == (1, ["phone"])


def test_relay_request_is_sent_once_without_the_redis_lock(account, relay):
    create_push_device(account, "phone")
    notify_account(account)
    dispatch_notifications()

    run_concurrently([send_next_relay_request] * WORKER_COUNT)

    assert list_relayed_tokens(relay) == ["phone"]
