from datetime import UTC, datetime, timedelta

import factory
import pytest

from slopeday.accounts.models import Account
from tests.accounts.factories import StudentFactory
from tests.bookings.factories import BookingFactory
from tests.helpers import count_queries, create_api_client

LESSON_START = datetime(2027, 1, 12, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def booking(clock, student):
    return BookingFactory(student=student, slot__start=LESSON_START)


def list_reminders(api_client):
    return api_client.get("/reminders").json()["results"]


def test_reminder_is_worded_for_its_due_time(api_client, booking):
    assert list_reminders(api_client)[0] == {
        "id": str(booking.reminders.get(lead_hours=24).pk),
        "bookingId": str(booking.pk),
        "studentId": str(booking.student_id),
        "studentName": "Mia",
        "lessonTitle": "Parallel turns",
        "lessonStart": "2027-01-12T13:00:00+01:00",
        "dueAt": "2027-01-11T13:00:00+01:00",
        "title": "Mia’s lesson is tomorrow at 13:00",
        "body": "Parallel turns, Tue 12 Jan, 13:00. Meeting point: Gondola base",
    }


def test_list_spans_the_students_of_the_account_only(api_client, account, booking, center):
    BookingFactory(student=StudentFactory(account=account, first_name="Theo"), slot=booking.slot)
    BookingFactory(student__account__center=center, student__first_name="Jan", slot=booking.slot)

    student_names = [reminder["studentName"] for reminder in list_reminders(api_client)]

    assert student_names == ["Mia", "Theo", "Mia", "Theo"]


def test_list_holds_the_earliest_64(api_client, student):
    later_starts = [LESSON_START + timedelta(days=day_count) for day_count in range(1, 33)]
    BookingFactory.create_batch(32, student=student, slot__start=factory.Iterator(later_starts))

    reminders = list_reminders(api_client)

    assert (len(reminders), reminders[-1]["dueAt"]) == (64, "2027-02-12T11:00:00+01:00")


def test_list_is_empty_with_the_lessons_category_disabled(api_client):
    Account.objects.update(notify_lessons=False)

    assert list_reminders(api_client) == []


def test_list_is_empty_for_a_relayed_device(api_client, relay):
    api_client.put("/me/push-token", {"pushToken": "phone"})

    assert api_client.get("/reminders").json() == {
        "results": [],
        "checkedAt": "2027-01-08T09:12:00+01:00",
        "isRelayed": True,
    }


def test_device_with_no_token_keeps_its_list_beside_a_relayed_one(api_client, account, relay):
    create_api_client(account).put("/me/push-token", {"pushToken": "phone"})

    assert len(list_reminders(api_client)) == 2


def test_token_has_no_effect_without_a_relay(api_client):
    api_client.put("/me/push-token", {"pushToken": "phone"})

    assert len(list_reminders(api_client)) == 2


def test_query_count_is_independent_of_the_reminder_count(api_client, account, booking):
    expected_count = count_queries(lambda: list_reminders(api_client))
    BookingFactory(student=StudentFactory(account=account), slot=booking.slot)

    assert count_queries(lambda: list_reminders(api_client)) == expected_count
