from collections import Counter
from datetime import datetime, timedelta
from functools import partial

import pytest
from django.test import TestCase
from rest_framework.response import Response

from slopeday.common.errors import ServiceError
from tests.accounts.factories import StudentFactory
from tests.helpers import create_api_client, run_concurrently
from tests.lessons.factories import SlotFactory

# A Friday, and the Tuesday after it, in the test center's zone.
NOW = datetime.fromisoformat("2027-01-08T09:00+01:00")
START = datetime.fromisoformat("2027-01-12T10:00+01:00")
END = datetime.fromisoformat("2027-01-12T12:00+01:00")

SECOND = timedelta(seconds=1)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


def reload_row(row):
    return type(row).objects.get(pk=row.pk)


def update_row(row, **values):
    type(row).objects.filter(pk=row.pk).update(**values)


def expect_error(code):
    return pytest.raises(ServiceError, check=lambda error: error.code == code)


def run_commit_hooks():
    return TestCase.captureOnCommitCallbacks(execute=True)


def create_students(center, student_count):
    return StudentFactory.create_batch(student_count, account__center=center)


def create_daily_slots(center, slot_count, **values):
    return [
        SlotFactory(center=center, start=START + index * DAY, **values)
        for index in range(slot_count)
    ]


def build_line(student, slot, **values):
    return {"studentId": str(student.pk), "slotId": str(slot.pk), **values}


def build_lines(students, slots):
    return [build_line(student, slot) for student in students for slot in slots]


def post_json(student, path, body=None, key=None):
    """Post with a new access token, which stays valid after a test has moved the clock."""
    headers = {"Idempotency-Key": key} if key else {}
    return create_api_client(student.account).post(path, body, headers=headers)


def get_json(student, path, **query):
    response = create_api_client(student.account).get(path, {"studentId": student.pk, **query})
    assert response.status_code == 200, response.content
    return response.json()


def post_booking(student, slot, key=None, **values):
    return post_json(student, "/bookings", build_line(student, slot, **values), key)


def post_batch(students, slots, key=None):
    return post_json(students[0], "/bookings/batch", {"lines": build_lines(students, slots)}, key)


def post_cancel(booking):
    return post_json(booking.student, f"/bookings/{booking.pk}/cancel")


def get_quote(students, slots):
    return post_json(students[0], "/quotes", {"lines": build_lines(students, slots)}).json()


def get_quote_line(student, slot):
    return get_quote([student], [slot])["lines"][0]


def get_booking_json(booking):
    return get_json(booking.student, f"/bookings/{booking.pk}")


def get_values(rows, key):
    return [row[key] for row in rows]


def get_ids(rows):
    return [int(row["id"]) for row in rows]


def get_outcome(call):
    """Return the error code of a request or a service call, or "success"."""
    try:
        result = call()
    except ServiceError as error:
        return error.code
    is_error = isinstance(result, Response) and result.status_code >= 400
    return result.data["code"] if is_error else "success"


def count_outcomes(calls):
    """Run the calls concurrently and count their outcomes."""
    return Counter(run_concurrently([partial(get_outcome, call) for call in calls]))


def list_notifications(student, kind):
    return list(student.account.notifications.filter(kind=kind))
