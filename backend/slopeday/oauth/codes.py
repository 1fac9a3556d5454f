"""Authorization codes with PKCE (RFC 6749, RFC 7636)."""

import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone
from django.utils.crypto import constant_time_compare
from django.utils.http import urlsafe_base64_encode

from slopeday.accounts.models import Account
from slopeday.accounts.tokens import TokenPair, create_device_session, issue_tokens
from slopeday.common.errors import ErrorCode, UnauthorizedError
from slopeday.oauth.models import AuthorizationCode

CODE_LIFETIME = timedelta(minutes=5)


def compute_s256(value: str) -> str:
    return urlsafe_base64_encode(hashlib.sha256(value.encode()).digest())


def create_authorization_code(*, account: Account, redirect_uri: str, code_challenge: str) -> str:
    code = secrets.token_urlsafe(32)
    AuthorizationCode.objects.create(
        code_hash=compute_s256(code),
        account=account,
        redirect_uri=redirect_uri,
        code_challenge=code_challenge,
        expires_at=timezone.now() + CODE_LIFETIME,
    )
    return code


def exchange_authorization_code(*, code: str, redirect_uri: str, code_verifier: str) -> TokenPair:
    authorization_code = _consume_code(code)
    if authorization_code.redirect_uri != redirect_uri:
        raise UnauthorizedError(ErrorCode.NOT_AUTHENTICATED, "redirect_uri does not match code.")
    if not constant_time_compare(authorization_code.code_challenge, compute_s256(code_verifier)):
        raise UnauthorizedError(ErrorCode.NOT_AUTHENTICATED, "code_verifier does not match code.")

    account = authorization_code.account
    device_session = create_device_session(account=account)
    account.last_login = timezone.now()
    account.save(update_fields=["last_login"])
    return issue_tokens(device_session=device_session)


def _consume_code(code: str) -> AuthorizationCode:
    """Delete the code and return it. Of concurrent calls, only the one that deletes it succeeds."""
    matches = AuthorizationCode.objects.filter(pk=compute_s256(code), expires_at__gt=timezone.now())
    authorization_code = matches.first()
    deleted_count, _ = matches.delete()
    if authorization_code is None or deleted_count == 0:
        raise UnauthorizedError(ErrorCode.NOT_AUTHENTICATED, "code is unknown, used or expired.")
    return authorization_code
