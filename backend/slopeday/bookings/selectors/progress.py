from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta

from django.db.models import Count, F, Sum

from slopeday.accounts.models import Student
from slopeday.bookings.models import BookingState, Evaluation
from slopeday.centers.models import Center, Level


@dataclass(frozen=True)
class LevelProgress:
    level: Level
    is_reached: bool
    reached_on: date | None


@dataclass(frozen=True)
class DatedScore:
    booking_id: int
    date: date
    score: int


@dataclass(frozen=True)
class SkillProgress:
    name: str
    scores: list[DatedScore]


@dataclass(frozen=True)
class Progress:
    student: Student
    attended_lesson_count: int
    attended_minutes: int
    levels: list[LevelProgress]
    skills: list[SkillProgress]


def get_progress(center: Center, student: Student) -> Progress:
    evaluations = (
        Evaluation.objects.filter(booking__student=student)
        .annotate(lesson_start=F("booking__slot__start"))
        .order_by("lesson_start")
    )
    dates_by_level_id: dict[int, date] = {}
    scores_by_skill: defaultdict[str, list[DatedScore]] = defaultdict(list)
    for evaluation in evaluations:
        lesson_date = evaluation.lesson_start.astimezone(center.zone).date()
        if evaluation.resulting_level_id != evaluation.previous_level_id:
            dates_by_level_id.setdefault(evaluation.resulting_level_id, lesson_date)
        for skill in evaluation.skills:
            score = DatedScore(evaluation.booking_id, lesson_date, skill["score"])
            scores_by_skill[skill["name"]].append(score)

    attendance = student.bookings.filter(state=BookingState.ATTENDED).aggregate(
        lesson_count=Count("pk"), duration=Sum(F("slot__end") - F("slot__start"))
    )
    return Progress(
        student=student,
        attended_lesson_count=attendance["lesson_count"],
        attended_minutes=(attendance["duration"] or timedelta()) // timedelta(minutes=1),
        levels=_list_level_progress(center, student, dates_by_level_id),
        skills=[SkillProgress(name, scores) for name, scores in scores_by_skill.items()],
    )


def _list_level_progress(
    center: Center, student: Student, dates_by_level_id: dict[int, date]
) -> list[LevelProgress]:
    levels = list(center.levels.all())
    reached_levels = levels[: levels.index(student.level) + 1]
    return [
        LevelProgress(level, is_reached=True, reached_on=dates_by_level_id.get(level.pk))
        if level in reached_levels
        else LevelProgress(level, is_reached=False, reached_on=None)
        for level in levels
    ]
