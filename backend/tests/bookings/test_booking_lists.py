from datetime import datetime

import pytest

from slopeday.bookings.services.cancellation import cancel_booking_as_staff
from tests.bookings.factories import BookingFactory
from tests.bookings.helpers import (
    DAY,
    END,
    NOW,
    SECOND,
    START,
    get_booking_json,
    get_ids,
    get_json,
    get_values,
    post_cancel,
)

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def booking(student, slot):
    return BookingFactory(student=student, slot=slot)


def list_booking_ids(student, period):
    return get_ids(get_json(student, "/bookings", period=period)["results"])


def list_periods(booking):
    periods = ["upcoming", "completed", "all"]
    return [period for period in periods if booking.pk in list_booking_ids(booking.student, period)]


@pytest.mark.parametrize(
    ("now", "expected_period"), [(END - SECOND, "upcoming"), (END, "completed")]
)
def test_lesson_moves_to_completed_at_its_end(booking, clock, now, expected_period):
    clock.move_to(now)
    assert list_periods(booking) == [expected_period, "all"]


def test_completed_lesson_stays_booked_until_staff_record_attendance(booking, clock):
    clock.move_to(END + DAY)
    assert get_booking_json(booking)["state"] == "Booked"


def test_own_cancellation_leaves_upcoming(booking):
    post_cancel(booking)
    assert list_periods(booking) == ["all"]


@pytest.mark.parametrize(
    ("now", "expected_periods"), [(END - SECOND, ["upcoming", "all"]), (END, ["all"])]
)
def test_center_cancellation_stays_upcoming_until_the_end(booking, clock, now, expected_periods):
    cancel_booking_as_staff(booking=booking, reason="Wind", refund=True)
    clock.move_to(now)
    assert list_periods(booking) == expected_periods


def test_upcoming_lists_the_soonest_first(student, booking):
    earlier_booking = BookingFactory(student=student, slot__start=START - DAY)
    assert list_booking_ids(student, "upcoming") == [earlier_booking.pk, booking.pk]


def test_completed_lists_the_latest_first(student, booking, clock):
    later_booking = BookingFactory(student=student, slot__start=START + DAY)
    clock.move_to(END + DAY)
    assert list_booking_ids(student, "completed") == [later_booking.pk, booking.pk]


def test_next_page_continues_the_list(student, booking):
    BookingFactory(student=student, slot__start=START + DAY)
    cursor = get_json(student, "/bookings", limit=1)["next"]
    assert get_ids(get_json(student, "/bookings", cursor=cursor)["results"]) == [booking.pk]


def test_lists_only_the_given_student(student, booking):
    BookingFactory(student__account=student.account)
    assert list_booking_ids(student, "all") == [booking.pk]


def test_lists_the_whole_account_without_a_student(api_client, account, booking):
    sibling_booking = BookingFactory(student__account=account)
    BookingFactory(student__account__center=account.center)
    assert get_ids(api_client.get("/bookings").json()["results"]) == [
        booking.pk,
        sibling_booking.pk,
    ]


def test_list_row_equals_the_detail(student, booking):
    assert get_json(student, "/bookings")["results"] == [get_booking_json(booking)]


def test_each_time_has_the_offset_of_its_own_date(student):
    start = datetime.fromisoformat("2027-03-28T08:00Z")
    reply = get_booking_json(BookingFactory(student=student, slot__start=start))
    assert reply["slot"]["start"] == "2027-03-28T10:00:00+02:00"
    assert reply["cancelDeadline"] == "2027-03-27T10:00:00+01:00"


def test_schedule_spans_the_students_of_the_account(api_client, account, booking):
    sibling_booking = BookingFactory(student__account=account, slot__start=START - DAY)
    BookingFactory(student__account__center=account.center)
    assert get_ids(api_client.get("/schedule").json()) == [sibling_booking.pk, booking.pk]


def test_schedule_starts_on_the_local_monday(student, clock):
    monday = datetime.fromisoformat("2027-01-04T00:00+01:00")
    clock.move_to(monday - 2 * DAY)
    BookingFactory(student=student, slot__start=monday - SECOND, slot__end=monday)
    booking = BookingFactory(student=student, slot__start=monday, slot__end=monday + SECOND)
    clock.move_to(NOW)
    assert get_ids(get_json(student, "/schedule")) == [booking.pk]


def test_schedule_keeps_only_cancellations_by_the_center(student, booking):
    cancel_booking_as_staff(booking=booking, reason="Wind", refund=True)
    post_cancel(BookingFactory(student=student))
    [cancellation] = get_values(get_json(student, "/schedule"), "cancellation")
    assert (cancellation["cancelledBy"], cancellation["reason"]) == ("center", "Wind")
