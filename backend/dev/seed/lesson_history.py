"""Past lessons with attendance and evaluations, and the cards that paid for them."""

from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple

import time_machine

from dev.seed.families import OTHER_FAMILIES, get_student
from dev.seed.timetable import get_start, publish_slot
from slopeday.billing.services.credits import issue_punch_card
from slopeday.bookings.models import Booking, BookingState, SkillScore
from slopeday.bookings.reminders.services import cancel_reminders
from slopeday.bookings.services.attendance import record_attendance
from slopeday.bookings.services.booking import create_booking
from slopeday.bookings.services.evaluations import record_evaluation
from slopeday.centers.models import Center


class PastLesson(NamedTuple):
    day_offset: int
    first_name: str
    level_code: str
    # One for each of the level's skills. Empty if there is no evaluation.
    scores: Sequence[int] = ()
    comment: str = ""
    new_level_code: str | None = None
    state: BookingState = BookingState.ATTENDED
    other_names: Sequence[str] = ()


PAST_LESSONS = [
    PastLesson(-34, "Mia", "green-2", [3, 5, 4], "Safe wedge turns on every green run.", "blue-1"),
    PastLesson(-27, "Mia", "blue-1", [3, 2, 1], "A brave first day on the blue runs."),
    PastLesson(-27, "Anna", "blue-2", [5, 4, 4], "Fluent and relaxed. Ready for red.", "red-1"),
    PastLesson(-20, "Mia", "blue-1", [4, 2, 2], "The skis now come together after each turn."),
    PastLesson(-20, "Lukas", "green-2", [4, 5, 4], "Good control of speed.", "blue-1"),
    PastLesson(-13, "Mia", "blue-1", [4, 3, 2], "Much more weight on the outside ski."),
    PastLesson(-13, "Theo", "green-1", state=BookingState.NO_SHOW, other_names=["Jan"]),
    PastLesson(-12, "Lukas", "blue-1", other_names=["Léo"]),
    PastLesson(-7, "Anna", "red-1", [4, 3, 2], "Clean carved arcs. Short turns need rhythm."),
    PastLesson(-7, "Theo", "green-1", [3, 4, 2], "Theo loves gliding. Stopping is next!"),
    PastLesson(
        -6,
        "Mia",
        "blue-1",
        [5, 4, 3],
        "Mia linked parallel turns down the whole blue run. Next: pole timing.",
        "blue-2",
        other_names=["Léo", "Zoé", "Matteo"],
    ),
]


def seed_lesson_history(center: Center) -> None:
    with time_machine.travel(get_start(center, -38).timestamp()):
        _issue_cards(center)
    for lesson in PAST_LESSONS:
        _seed_past_lesson(center, lesson)


def _issue_cards(center: Center) -> None:
    other_names = [name for family in OTHER_FAMILIES for name, _, _ in family.students]
    cards = [
        ("Mia", "Starter card", 4, 60),
        *((name, "10-lesson card", 10, 117) for name in ["Anna", "Mia", "Lukas", *other_names]),
    ]
    for first_name, name, total, valid_days in cards:
        issue_punch_card(
            student=get_student(center, first_name),
            name=name,
            total=total,
            expires_on=center.get_local_date() + timedelta(days=valid_days),
        )


def _seed_past_lesson(center: Center, lesson: PastLesson) -> None:
    start = get_start(center, lesson.day_offset)
    with time_machine.travel((start - timedelta(days=3)).timestamp()):
        slot = publish_slot(center, lesson.level_code, start)
        booking, *other_bookings = (
            create_booking(student=get_student(center, name), slot=slot, notify=False)
            for name in [lesson.first_name, *lesson.other_names]
        )
        cancel_reminders(bookings=[booking, *other_bookings])
    with time_machine.travel((slot.end + timedelta(hours=1)).timestamp()):
        for other_booking in other_bookings:
            record_attendance(booking=other_booking, state=BookingState.ATTENDED)
        if lesson.scores:
            _record_scores(center, booking, lesson)
        else:
            record_attendance(booking=booking, state=lesson.state)


def _record_scores(center: Center, booking: Booking, lesson: PastLesson) -> None:
    scores = zip(booking.slot.level.skills, lesson.scores, strict=True)
    record_evaluation(
        booking=booking,
        skills=[SkillScore(name=name, score=score) for name, score in scores],
        comment=lesson.comment,
        new_level=center.levels.get(code=lesson.new_level_code) if lesson.new_level_code else None,
    )
