"""Evaluations, and the student's level that follows from them in the order of the lessons."""

from collections.abc import Sequence

from django.db.models import QuerySet

from slopeday.bookings.models import Booking, BookingState, Evaluation, SkillScore
from slopeday.bookings.models.evaluation import MAX_COMMENT_LENGTH, MAX_SCORE, MIN_SCORE
from slopeday.bookings.services.attendance import record_attendance
from slopeday.bookings.services.locking import lock_booking
from slopeday.bookings.services.notifications import notify_evaluation_recorded
from slopeday.centers.models import Level
from slopeday.common.errors import ErrorCode, InvalidInputError
from slopeday.common.transactions import run_in_transaction


@run_in_transaction
def record_evaluation(
    *,
    booking: Booking,
    skills: Sequence[SkillScore],
    comment: str = "",
    new_level: Level | None = None,
) -> Evaluation:
    """Create or replace the evaluation and set the booking to Attended. Only creating notifies."""
    booking = record_attendance(booking=booking, state=BookingState.ATTENDED)
    _validate_evaluation(booking, skills, comment, new_level)
    stored_evaluation = Evaluation.objects.filter(booking=booking).first()
    evaluation = stored_evaluation or Evaluation(previous_level_id=_get_level_id_before(booking))
    old_resulting_level_id = evaluation.resulting_level_id

    evaluation.booking = booking
    evaluation.skills = list(skills)
    evaluation.comment = comment
    evaluation.new_level = new_level
    evaluation.save()
    # Correcting only the text must not undo a level that staff have since set directly.
    if evaluation.resulting_level_id != old_resulting_level_id:
        _propagate_level(booking, evaluation.resulting_level_id)
    if stored_evaluation is None:
        notify_evaluation_recorded(evaluation)
    return evaluation


@run_in_transaction
def delete_evaluation(*, booking: Booking) -> None:
    """Remove the booking's evaluation, if it has one, and undo its change of level."""
    booking = lock_booking(booking)
    if evaluation := Evaluation.objects.filter(booking=booking).first():
        evaluation.delete()
        if evaluation.resulting_level_id != evaluation.previous_level_id:
            _propagate_level(booking, evaluation.previous_level_id)


def _list_later_evaluations(booking: Booking) -> QuerySet[Evaluation]:
    return Evaluation.objects.filter(
        booking__student=booking.student, booking__slot__start__gt=booking.slot.start
    ).order_by("booking__slot__start")


def _get_level_id_before(booking: Booking) -> int:
    next_evaluation = _list_later_evaluations(booking).first()
    return next_evaluation.previous_level_id if next_evaluation else booking.student.level_id


def _propagate_level(booking: Booking, level_id: int) -> None:
    """Apply `level_id` after `booking`, until a later evaluation sets a level of its own."""
    for evaluation in _list_later_evaluations(booking):
        evaluation.previous_level_id = level_id
        evaluation.save(update_fields=["previous_level"])
        if evaluation.new_level_id:
            return
    booking.student.level_id = level_id
    booking.student.save(update_fields=["level"])


def _validate_evaluation(
    booking: Booking, skills: Sequence[SkillScore], comment: str, new_level: Level | None
) -> None:
    names = [skill["name"] for skill in skills]
    scores = [skill["score"] for skill in skills]
    if not all(names) or len(set(names)) < len(names):
        raise InvalidInputError(ErrorCode.INVALID, f"skills: {names} has a blank or repeated name.")
    if not all(MIN_SCORE <= score <= MAX_SCORE for score in scores):
        raise InvalidInputError(
            ErrorCode.INVALID, f"skills: Scores {scores} must be from {MIN_SCORE} to {MAX_SCORE}."
        )
    if len(comment) > MAX_COMMENT_LENGTH:
        raise InvalidInputError(
            ErrorCode.INVALID, f"comment: Length {len(comment)} exceeds {MAX_COMMENT_LENGTH}."
        )
    if new_level and new_level.center_id != booking.slot.center_id:
        raise InvalidInputError(
            ErrorCode.INVALID, f"new_level: Level {new_level.pk} belongs to another center."
        )
