"""Errors raised outside an API view: JSON for the app, a page for a browser."""

from http import HTTPStatus

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.template.loader import render_to_string

from slopeday.common.errors import ErrorCode


def render_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return _render_error(
        request,
        HTTPStatus.BAD_REQUEST,
        ErrorCode.INVALID,
        title="That didn’t work",
        message="Go back, reload the page and try again.",
    )


def render_csrf_failure(request: HttpRequest, reason: str = "") -> HttpResponse:
    return _render_error(
        request,
        HTTPStatus.FORBIDDEN,
        ErrorCode.INVALID,
        title="This page has expired",
        message="Go back, reload the page and try again. Cookies need to be switched on.",
    )


def render_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return _render_error(
        request,
        HTTPStatus.NOT_FOUND,
        ErrorCode.NOT_FOUND,
        title="Page not found",
        message="Check the address, or go back to where you came from.",
    )


def render_server_error(request: HttpRequest) -> HttpResponse:
    return _render_error(
        request,
        HTTPStatus.INTERNAL_SERVER_ERROR,
        ErrorCode.SERVER_ERROR,
        title="Something went wrong",
        message="The fault is on our side. Please try again in a moment.",
    )


def _render_error(
    request: HttpRequest, status: HTTPStatus, code: ErrorCode, *, title: str, message: str
) -> HttpResponse:
    if request.get_preferred_type(["application/json", "text/html"]) == "text/html":
        page = render_to_string("hosted/message.html", {"title": title, "message": message})
        return HttpResponse(page, status=status)
    detail = f"{status.phrase}: {request.method} {request.path}"
    return JsonResponse({"code": code, "detail": detail}, status=status)
