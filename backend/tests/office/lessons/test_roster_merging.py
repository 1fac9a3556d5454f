from functools import partial

import pytest

from slopeday.bookings.models import BookingState
from slopeday.bookings.services.cancellation import cancel_booking_as_staff
from tests.accounts.factories import StaffUserFactory
from tests.bookings.helpers import reload_row
from tests.helpers import run_concurrently
from tests.office.helpers import create_office_client
from tests.office.lessons.helpers import RosterPage, get_evaluation


@pytest.fixture
def colleague_page(center, past_booking):
    return RosterPage(create_office_client(StaffUserFactory(center=center)), past_booking.slot)


def test_unchanged_row_overwrites_nothing(roster_page, colleague_page, past_booking):
    colleague_page.save_row(past_booking, {"Comment": "Well done"})

    roster_page.save_rows({})

    assert get_evaluation(past_booking).comment == "Well done"


def test_attendance_keeps_the_evaluation_of_a_colleague(roster_page, colleague_page, past_booking):
    colleague_page.save_row(past_booking, {"Comment": "Well done"})

    response = roster_page.save_row(past_booking, {"Attendance": "Attended"})

    assert "Roster saved." in response.text
    assert get_evaluation(past_booking).comment == "Well done"


@pytest.mark.django_db(transaction=True)
def test_simultaneous_changes_to_different_fields_merge(roster_page, colleague_page, past_booking):
    run_concurrently(
        [
            partial(colleague_page.save_row, past_booking, {"Edge control": 2}),
            partial(roster_page.save_row, past_booking, {"Balance": 5}),
        ]
    )

    assert get_evaluation(past_booking).skills == [
        {"name": "Balance", "score": 5},
        {"name": "Edge control", "score": 2},
    ]


def test_conflict_shows_both_values(roster_page, colleague_page, past_booking):
    colleague_page.save_row(past_booking, {"Comment": "First comment"})

    response = roster_page.save_row(past_booking, {"Comment": "Second comment"})

    assert "Comment: First comment" in response.text
    assert "Second comment</textarea>" in response.text
    assert get_evaluation(past_booking).comment == "First comment"


def test_second_save_resolves_a_conflict(roster_page, colleague_page, past_booking):
    colleague_page.save_row(past_booking, {"Comment": "First comment", "Balance": 3})
    roster_page.save_row(past_booking, {"Comment": "Second comment"})

    roster_page.save_rows({})

    evaluation = get_evaluation(past_booking)
    assert (evaluation.comment, evaluation.skills[0]["score"]) == ("Second comment", 3)


def test_no_show_conflicts_with_a_new_evaluation(office_client, colleague_page, past_booking):
    colleague_page.save_row(past_booking, {"Attendance": "Attended"})
    stale_page = RosterPage(office_client, past_booking.slot)
    colleague_page.save_row(past_booking, {"Balance": 3})

    response = stale_page.save_row(past_booking, {"Attendance": "NoShow"})

    assert "Balance: 3" in response.text
    assert reload_row(past_booking).state == BookingState.ATTENDED


def test_cancelled_booking_keeps_its_input(roster_page, past_booking):
    cancel_booking_as_staff(booking=past_booking, reason="Injured", refund=True)

    response = roster_page.save_row(past_booking, {"Comment": "Well done"})

    assert "cancelled while the page was open" in response.text
    assert "Well done</textarea>" in response.text
