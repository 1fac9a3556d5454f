from http import HTTPStatus

from django.db import models


class ErrorCode(models.TextChoices):
    """The `code` of an error reply. The back office shows the label to staff."""

    INVALID = "invalid", "Some of the details are not valid"
    NOT_AUTHENTICATED = "not_authenticated", "Please sign in again"
    INACTIVE = "inactive", "No active account at this center"
    WRONG_CENTER = "wrong_center", "This account belongs to another center"
    FEATURE_DISABLED = "feature_disabled", "This feature is switched off"
    NOT_FOUND = "not_found", "This no longer exists"
    METHOD_NOT_ALLOWED = "method_not_allowed", "This action is not possible here"
    TOO_LARGE = "too_large", "This is too large"
    UNSUPPORTED_MEDIA = "unsupported_media", "This kind of file is not supported"
    THROTTLED = "throttled", "Too many attempts, please wait a moment"
    UNAVAILABLE = "unavailable", "The service is unavailable, please try again"
    SERVER_ERROR = "server_error", "Something went wrong"

    TIME_CLASH = "time_clash", "Time clash with another booked lesson"
    SLOT_FULL = "slot_full", "The lesson is full"
    SLOT_NOT_FULL = "slot_not_full", "The lesson has a free place"
    SLOT_STARTED = "slot_started", "The lesson has already started"
    SLOT_NOT_STARTED = "slot_not_started", "The lesson has not started yet"
    SLOT_CANCELLED = "slot_cancelled", "The lesson is cancelled"
    CAPACITY_TOO_LOW = "capacity_too_low", "More places than that are booked or held"
    INSUFFICIENT_CREDITS = "insufficient_credits", "No punch card has enough credits"
    PRICE_CHANGED = "price_changed", "The price has changed"
    CANCEL_WINDOW_CLOSED = "cancel_window_closed", "It is too late to cancel"
    IDEMPOTENCY_KEY_REUSED = "idempotency_key_reused", "This was already sent with other details"
    INVALID_STATE = "invalid_state", "This is no longer possible"


class ServiceError(Exception):
    """A refusal by a business rule. `detail` is technical and names the values concerned."""

    status = HTTPStatus.CONFLICT

    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(code, detail)
        self.code = code
        self.detail = detail

    def __str__(self) -> str:
        return f"{self.code}: {self.detail}"


class InvalidInputError(ServiceError):
    status = HTTPStatus.BAD_REQUEST


class UnauthorizedError(ServiceError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ServiceError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ServiceError):
    status = HTTPStatus.NOT_FOUND


class TooLargeError(ServiceError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class UnavailableError(ServiceError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
