import pytest

from slopeday.bookings.models import BookingState, Evaluation, WaitlistState
from slopeday.office.base.links import get_object_url
from tests.bookings.factories import FullSlotFactory, WaitlistEntryFactory, book_seats
from tests.bookings.helpers import END, NOW, reload_row, update_row
from tests.centers.factories import LevelFactory
from tests.office.lessons.helpers import RosterPage, count_page_queries, get_evaluation


def test_records_a_no_show(roster_page, past_booking):
    roster_page.save_row(past_booking, {"Attendance": "NoShow"})

    assert reload_row(past_booking).state == BookingState.NO_SHOW


def test_attendance_alone_creates_no_evaluation(roster_page, past_booking):
    roster_page.save_row(past_booking, {"Attendance": "Attended"})

    assert reload_row(past_booking).state == BookingState.ATTENDED
    assert not Evaluation.objects.exists()


def test_evaluation_omits_unscored_skills(roster_page, past_booking):
    roster_page.save_row(past_booking, {"Edge control": 4})

    assert get_evaluation(past_booking).skills == [{"name": "Edge control", "score": 4}]


def test_clearing_an_evaluation_restores_the_level(office_client, past_booking, center, level):
    next_level = LevelFactory(center=center)
    roster_page = RosterPage(office_client, past_booking.slot)
    roster_page.save_row(past_booking, {"New level": next_level.pk})

    roster_page.save_row(past_booking, {"New level": "", "Attendance": "NoShow"})

    assert reload_row(past_booking.student).level == level
    assert reload_row(past_booking).state == BookingState.NO_SHOW


def test_score_of_a_removed_skill_is_kept(roster_page, past_booking, level):
    roster_page.save_row(past_booking, {"Balance": 4})
    update_row(level, skills=["Stopping"])

    roster_page.save_row(past_booking, {"Comment": "Well done"})

    assert get_evaluation(past_booking).skills == [{"name": "Balance", "score": 4}]


def test_level_of_another_center_is_refused(roster_page, past_booking):
    response = roster_page.save_row(past_booking, {"New level": LevelFactory().pk})

    assert "Not saved yet: Mia" in response.text


def test_invalid_row_keeps_its_input_while_others_save(office_client, booking, clock):
    [other_booking] = book_seats(booking.slot, 1)
    clock.move_to(END)

    response = RosterPage(office_client, booking.slot).save_rows(
        {booking: {"Attendance": "NoShow", "Comment": "Was ill"}, other_booking: {"Balance": 3}}
    )

    assert "A no-show has no evaluation" in response.text
    assert "Was ill</textarea>" in response.text
    assert reload_row(other_booking).state == BookingState.ATTENDED


def test_saved_row_can_change_after_another_row_failed(office_client, booking, clock):
    [other_booking] = book_seats(booking.slot, 1)
    clock.move_to(END)
    roster_page = RosterPage(office_client, booking.slot)
    roster_page.save_rows({booking: {"Balance": 9}, other_booking: {"Balance": 3}})

    roster_page.save_row(other_booking, {"Balance": 4})

    assert get_evaluation(other_booking).skills == [{"name": "Balance", "score": 4}]


def test_future_roster_has_no_forms(office_client, booking):
    assert office_client.get(get_object_url(booking.slot)).context["forms"] == []


def test_waitlist_is_in_queue_order(office_client, center):
    slot = FullSlotFactory(center=center)
    first = WaitlistEntryFactory(
        slot=slot, student__first_name="Zoé", student__account__center=center
    )
    second = WaitlistEntryFactory(slot=slot, student__account__center=center)

    assert office_client.get(get_object_url(slot)).context["waitlist"] == [first, second]


def test_removes_a_waitlist_entry(office_client, student):
    entry = WaitlistEntryFactory(student=student)

    office_client.post(f"/office/lessons/waitlist/{entry.pk}/remove/")

    assert reload_row(entry).state == WaitlistState.LEFT


@pytest.mark.parametrize("instant", [NOW, END])
def test_query_count_is_constant(office_client, center, clock, instant):
    small_slot = WaitlistEntryFactory(student__account__center=center).slot
    large_slot = FullSlotFactory(center=center, capacity=4)
    WaitlistEntryFactory.create_batch(3, slot=large_slot, student__account__center=center)
    clock.move_to(instant)

    expected_count = count_page_queries(office_client, get_object_url(small_slot))

    assert count_page_queries(office_client, get_object_url(large_slot)) == expected_count
