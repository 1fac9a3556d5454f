from collections.abc import Callable
from contextlib import suppress
from http import HTTPStatus
from typing import Any

from django.utils.decorators import method_decorator
from django.views.decorators.cache import cache_control
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.parsers import FormParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from slopeday.accounts.models import DeviceSession
from slopeday.accounts.services import revoke_device_sessions
from slopeday.accounts.tokens import get_device_session_id, rotate_tokens
from slopeday.common.errors import ErrorCode, UnauthorizedError
from slopeday.common.exception_handler import handle_exception
from slopeday.oauth.codes import exchange_authorization_code
from slopeday.oauth.serializers import (
    OAuthErrorSerializer,
    RevocationInputSerializer,
    TokenInputSerializer,
    TokenPairSerializer,
)

OAUTH_ERRORS_BY_CODE = {
    ErrorCode.NOT_AUTHENTICATED: "invalid_grant",
    ErrorCode.INACTIVE: "inactive",
    ErrorCode.UNAVAILABLE: "temporarily_unavailable",
}
OAUTH_ERRORS_BY_FIELD = {"client_id": "invalid_client", "grant_type": "unsupported_grant_type"}


def handle_oauth_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    """Reply in the error format of RFC 6749, section 5.2."""
    response = handle_exception(error, context)
    if response is None:
        return None
    status = (
        HTTPStatus.BAD_REQUEST if isinstance(error, UnauthorizedError) else response.status_code
    )
    oauth_error = _get_oauth_error(error, response.data["code"])
    return Response({"error": oauth_error, "error_description": response.data["detail"]}, status)


def _get_oauth_error(error: Exception, code: ErrorCode) -> str:
    if isinstance(error, ValidationError):
        first_invalid_field = str(next(iter(error.detail)))
        return OAUTH_ERRORS_BY_FIELD.get(first_invalid_field, "invalid_request")
    return OAUTH_ERRORS_BY_CODE.get(code, "invalid_request")


@method_decorator(cache_control(no_store=True), name="dispatch")
class OAuthAPIView(APIView):
    authentication_classes = []
    permission_classes = []
    parser_classes = [FormParser]

    def get_exception_handler(self) -> Callable[..., Response | None]:
        return handle_oauth_exception


class TokenView(OAuthAPIView):
    @extend_schema(
        operation_id="issueTokens",
        request=TokenInputSerializer,
        responses={200: TokenPairSerializer, "default": OAuthErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        serializer = TokenInputSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        body = serializer.validated_data
        if body["grant_type"] == "refresh_token":
            tokens = rotate_tokens(refresh_token=body["refresh_token"])
        else:
            tokens = exchange_authorization_code(
                code=body["code"],
                redirect_uri=body["redirect_uri"],
                code_verifier=body["code_verifier"],
            )
        return Response(TokenPairSerializer(tokens).data)


class RevocationView(OAuthAPIView):
    @extend_schema(
        operation_id="revokeToken",
        request=RevocationInputSerializer,
        responses={200: None, "default": OAuthErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        # RFC 7009 answers 200 for an invalid token too.
        with suppress(UnauthorizedError):
            session_id = get_device_session_id(request.POST.get("token", ""))
            revoke_device_sessions(device_sessions=DeviceSession.objects.filter(pk=session_id))
        return Response()
