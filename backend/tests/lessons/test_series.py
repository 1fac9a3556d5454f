from calendar import SUNDAY
from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta
from functools import partial

import pytest

from slopeday.lessons.models import Slot
from slopeday.lessons.series import SlotSeries, preview_series, publish_series
from tests.bookings.helpers import NOW, expect_error
from tests.centers.factories import LevelFactory
from tests.helpers import run_concurrently
from tests.lessons.factories import InstructorFactory


@pytest.fixture
def series(center, time_machine):
    """Sundays at 10:00 on both sides of the change to summer time."""
    time_machine.move_to(NOW, tick=False)
    return SlotSeries(
        center=center,
        first_date=date(2027, 3, 21),
        last_date=date(2027, 3, 28),
        weekdays=[SUNDAY],
        start_times=[time(10)],
        duration=timedelta(hours=2),
        title="Parallel turns",
        discipline="ski",
        level=LevelFactory(center=center),
        instructor=InstructorFactory(center=center),
        meeting_point="Gondola base",
        capacity=6,
    )


def test_keeps_the_wall_clock_time_over_a_clock_change(series):
    publish_series(series=series)
    assert list(Slot.objects.order_by("start").values_list("start", flat=True)) == [
        datetime(2027, 3, 21, 9, tzinfo=UTC),
        datetime(2027, 3, 28, 8, tzinfo=UTC),
    ]


def test_publishes_each_time_on_each_weekday(series):
    assert (
        publish_series(
            series=replace(series, weekdays=[0, SUNDAY], start_times=[time(10), time(14)])
        )
        == 6
    )


def test_preview_saves_nothing(series):
    assert (len(preview_series(series=series)), Slot.objects.count()) == (2, 0)


def test_skips_times_that_have_passed(series, time_machine):
    time_machine.move_to(datetime(2027, 3, 21, 9, tzinfo=UTC))
    assert publish_series(series=replace(series, first_date=date.min)) == 1


def test_extended_series_adds_only_the_new_slots(series):
    publish_series(series=series)
    assert publish_series(series=replace(series, last_date=date(2027, 4, 4))) == 1


@pytest.mark.django_db(transaction=True)
def test_series_submitted_twice_at_once_is_published_once(series):
    assert sorted(run_concurrently([partial(publish_series, series=series)] * 2)) == [0, 2]


@pytest.mark.parametrize(
    ("start_time", "expected_flags"),
    [(time(10), (True, False)), (time(11, 59), (False, True)), (time(12), (False, False))],
)
def test_preview_flags_duplicates_and_instructor_clashes(series, start_time, expected_flags):
    publish_series(series=series)
    preview = preview_series(series=replace(series, start_times=[start_time]))[0]
    assert (preview.is_duplicate, preview.has_instructor_clash) == expected_flags


def test_preview_flags_an_overlap_within_the_series(series):
    previews = preview_series(series=replace(series, start_times=[time(10), time(11)]))
    assert [preview.has_instructor_clash for preview in previews] == [False, True, False, True]


def test_reversed_date_range_is_empty(series):
    assert preview_series(series=replace(series, first_date=date.max)) == []


@pytest.mark.parametrize(
    "changes",
    [
        {"last_date": date.max},
        {"last_date": date.min},
        {"duration": timedelta()},
        {"duration": timedelta.max},
        {"capacity": 0},
        {"title": ""},
        {"discipline": "sledge"},
        {"price_cents": -1},
    ],
)
def test_refuses_invalid_values(series, changes):
    with expect_error("invalid"):
        publish_series(series=replace(series, **changes))


def test_refuses_a_level_of_another_center(series):
    with expect_error("invalid"):
        publish_series(series=replace(series, level=LevelFactory()))


def test_refuses_more_than_1000_slots(series):
    large_series = replace(
        series, weekdays=range(7), start_times=[time(9), time(12)], last_date=date(2028, 12, 31)
    )
    with expect_error("too_large"):
        publish_series(series=large_series)
