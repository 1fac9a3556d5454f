from typing import Any

from django.core.checks import Error

from slopeday.rentals.wallet.client import get_wallet_client, is_wallet_configured


def check_wallet_key(**kwargs: Any) -> list[Error]:
    if not is_wallet_configured():
        return []
    try:
        get_wallet_client()
    except (OSError, ValueError) as error:
        message = f"GOOGLE_WALLET_KEY_FILE is not a readable service account key: {error}"
        return [Error(message, id="rentals.E001")]
    return []
