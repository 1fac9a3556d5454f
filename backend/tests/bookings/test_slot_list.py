from datetime import datetime

import pytest

from tests.accounts.factories import StudentFactory
from tests.bookings.factories import (
    BookingFactory,
    FullSlotFactory,
    WaitlistEntryFactory,
    book_seats,
)
from tests.bookings.helpers import (
    DAY,
    NOW,
    SECOND,
    START,
    create_daily_slots,
    get_ids,
    get_json,
    post_cancel,
)
from tests.lessons.factories import SlotFactory

pytestmark = pytest.mark.usefixtures("clock")


def list_slot_ids(api_client, query=""):
    return get_ids(api_client.get(f"/slots?{query}").json()["results"])


def test_lists_slots_without_a_student(api_client, center):
    slot = SlotFactory(center=center, start=START, price_credits=1, price_cents=4500)
    book_seats(slot, 2)

    assert api_client.get("/slots").json()["results"] == [
        {
            "id": str(slot.pk),
            "centerId": str(center.pk),
            "title": "Parallel turns",
            "description": "",
            "notes": "",
            "start": "2027-01-12T10:00:00+01:00",
            "end": "2027-01-12T12:00:00+01:00",
            "discipline": "ski",
            "levelCode": slot.level.code,
            "levelName": slot.level.name,
            "instructorFirstName": "Jonas",
            "meetingPoint": "Gondola base",
            "capacity": 8,
            "booked": 2,
            "freeSeatCount": 6,
            "priceCredits": 1,
            "priceCents": 4500,
            "bookingId": None,
            "waitlistEntryId": None,
            "waitlistState": None,
        }
    ]


def test_lists_a_slot_until_its_start(api_client, center):
    SlotFactory(center=center, start=NOW)
    future_slot = SlotFactory(center=center, start=NOW + SECOND)
    assert list_slot_ids(api_client) == [future_slot.pk]


def test_omits_a_cancelled_slot(api_client, center):
    SlotFactory(center=center, cancelled_at=NOW)
    assert list_slot_ids(api_client, "includeFull=true") == []


def test_omits_a_slot_of_another_center(api_client):
    SlotFactory()
    assert list_slot_ids(api_client) == []


def test_omits_a_full_slot(api_client, center):
    FullSlotFactory(center=center)
    assert list_slot_ids(api_client) == []


def test_includes_a_full_slot_on_request(api_client, center):
    slot = FullSlotFactory(center=center)
    assert list_slot_ids(api_client, "includeFull=true") == [slot.pk]


def test_filters_by_discipline(api_client, center, slot):
    snowboard_slot = SlotFactory(center=center, discipline="snowboard")
    assert list_slot_ids(api_client, "discipline=snowboard") == [snowboard_slot.pk]


def test_filters_by_level(api_client, center, slot):
    SlotFactory(center=center)
    assert list_slot_ids(api_client, f"level={slot.level.code}") == [slot.pk]


def test_ignores_empty_filters(api_client, slot):
    assert list_slot_ids(api_client, "from&to&discipline&level") == [slot.pk]


def test_accepts_the_widest_date_range(api_client, slot):
    assert list_slot_ids(api_client, "from=1900-01-01&to=2999-12-31") == [slot.pk]


@pytest.mark.parametrize(
    ("start", "expected_count"),
    [
        ("2027-01-11T23:59+01:00", 0),
        ("2027-01-12T00:00+01:00", 1),
        ("2027-01-13T23:59+01:00", 1),
        ("2027-01-14T00:00+01:00", 0),
    ],
)
def test_date_range_is_inclusive_in_the_center_zone(api_client, center, start, expected_count):
    SlotFactory(center=center, start=datetime.fromisoformat(start))
    assert len(list_slot_ids(api_client, "from=2027-01-12&to=2027-01-13")) == expected_count


def test_next_page_continues_in_order_of_start(student, center):
    slots = create_daily_slots(center, 3)
    cursor = get_json(student, "/slots", limit=2)["next"]
    assert get_ids(get_json(student, "/slots", cursor=cursor)["results"]) == [slots[2].pk]


def test_marks_a_full_slot_that_the_student_holds(student):
    booking = BookingFactory(student=student, slot__capacity=1)
    [row] = get_json(student, "/slots")["results"]
    assert row["bookingId"] == str(booking.pk)


def test_lists_a_rebooked_slot_once(student, slot):
    post_cancel(BookingFactory(student=student, slot=slot))
    booking = BookingFactory(student=student, slot=slot)
    [row] = get_json(student, "/slots")["results"]
    assert row["bookingId"] == str(booking.pk)


def test_does_not_mark_the_booking_of_a_sibling(student, slot):
    BookingFactory(student=StudentFactory(account=student.account), slot=slot)
    [row] = get_json(student, "/slots")["results"]
    assert row["bookingId"] is None


def test_marks_a_slot_that_the_student_waits_for(student):
    entry = WaitlistEntryFactory(student=student)
    [row] = get_json(student, "/slots")["results"]
    assert (row["waitlistEntryId"], row["waitlistState"]) == (str(entry.pk), "Waiting")


@pytest.mark.parametrize(
    ("query", "expected_dates"),
    [
        ({}, ["2027-03-13", "2027-04-09"]),
        ({"to": "2027-04-10"}, ["2027-03-13", "2027-04-09", "2027-04-10"]),
    ],
)
def test_days_span_four_weeks_from_the_first_slot_unless_to_is_given(
    student, center, query, expected_dates
):
    SlotFactory(center=center, start=START + 60 * DAY)
    SlotFactory(center=center, start=START + 87 * DAY)
    SlotFactory(center=center, start=START + 88 * DAY)

    assert [day["date"] for day in get_json(student, "/slots/days", **query)] == expected_dates


def test_counts_open_slots_by_local_date(student, center):
    SlotFactory.create_batch(2, center=center, start=START)
    SlotFactory(center=center, start=datetime.fromisoformat("2027-01-12T00:30+01:00"))
    FullSlotFactory(center=center, start=START + DAY)
    SlotFactory(center=center, start=START + 2 * DAY)

    assert get_json(student, "/slots/days") == [
        {"date": "2027-01-12", "slotCount": 3},
        {"date": "2027-01-14", "slotCount": 1},
    ]
