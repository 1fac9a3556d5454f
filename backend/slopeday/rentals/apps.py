from django.apps import AppConfig
from django.core import checks

from slopeday.rentals.checks import check_wallet_key


class RentalsConfig(AppConfig):
    name = "slopeday.rentals"

    def ready(self) -> None:
        checks.register(check_wallet_key)
