import pytest

from slopeday.bookings.services.attendance import record_attendance
from slopeday.bookings.services.evaluations import record_evaluation
from tests.bookings.factories import BookingFactory
from tests.bookings.helpers import HOUR, SECOND, START, expect_error, get_booking_json, post_cancel

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def booking(student, slot):
    return BookingFactory(student=student, slot=slot)


@pytest.fixture
def started_booking(booking, clock):
    clock.move_to(START)
    return booking


@pytest.mark.parametrize("state", ["Attended", "NoShow"])
def test_records_attendance_from_the_start(started_booking, state):
    record_attendance(booking=started_booking, state=state)
    assert get_booking_json(started_booking)["state"] == state


def test_clears_attendance(started_booking):
    record_attendance(booking=started_booking, state="NoShow")
    assert record_attendance(booking=started_booking, state="Booked").state == "Booked"


def test_refuses_attendance_before_the_start(booking, clock):
    clock.move_to(START - SECOND)
    with expect_error("slot_not_started"):
        record_attendance(booking=booking, state="Attended")


def test_refuses_a_cancelled_booking(booking, clock):
    post_cancel(booking)
    clock.move_to(START)
    with expect_error("invalid_state"):
        record_attendance(booking=booking, state="Attended")


def test_attendance_cannot_cancel(started_booking):
    with expect_error("invalid_state"):
        record_attendance(booking=started_booking, state="Cancelled")


def test_evaluated_booking_stays_attended(started_booking):
    record_evaluation(booking=started_booking, skills=[], comment="Well done")
    with expect_error("invalid_state"):
        record_attendance(booking=started_booking, state="NoShow")


def test_attended_lesson_in_progress_still_clashes(student, started_booking):
    record_attendance(booking=started_booking, state="Attended")
    with expect_error("time_clash"):
        BookingFactory(student=student, slot__start=START + HOUR)


def test_no_show_cannot_be_undone_into_a_clash(student, started_booking):
    record_attendance(booking=started_booking, state="NoShow")
    BookingFactory(student=student, slot__start=START + HOUR)
    with expect_error("time_clash"):
        record_attendance(booking=started_booking, state="Booked")
