from collections.abc import Collection
from datetime import date

from slopeday.accounts.models import Student
from slopeday.bookings.models import Charge, LessonRequest, LessonRequestState
from slopeday.bookings.services.booking import create_booking
from slopeday.bookings.services.idempotency import create_rows_once
from slopeday.bookings.services.notifications import (
    notify_request_accepted,
    notify_request_declined,
)
from slopeday.common.errors import ErrorCode, ServiceError
from slopeday.common.transactions import lock_row, run_in_transaction
from slopeday.lessons.models import Slot
from slopeday.lessons.validation import validate_reason, validate_upcoming_date


@run_in_transaction
def create_request(
    *,
    student: Student,
    discipline: str,
    preferred_dates: Collection[date],
    note: str = "",
    idempotency_key: str | None = None,
) -> LessonRequest:
    lock_row(Student, student.pk)
    values = {
        "student_id": student.pk,
        "discipline": discipline,
        "preferred_dates": sorted({day.isoformat() for day in preferred_dates}),
        "note": note,
    }

    def create_rows() -> list[LessonRequest]:
        # Not checked for a replay, which may arrive after midnight.
        for day in preferred_dates:
            validate_upcoming_date("preferredDates", day, student.account.center)
        return [LessonRequest.objects.create(**values)]

    [lesson_request] = create_rows_once(
        model=LessonRequest,
        account=student.account,
        key=idempotency_key,
        payload=values,
        create_rows=create_rows,
    )
    return lesson_request


@run_in_transaction
def withdraw_request(*, lesson_request: LessonRequest) -> LessonRequest:
    """Withdraw a Pending request. A repeat changes nothing."""
    lesson_request = lock_row(LessonRequest, lesson_request.pk)
    if lesson_request.state != LessonRequestState.WITHDRAWN:
        _require_pending(lesson_request)
        lesson_request.state = LessonRequestState.WITHDRAWN
        lesson_request.save(update_fields=["state"])
    return lesson_request


@run_in_transaction
def accept_request(
    *, lesson_request: LessonRequest, slot: Slot, expected_charge: Charge | None = None
) -> LessonRequest:
    """Book `slot` under every booking rule. A refusal leaves the request Pending."""
    student = lock_row(Student, lesson_request.student_id)
    lock_row(Slot, slot.pk)
    lesson_request = lock_row(LessonRequest, lesson_request.pk)
    _require_pending(lesson_request)
    booking = create_booking(
        student=student, slot=slot, expected_charge=expected_charge, notify=False
    )
    lesson_request.state = LessonRequestState.ACCEPTED
    lesson_request.booking = booking
    lesson_request.save(update_fields=["state", "booking"])
    notify_request_accepted(booking)
    return lesson_request


@run_in_transaction
def decline_request(*, lesson_request: LessonRequest, reason: str) -> LessonRequest:
    validate_reason(reason)
    student = lock_row(Student, lesson_request.student_id)
    lesson_request = lock_row(LessonRequest, lesson_request.pk)
    _require_pending(lesson_request)
    lesson_request.student = student
    lesson_request.state = LessonRequestState.DECLINED
    lesson_request.decline_reason = reason
    lesson_request.save(update_fields=["state", "decline_reason"])
    notify_request_declined(lesson_request)
    return lesson_request


def _require_pending(lesson_request: LessonRequest) -> None:
    if lesson_request.state != LessonRequestState.PENDING:
        raise ServiceError(
            ErrorCode.INVALID_STATE,
            f"Lesson request {lesson_request.pk} is {lesson_request.state}, not Pending.",
        )
