from collections.abc import Callable
from http import HTTPStatus

from django.core.cache import cache
from django.db import InterfaceError, OperationalError, connection
from django.http import HttpRequest, HttpResponseBase, JsonResponse

RequestHandler = Callable[[HttpRequest], HttpResponseBase]


class HealthMiddleware:
    """Answers /health before the host check and the HTTPS redirect, since probes use an IP."""

    def __init__(self, get_response: RequestHandler) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        return _build_health_response() if request.path == "/health" else self.get_response(request)


def _build_health_response() -> JsonResponse:
    is_database_available = _is_database_available()
    # HTTP works without Redis, so a load balancer must not remove the server for it.
    return JsonResponse(
        {"database": is_database_available, "redis": _is_redis_available()},
        status=HTTPStatus.OK if is_database_available else HTTPStatus.SERVICE_UNAVAILABLE,
        headers={"Cache-Control": "no-store"},
    )


def _is_database_available() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except (InterfaceError, OperationalError):
        return False
    return True


def _is_redis_available() -> bool:
    # The cache turns a Redis error into a miss.
    cache.set("health", True)
    return cache.get("health") is True
