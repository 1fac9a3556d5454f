import pytest

from slopeday.bookings.services.attendance import record_attendance
from slopeday.bookings.services.evaluations import record_evaluation
from tests.bookings.helpers import get_json, get_values

pytestmark = pytest.mark.usefixtures("clock")


def test_new_student_has_no_history(student):
    progress = get_json(student, "/progress")
    assert progress["levelCode"] == student.level.code
    assert (progress["attendedLessonCount"], progress["attendedMinutes"], progress["skills"]) == (
        0,
        0,
        [],
    )


def test_counts_only_attended_lessons(student, past_bookings):
    record_attendance(booking=past_bookings[0], state="Attended")
    record_attendance(booking=past_bookings[1], state="NoShow")
    progress = get_json(student, "/progress")
    assert (progress["attendedLessonCount"], progress["attendedMinutes"]) == (1, 120)


def test_level_is_reached_on_the_date_of_its_lesson(student, past_bookings, levels):
    record_evaluation(booking=past_bookings[1], skills=[], new_level=levels[1])
    record_evaluation(booking=past_bookings[2], skills=[], new_level=levels[1])
    rows = get_json(student, "/progress")["levels"]
    assert get_values(rows, "isReached") == [True, True, False]
    assert get_values(rows, "reachedOn") == [None, "2027-01-13", None]


def test_scores_follow_the_order_of_the_lessons(student, past_bookings):
    record_evaluation(booking=past_bookings[2], skills=[{"name": "Balance", "score": 4}])
    record_evaluation(booking=past_bookings[0], skills=[{"name": "Balance", "score": 2}])
    assert get_json(student, "/progress")["skills"] == [
        {
            "name": "Balance",
            "scores": [
                {"bookingId": str(past_bookings[0].pk), "date": "2027-01-12", "score": 2},
                {"bookingId": str(past_bookings[2].pk), "date": "2027-01-14", "score": 4},
            ],
        }
    ]
