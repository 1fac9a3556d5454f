from itertools import permutations

import pytest

from slopeday.bookings.models import Evaluation
from slopeday.bookings.services.evaluations import delete_evaluation, record_evaluation
from tests.bookings.helpers import (
    expect_error,
    get_booking_json,
    list_notifications,
    reload_row,
    update_row,
)
from tests.centers.factories import LevelFactory

pytestmark = pytest.mark.usefixtures("clock")

SKILLS = [{"name": "Balance", "score": 5}, {"name": "Pole plant", "score": 1}]


def record_levels(past_bookings, new_levels, order):
    for index in order:
        record_evaluation(booking=past_bookings[index], skills=SKILLS, new_level=new_levels[index])


def test_booking_shows_the_evaluation_with_both_levels(past_bookings, levels):
    evaluation = record_evaluation(
        booking=past_bookings[0], skills=SKILLS, comment="Bravo ⛷️", new_level=levels[1]
    )
    assert get_booking_json(past_bookings[0])["evaluation"] == {
        "id": str(evaluation.pk),
        "bookingId": str(past_bookings[0].pk),
        "skills": SKILLS,
        "comment": "Bravo ⛷️",
        "previousLevelCode": levels[0].code,
        "previousLevelName": levels[0].name,
        "newLevelCode": levels[1].code,
        "newLevelName": levels[1].name,
        "levelRaised": True,
    }


def test_evaluation_without_a_new_level_has_none(past_bookings):
    record_evaluation(booking=past_bookings[0], skills=SKILLS)
    evaluation = get_booking_json(past_bookings[0])["evaluation"]
    assert (evaluation["newLevelCode"], evaluation["levelRaised"]) == (None, False)


def test_lower_level_is_not_reported_as_raised(student, past_bookings, levels):
    update_row(student, level=levels[2])
    record_evaluation(booking=past_bookings[0], skills=SKILLS, new_level=levels[1])
    assert get_booking_json(past_bookings[0])["evaluation"]["levelRaised"] is False


def test_booking_without_an_evaluation_has_none(past_bookings):
    assert get_booking_json(past_bookings[0])["evaluation"] is None


def test_evaluation_marks_the_booking_attended(past_bookings):
    record_evaluation(booking=past_bookings[0], skills=SKILLS)
    assert reload_row(past_bookings[0]).state == "Attended"


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_latest_lesson_sets_the_level_in_any_order_of_entry(student, past_bookings, levels, order):
    record_levels(past_bookings, [levels[1], levels[2], None], order)
    assert reload_row(student).level == levels[2]


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_previous_levels_follow_the_lessons_in_any_order_of_entry(past_bookings, levels, order):
    record_levels(past_bookings, [levels[1], None, levels[2]], order)
    level_ids = Evaluation.objects.order_by("booking").values_list("previous_level", flat=True)
    assert list(level_ids) == [levels[0].pk, levels[1].pk, levels[1].pk]


def test_removing_the_new_level_restores_the_previous_one(student, past_bookings, levels):
    record_evaluation(booking=past_bookings[0], skills=SKILLS, new_level=levels[1])
    record_evaluation(booking=past_bookings[0], skills=SKILLS)
    assert reload_row(student).level == levels[0]


def test_deleting_restores_the_previous_level(student, past_bookings, levels):
    record_evaluation(booking=past_bookings[0], skills=SKILLS, new_level=levels[1])
    delete_evaluation(booking=past_bookings[0])
    assert (reload_row(student).level, Evaluation.objects.count()) == (levels[0], 0)


def test_correcting_the_comment_keeps_a_level_set_directly(student, past_bookings, levels):
    record_evaluation(booking=past_bookings[0], skills=SKILLS, new_level=levels[1])
    update_row(student, level=levels[2])
    record_evaluation(booking=past_bookings[0], skills=SKILLS, comment="Good", new_level=levels[1])
    assert reload_row(student).level == levels[2]


def test_notifies_once_for_an_evaluation_saved_twice(student, past_bookings, levels):
    record_levels(past_bookings, [levels[1]], order=[0, 0])
    [notification] = list_notifications(student, "evaluation_recorded")
    assert notification.title == f"Mia reached {levels[1].name}"


@pytest.mark.parametrize(
    "values",
    [
        {"skills": [{"name": "Balance", "score": 0}]},
        {"skills": [{"name": "Balance", "score": 6}]},
        {"skills": [{"name": "", "score": 3}]},
        {"skills": SKILLS * 2},
        {"skills": SKILLS, "comment": "x" * 2001},
    ],
)
def test_invalid_evaluation_records_nothing(past_bookings, values):
    with expect_error("invalid"):
        record_evaluation(booking=past_bookings[0], **values)
    assert reload_row(past_bookings[0]).state == "Booked"


def test_refuses_a_level_of_another_center(past_bookings):
    with expect_error("invalid"):
        record_evaluation(booking=past_bookings[0], skills=SKILLS, new_level=LevelFactory())
