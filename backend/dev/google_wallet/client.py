from django.core.cache import cache
from django.urls import reverse

from slopeday.rentals.wallet.client import PassFields


class StandInWalletClient:
    """Keeps pass objects in the cache and links to a local save page."""

    def get_object(self, suffix: str) -> PassFields | None:
        pass_object: PassFields | None = cache.get(_build_cache_key(suffix))
        return pass_object

    def create_object(self, suffix: str, fields: PassFields) -> None:
        cache.set(_build_cache_key(suffix), fields, timeout=None)

    def update_object(self, suffix: str, fields: PassFields) -> bool:
        pass_object = self.get_object(suffix)
        if pass_object is not None:
            self.create_object(suffix, {**pass_object, **fields})
        return pass_object is not None

    def has_users(self, suffix: str) -> bool:
        return bool((self.get_object(suffix) or {}).get("hasUsers"))

    def create_save_url(self, suffix: str) -> str:
        return reverse("wallet-save-page", args=[suffix])


def _build_cache_key(suffix: str) -> str:
    return f"wallet-stand-in:{suffix}"
