"""Access and refresh tokens. Both name a DeviceSession row and are void without it."""

from dataclasses import dataclass
from datetime import UTC, datetime

from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token, UntypedToken

from slopeday.accounts.models import Account, AccountStatus, DeviceSession
from slopeday.common.errors import ErrorCode, ForbiddenError, UnauthorizedError
from slopeday.common.transactions import run_in_transaction

ACCOUNT_CLAIM = "sub"
SESSION_CLAIM = "sid"
GENERATION_CLAIM = "generation"


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str
    expires_in: int
    token_type: str = "Bearer"


@dataclass(frozen=True)
class AccessGrant:
    """What a valid access token proves, and until when."""

    device_session: DeviceSession
    expires_at: datetime


def create_device_session(*, account: Account) -> DeviceSession:
    require_active_account(account)
    return DeviceSession.objects.create(
        account=account, expires_at=timezone.now() + RefreshToken.lifetime
    )


def issue_tokens(*, device_session: DeviceSession) -> TokenPair:
    refresh_token = RefreshToken()
    refresh_token[ACCOUNT_CLAIM] = str(device_session.account_id)
    refresh_token[SESSION_CLAIM] = str(device_session.pk)
    refresh_token[GENERATION_CLAIM] = device_session.refresh_generation
    return TokenPair(
        access_token=str(refresh_token.access_token),
        refresh_token=str(refresh_token),
        expires_in=int(AccessToken.lifetime.total_seconds()),
    )


@run_in_transaction
def rotate_tokens(*, refresh_token: str) -> TokenPair:
    """Exchange a refresh token. It stays valid until its successor is used, as replies get lost."""
    token = _decode_token(RefreshToken, refresh_token)
    device_session = _get_device_session(token, DeviceSession.objects.select_for_update())

    next_generation = token[GENERATION_CLAIM] + 1
    if next_generation < device_session.refresh_generation:
        raise UnauthorizedError(ErrorCode.NOT_AUTHENTICATED, "The token is superseded.")
    device_session.refresh_generation = next_generation
    device_session.expires_at = timezone.now() + RefreshToken.lifetime
    device_session.save(update_fields=["refresh_generation", "expires_at"])
    return issue_tokens(device_session=device_session)


def authenticate_access_token(access_token: str) -> AccessGrant:
    token = _decode_token(AccessToken, access_token)
    device_session = _get_device_session(
        token, DeviceSession.objects.select_related("account__center")
    )
    return AccessGrant(device_session, expires_at=datetime.fromtimestamp(token["exp"], UTC))


def get_device_session_id(encoded_token: str) -> str:
    """Return the session that an access or refresh token names."""
    return str(_decode_token(UntypedToken, encoded_token)[SESSION_CLAIM])


def require_active_account(account: Account) -> None:
    if account.status != AccountStatus.ACTIVE:
        raise ForbiddenError(ErrorCode.INACTIVE, f"Account {account.pk} is inactive.")


def _get_device_session(token: Token, device_sessions: QuerySet[DeviceSession]) -> DeviceSession:
    try:
        device_session = device_sessions.get(pk=token[SESSION_CLAIM])
    except DeviceSession.DoesNotExist as error:
        # Deactivation revokes every session, and the app erases its data only on `inactive`.
        if account := Account.objects.filter(pk=token[ACCOUNT_CLAIM]).first():
            require_active_account(account)
        raise UnauthorizedError(ErrorCode.NOT_AUTHENTICATED, "The token is revoked.") from error
    require_active_account(device_session.account)
    return device_session


def _decode_token(token_class: type[Token], encoded_token: str) -> Token:
    try:
        return token_class(encoded_token)  # type: ignore[arg-type]  # simplejwt mistypes it as Token.
    except TokenError as error:
        raise UnauthorizedError(ErrorCode.NOT_AUTHENTICATED, f"{error}.") from error
