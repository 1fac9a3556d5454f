"""Turns every expected exception of an API view into a `{code, detail}` reply."""

import logging
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from rest_framework.response import Response
from rest_framework.views import exception_handler

from slopeday.common.errors import ErrorCode, ServiceError, TooLargeError, UnavailableError

logger = logging.getLogger(__name__)

CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.NOT_AUTHENTICATED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.UNSUPPORTED_MEDIA_TYPE: ErrorCode.UNSUPPORTED_MEDIA,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.THROTTLED,
}
KEYS_WITHOUT_FIELD = {"detail", "non_field_errors"}


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, RequestDataTooBig):
        error = TooLargeError(ErrorCode.TOO_LARGE, str(error))
    elif isinstance(error, OperationalError | InterfaceError):
        logger.error("Database operation failed: %s", error)
        error = UnavailableError(ErrorCode.UNAVAILABLE, "The database is unavailable.")

    if isinstance(error, ServiceError):
        headers = {"WWW-Authenticate": "Bearer"} if error.status == HTTPStatus.UNAUTHORIZED else {}
        return Response({"code": error.code, "detail": error.detail}, error.status, headers=headers)

    response = exception_handler(error, context)
    if response is not None:
        response.data = {
            "code": CODES_BY_STATUS.get(response.status_code, ErrorCode.INVALID),
            "detail": format_validation_errors(response.data),
        }
    return response


def format_validation_errors(errors: object) -> str:
    """Flatten a serializer's nested errors into `lines.0.slotId: This field is required.`."""
    message = " ".join(_iterate_messages(errors, path=[]))
    # A message can quote the input, in which JSON allows lone surrogates that UTF-8 cannot encode.
    return message.encode(errors="backslashreplace").decode()


def _iterate_messages(errors: object, path: list[str]) -> Iterator[str]:
    if isinstance(errors, dict):
        for key, value in errors.items():
            yield from _iterate_messages(
                value, path if key in KEYS_WITHOUT_FIELD else [*path, str(key)]
            )
    elif isinstance(errors, list):
        for index, value in enumerate(errors):
            yield from _iterate_messages(
                value, path if isinstance(value, str) else [*path, str(index)]
            )
    else:
        yield f"{'.'.join(path)}: {errors}" if path else str(errors)
