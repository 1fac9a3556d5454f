from datetime import datetime

import pytest
from django.utils import timezone

from dev.seed.billing import seed_billing
from dev.seed.centers import seed_centers
from dev.seed.families import get_student, seed_families
from dev.seed.lessons import seed_lessons
from dev.seed.timetable import get_slot
from tests.bookings.helpers import HOUR, get_quote_line


def get_quoted_card(center, first_name):
    student = get_student(center, first_name)
    line = get_quote_line(student, get_slot(center, student.level.code, day_offset=3))
    assert (line["refusal"], line["cancelDeadlinePassed"]) == (None, False)
    return line["punchCard"]["used"], line["punchCard"]["total"]


def seed_main_center(time_machine, now):
    time_machine.move_to(datetime.fromisoformat(now), tick=False)
    center = seed_centers()[0]
    seed_families(center)
    seed_billing(center)
    seed_lessons(center)
    return center


@pytest.mark.parametrize("now", ["2027-01-11T05:00+01:00", "2027-03-27T23:30+01:00"])
def test_sample_data_supports_the_acceptance_checks(db, time_machine, now):
    center = seed_main_center(time_machine, now)

    assert get_quoted_card(center, "Anna") == get_quoted_card(center, "Mia") == (3, 10)
    assert (
        get_student(center, "Anna").bookings.filter(slot__start=timezone.now() + 5 * HOUR).exists()
    )


def test_evening_seed_includes_the_booked_lessons_of_that_morning(db, time_machine):
    center = seed_main_center(time_machine, "2027-01-11T22:00+01:00")

    assert get_slot(center, "blue-2", day_offset=0).booked == 5
