"""Instructors, and four weeks of slots at every level and with every kind of price."""

from calendar import FRIDAY, MONDAY, SATURDAY, SUNDAY, TUESDAY, WEDNESDAY
from dataclasses import replace
from datetime import datetime, time, timedelta
from typing import NamedTuple

from slopeday.centers.models import Center
from slopeday.lessons.models import Discipline, Instructor, Slot
from slopeday.lessons.series import SlotSeries, publish_series
from slopeday.lessons.wall_clock import resolve_local_datetime

MORNING = time(10)
AFTERNOON = time(13)
LATE_AFTERNOON = time(15, 15)
EVENING = time(18)


class Course(NamedTuple):
    instructor_name: str
    meeting_point: str
    morning_title: str
    afternoon_title: str


COURSES = {
    "green-1": Course("Lena Hofer", "Snow garden gate", "First slides", "Snow games"),
    "green-2": Course("Paul Egger", "Magic carpet, flag 1", "Wedge turns", "First lift rides"),
    "blue-1": Course("Marta Gruber", "Gondola base, flag 2", "Into parallel", "Forest runs"),
    "blue-2": Course("Jonas Auer", "Gondola base, flag 3", "Parallel turns", "Edge control"),
    "red-1": Course("Felix Brandt", "Middle station terrace", "Carving", "Short turns"),
    "red-2": Course("Ingrid Solheim", "Middle station terrace", "Steep runs", "Bumps"),
    "black-1": Course("Tomás Ibarra", "Summit station", "Powder", "Black runs"),
}


def seed_timetable(center: Center) -> None:
    for level_code, course in COURSES.items():
        morning = build_morning_series(center, level_code)
        afternoon = replace(
            morning,
            title=course.afternoon_title,
            start_times=[AFTERNOON],
            weekdays=[MONDAY, TUESDAY, WEDNESDAY, SATURDAY],
            capacity=8,
            price_cents=None,
        )
        private = replace(
            morning,
            title="Private lesson",
            description="One hour with your own instructor, on whatever you want to work on.",
            start_times=[LATE_AFTERNOON],
            duration=timedelta(hours=1),
            capacity=1,
            price_credits=None,
            price_cents=6800,
        )
        for series in [morning, afternoon, private]:
            publish_series(series=series)
    _publish_snowboard_lessons(center, "green-1", "Snowboard basics", time(13, 30))
    _publish_snowboard_lessons(center, "blue-2", "Snow park starter", time(9, 30))
    _publish_free_events(center, "blue-2", "Torchlight descent", FRIDAY)
    _publish_free_events(center, "red-1", "Avalanche awareness", WEDNESDAY)


def build_morning_series(center: Center, level_code: str) -> SlotSeries:
    course = COURSES[level_code]
    level = center.levels.get(code=level_code)
    return SlotSeries(
        center=center,
        first_date=center.get_local_date(),
        last_date=center.get_local_date() + timedelta(weeks=4),
        weekdays=range(7),
        start_times=[MORNING],
        duration=timedelta(hours=2),
        title=course.morning_title,
        description=level.description,
        notes="Please come ten minutes early, with a helmet and a lift pass.",
        discipline=Discipline.SKI,
        level=level,
        instructor=_get_instructor(center, course.instructor_name),
        meeting_point=course.meeting_point,
        capacity=6,
        price_credits=1,
        price_cents=4500,
    )


def publish_slot(center: Center, level_code: str, start: datetime) -> Slot:
    """Publish the level's morning lesson once, at `start`."""
    local_start = start.astimezone(center.zone)
    day = local_start.date()
    series = build_morning_series(center, level_code)
    publish_series(
        series=replace(series, first_date=day, last_date=day, start_times=[local_start.time()])
    )
    return series.level.slots.filter(title=series.title, start__gte=start).earliest("start")


def get_start(center: Center, day_offset: int, start_time: time = MORNING) -> datetime:
    day = center.get_local_date() + timedelta(days=day_offset)
    return resolve_local_datetime(datetime.combine(day, start_time), center.zone)


def get_slot(center: Center, level_code: str, day_offset: int, start_time: time = MORNING) -> Slot:
    return center.slots.get(level__code=level_code, start=get_start(center, day_offset, start_time))


def _get_instructor(center: Center, name: str) -> Instructor:
    first_name, last_name = name.split()
    instructor, _ = center.instructors.get_or_create(first_name=first_name, last_name=last_name)
    return instructor


def _publish_snowboard_lessons(
    center: Center, level_code: str, title: str, start_time: time
) -> None:
    series = replace(
        build_morning_series(center, level_code),
        title=title,
        description="Stance, edges and linked turns on a board. Boards are provided.",
        discipline=Discipline.SNOWBOARD,
        instructor=_get_instructor(center, "Elif Demir"),
        meeting_point="Snow park entrance",
        weekdays=[SATURDAY, SUNDAY],
        start_times=[start_time],
        duration=timedelta(minutes=90),
        price_credits=2,
        price_cents=5900,
    )
    publish_series(series=series)


def _publish_free_events(center: Center, level_code: str, title: str, weekday: int) -> None:
    series = replace(
        build_morning_series(center, level_code),
        title=title,
        description="An evening on the mountain, free for all our students.",
        discipline=Discipline.OTHER,
        weekdays=[weekday],
        start_times=[EVENING],
        duration=timedelta(hours=1),
        capacity=20,
        price_credits=None,
        price_cents=None,
    )
    publish_series(series=series)
