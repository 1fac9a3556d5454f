from functools import cache
from typing import Any, Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from slopeday.common.errors import ErrorCode, ServiceError

PassFields = dict[str, Any]


class WalletClient(Protocol):
    """Generic pass objects, addressed by id suffix. A failed call raises UnavailableError."""

    def create_object(self, suffix: str, fields: PassFields) -> None: ...

    def update_object(self, suffix: str, fields: PassFields) -> bool:
        """Return False if the object does not exist."""

    def has_users(self, suffix: str) -> bool: ...

    def create_save_url(self, suffix: str) -> str: ...


def is_wallet_configured() -> bool:
    return settings.WALLET_CLIENT is not None


def get_wallet_client() -> WalletClient:
    if settings.WALLET_CLIENT is None:
        raise ServiceError(ErrorCode.INVALID_STATE, "GOOGLE_WALLET_ISSUER_ID is not set.")
    return _create_client(settings.WALLET_CLIENT["BACKEND"], **settings.WALLET_CLIENT["OPTIONS"])


# One client per process reuses its access token and its connection.
@cache
def _create_client(backend: str, **options: str) -> WalletClient:
    client: WalletClient = import_string(backend)(**options)
    return client
