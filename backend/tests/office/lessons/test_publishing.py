from datetime import UTC, datetime

import pytest

from slopeday.lessons.models import Slot
from slopeday.office.base.links import get_object_url
from tests.bookings.helpers import END, START, update_row
from tests.centers.factories import LevelFactory
from tests.lessons.factories import InstructorFactory
from tests.office.helpers import get_form_errors
from tests.office.lessons.helpers import build_form_data

URL = "/office/lessons/add/"


@pytest.fixture
def instructor(center):
    return InstructorFactory(center=center)


@pytest.fixture
def post_series(office_client, level, instructor):
    data = {
        "title": "Carving",
        "discipline": "ski",
        "level": level.pk,
        "instructor": instructor.pk,
        "meeting_point": "Gondola base",
        "capacity": 6,
        "first_date": "2027-01-12",
        "start_times": ["10:00", ""],
        "duration_minutes": 120,
        "price_cents": "45.50",
        "step": "confirm",
    }
    return lambda url=URL, **changes: office_client.post(url, data | changes)


def test_publishes_a_single_slot(post_series):
    post_series()

    assert Slot.objects.values_list("start", "end", "price_cents").get() == (START, END, 4550)


def test_series_keeps_its_time_over_a_clock_change(post_series):
    post_series(first_date="2027-03-15", last_date="2027-03-28", weekdays=[6])

    assert list(Slot.objects.order_by("start").values_list("start", flat=True)) == [
        datetime(2027, 3, 21, 9, tzinfo=UTC),
        datetime(2027, 3, 28, 8, tzinfo=UTC),
    ]


def test_preview_counts_the_slots_and_saves_none(post_series):
    response = post_series(step="", last_date="2027-01-14", start_times=["10:00", "14:00"])

    assert "Publish 6 lessons" in response.text
    assert not Slot.objects.exists()


def test_preview_names_duplicates(post_series):
    post_series()

    assert "1 lesson is already published" in post_series(step="", last_date="2027-01-13").text


def test_preview_names_an_instructor_clash(post_series):
    post_series()

    assert "Jonas has another lesson during 1" in post_series(step="", start_times=["11:00"]).text


def test_return_from_the_preview_keeps_the_input(post_series):
    assert 'type="text" name="title" value="Carving"' in post_series(step="edit").text


def test_publishing_for_a_request_returns_to_it(post_series, lesson_request):
    assert post_series(f"{URL}?request={lesson_request.pk}").url == get_object_url(lesson_request)


def test_zero_price_is_free(post_series):
    post_series(price_cents="0", price_credits="0")

    assert Slot.objects.values_list("price_cents", "price_credits").get() == (None, None)


@pytest.mark.parametrize(
    ("changes", "field_name"),
    [
        ({"capacity": 0}, "capacity"),
        ({"price_credits": 1001}, "price_credits"),
        ({"start_times": [""]}, "start_times"),
        ({"start_times": ["25:00"]}, "start_times"),
        ({"start_times": ["10:00"] * 25}, "start_times"),
        ({"first_date": "2027-01-07"}, "first_date"),
        ({"last_date": "2027-01-11"}, "last_date"),
        ({"last_date": "2031-01-11"}, "last_date"),
        ({"weekdays": [0]}, "__all__"),
        ({"last_date": "2028-12-31", "start_times": ["09:00", "12:00"]}, "__all__"),
    ],
)
def test_invalid_series_is_refused(post_series, changes, field_name):
    assert list(get_form_errors(post_series(**changes))) == [field_name]


def test_level_of_another_center_is_refused(post_series):
    assert "level" in get_form_errors(post_series(level=LevelFactory().pk))


def test_inactive_instructor_is_refused(post_series, instructor):
    update_row(instructor, is_active=False)

    assert "instructor" in get_form_errors(post_series())


def test_copy_needs_only_a_date(office_client, slot):
    url = get_object_url(slot, "copy")
    data = build_form_data(office_client.get(url).context["form"])

    office_client.post(url, data | {"first_date": "2027-01-19", "weekdays": [], "step": "confirm"})

    copy = Slot.objects.latest("pk")
    assert (copy.title, copy.price_cents, (copy.end - slot.end).days) == (slot.title, 4500, 7)


@pytest.mark.parametrize("link", ["Add a level", "Add an instructor"])
def test_new_center_is_led_to_what_a_lesson_needs(office_client, link):
    assert link in office_client.get(URL).text
