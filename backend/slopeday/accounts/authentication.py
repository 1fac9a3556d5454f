from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from slopeday.accounts.models import Account, DeviceSession
from slopeday.accounts.tokens import authenticate_access_token
from slopeday.common.errors import ErrorCode, ForbiddenError


class BearerAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[Account, DeviceSession] | None:
        scheme, _, access_token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        device_session = authenticate_access_token(access_token).device_session
        account = device_session.account

        center_id = request.META.get("HTTP_X_CENTER_ID")
        if center_id is not None and center_id != str(account.center_id):
            raise ForbiddenError(
                ErrorCode.WRONG_CENTER,
                f"X-Center-Id must be the token's center, {account.center_id}.",
            )
        return account, device_session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


# The base class's __init_subclass__ has no annotations.
class BearerAuthenticationScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = BearerAuthentication
    name = "accessToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {
            "type": "http",
            "scheme": "bearer",
            "description": "An `X-Center-Id` header, if sent, must name the token's center.",
        }
