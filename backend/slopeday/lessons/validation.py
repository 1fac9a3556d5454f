from datetime import date, datetime, timedelta

from django.core.exceptions import ValidationError
from django.utils import timezone

from slopeday.centers.models import Center
from slopeday.common.errors import ErrorCode, InvalidInputError
from slopeday.common.exception_handler import format_validation_errors
from slopeday.lessons.models import MAX_REASON_LENGTH, Slot

MAX_DAYS_AHEAD = 731
MAX_DURATION = timedelta(hours=24)


def validate_slot(slot: Slot) -> None:
    try:
        slot.full_clean()
    except ValidationError as error:
        raise InvalidInputError(
            ErrorCode.INVALID, format_validation_errors(error.message_dict)
        ) from error
    if not slot.center_id == slot.level.center_id == slot.instructor.center_id:
        raise InvalidInputError(
            ErrorCode.INVALID, f"level and instructor must belong to center {slot.center_id}."
        )


def validate_upcoming_date(name: str, day: date, center: Center) -> None:
    min_date = center.get_local_date()
    max_date = min_date + timedelta(days=MAX_DAYS_AHEAD)
    if not min_date <= day <= max_date:
        raise InvalidInputError(
            ErrorCode.INVALID, f"{name}: {day} must be between {min_date} and {max_date}."
        )


def validate_upcoming_start(start: datetime) -> None:
    if not timedelta() < start - timezone.now() <= timedelta(days=MAX_DAYS_AHEAD):
        raise InvalidInputError(
            ErrorCode.INVALID, f"start: {start} must be within the next {MAX_DAYS_AHEAD} days."
        )


def validate_duration(duration: timedelta) -> None:
    if not timedelta() < duration <= MAX_DURATION:
        raise InvalidInputError(
            ErrorCode.INVALID, f"duration: {duration} must be positive and at most {MAX_DURATION}."
        )


def validate_reason(reason: str) -> None:
    if len(reason) > MAX_REASON_LENGTH:
        raise InvalidInputError(
            ErrorCode.INVALID,
            f"reason: Length {len(reason)} exceeds {MAX_REASON_LENGTH} characters.",
        )
