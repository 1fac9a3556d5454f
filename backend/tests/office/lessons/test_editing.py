import pytest

from slopeday.office.base.links import get_object_url
from tests.bookings.factories import BookingFactory, book_seats
from tests.bookings.helpers import DAY, END, HOUR, START, reload_row, update_row
from tests.office.helpers import get_form_errors
from tests.office.lessons.helpers import build_form_data


@pytest.fixture
def post_changes(office_client, slot):
    url = get_object_url(slot, "edit")
    data = build_form_data(office_client.get(url).context["form"])
    return lambda **changes: office_client.post(url, data | changes)


def get_period(slot):
    slot = reload_row(slot)
    return slot.start, slot.end


def test_move_keeps_the_duration(post_changes, slot):
    post_changes(date="2027-01-13", start_time="11:00")

    assert get_period(slot) == (START + DAY + HOUR, END + DAY + HOUR)


def test_move_notifies_the_roster(post_changes, booking, account):
    post_changes(start_time="11:00")

    assert "New time: Tue 12 Jan, 11:00" in account.notifications.latest("pk").body


def test_clash_is_refused_and_named(post_changes, booking, student):
    BookingFactory(student=student, slot__title="Powder", slot__start=END)

    response = post_changes(start_time="11:00")

    assert "Powder · Tue 12 Jan, 12:00 – 14:00" in response.text
    assert get_period(booking.slot) == (START, END)


def test_capacity_cannot_go_below_booked(post_changes, slot):
    book_seats(slot, 2)

    assert "2 places already booked" in get_form_errors(post_changes(capacity=1))["capacity"][0]


def test_capacity_can_equal_booked(post_changes, slot):
    book_seats(slot, 2)

    post_changes(capacity=2)

    assert (reload_row(slot).capacity, reload_row(slot).booked) == (2, 2)


def test_stale_page_keeps_the_edit_of_a_colleague(post_changes, slot):
    post_changes(price_cents="50", start_time="11:00")

    post_changes(duration_minutes=60)

    assert reload_row(slot).price_cents == 5000
    assert get_period(slot) == (START + HOUR, END)


def test_move_into_the_past_is_refused(post_changes):
    assert "date" in get_form_errors(post_changes(date="2027-01-07"))


def test_skipped_local_time_is_refused(post_changes):
    assert "clocks go forward" in post_changes(date="2027-03-28", start_time="02:30").text


def test_started_slot_can_be_edited(post_changes, slot, clock):
    clock.move_to(START)

    post_changes(meeting_point="Summit")

    assert reload_row(slot).meeting_point == "Summit"


def test_slot_can_keep_its_inactive_instructor(post_changes, slot):
    update_row(slot.instructor, is_active=False)

    assert post_changes(title="Carving").url == get_object_url(slot)
