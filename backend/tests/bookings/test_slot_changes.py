from datetime import UTC, datetime
from unittest import mock

import pytest

from slopeday.bookings.services import slot_changes
from slopeday.bookings.services.attendance import record_attendance
from slopeday.bookings.services.slot_changes import update_slot
from slopeday.bookings.tasks import advance_waitlists
from tests.bookings.factories import BookingFactory, WaitlistEntryFactory, book_seats
from tests.bookings.helpers import (
    DAY,
    END,
    HOUR,
    NOW,
    START,
    expect_error,
    list_notifications,
    post_cancel,
    reload_row,
    update_row,
)
from tests.lessons.factories import InstructorFactory

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def booking(student, slot):
    return BookingFactory(student=student, slot=slot)


def move_slot(slot, offset):
    return update_slot(slot=slot, start=slot.start + offset, end=slot.end + offset)


def test_move_notifies_with_the_new_time(student, slot, booking):
    move_slot(slot, HOUR)
    [notification] = list_notifications(student, "booking_changed")
    assert notification.body == (
        "Parallel turns on Tue 12 Jan, 10:00 has changed. New time: Tue 12 Jan, 11:00 – 13:00. "
        "Please contact the center if the new time doesn’t suit you."
    )


def test_move_replaces_the_reminders(slot, booking):
    move_slot(slot, DAY)
    assert set(booking.reminders.values_list("due_at", flat=True)) == {START, START + 22 * HOUR}


def test_refuses_a_move_that_clashes_for_a_student(student, slot, booking):
    next_booking = BookingFactory(student=student, slot__start=END)
    with expect_error("time_clash") as error:
        move_slot(slot, HOUR)
    assert (error.value.bookings, reload_row(slot).start) == ([next_booking], START)


def test_refuses_a_later_end_that_clashes(student, slot, booking):
    BookingFactory(student=student, slot__start=END)
    with expect_error("time_clash"):
        update_slot(slot=slot, end=END + HOUR)


def test_retries_when_the_roster_has_a_student_that_was_not_locked(student, slot, booking):
    with mock.patch.object(
        slot_changes, "lock_rows", wraps=slot_changes.lock_rows, side_effect=[{}, mock.DEFAULT]
    ):
        move_slot(slot, HOUR)
    assert len(list_notifications(student, "booking_changed")) == 1


def test_postpones_a_started_lesson(slot, booking, clock):
    clock.move_to(START)
    assert move_slot(slot, HOUR).start == START + HOUR


def test_refuses_a_move_after_attendance_is_recorded(slot, booking, clock):
    clock.move_to(START)
    record_attendance(booking=booking, state="Attended")
    with expect_error("slot_started"):
        move_slot(slot, DAY)


def test_notifies_of_a_new_meeting_point_and_instructor(student, center, slot, booking):
    instructor = InstructorFactory(center=center, first_name="Elif")
    update_slot(slot=slot, meeting_point="Middle station", instructor=instructor)
    [notification] = list_notifications(student, "booking_changed")
    assert notification.body.endswith("New meeting point: Middle station. New instructor: Elif.")


def test_siblings_share_one_notification(student, slot, booking):
    BookingFactory(student__account=student.account, student__first_name="Theo", slot=slot)
    move_slot(slot, HOUR)
    [notification] = list_notifications(student, "booking_changed")
    assert notification.title == "Lesson changed for Mia and Theo"


def test_does_not_notify_of_other_fields(student, slot, booking):
    update_slot(slot=slot, start=START, capacity=9, price_cents=100, notes="Bring a helmet")
    assert list_notifications(student, "booking_changed") == []


def test_does_not_notify_a_cancelled_booking(student, slot, booking):
    post_cancel(booking)
    move_slot(slot, HOUR)
    assert list_notifications(student, "booking_changed") == []


def test_capacity_can_equal_the_booked_count(slot):
    book_seats(slot, 2)
    update_slot(slot=slot, capacity=2)
    assert (reload_row(slot).capacity, reload_row(slot).booked) == (2, 2)


def test_refuses_a_capacity_below_the_booked_count(slot):
    book_seats(slot, 2)
    with expect_error("capacity_too_low"):
        update_slot(slot=slot, capacity=1)


def test_refuses_a_capacity_that_removes_a_held_seat(student):
    slot = WaitlistEntryFactory(student=student).slot
    update_slot(slot=slot, capacity=2)
    advance_waitlists()
    with expect_error("capacity_too_low"):
        update_slot(slot=slot, capacity=1)


def test_refuses_a_cancelled_slot(slot):
    update_row(slot, cancelled_at=NOW)
    with expect_error("slot_cancelled"):
        move_slot(slot, HOUR)


def test_refuses_an_instructor_of_another_center(slot):
    with expect_error("invalid"):
        update_slot(slot=slot, instructor=InstructorFactory())


@pytest.mark.parametrize(
    "changes",
    [
        {"end": START},
        {"start": NOW, "end": NOW + HOUR},
        {"start": datetime.fromisoformat("0001-01-01T00:00+01:00")},
        {"end": datetime.max.replace(tzinfo=UTC)},
        {"title": "x" * 101},
        {"capacity": 70000},
        {"price_credits": 0},
    ],
)
def test_refuses_invalid_values(slot, changes):
    with expect_error("invalid"):
        update_slot(slot=slot, **changes)
