from django.apps import AppConfig
from django.core import checks

from slopeday.common.checks import (
    check_database_character_set,
    check_public_url,
    check_sender_address,
)


class CommonConfig(AppConfig):
    name = "slopeday.common"

    def ready(self) -> None:
        checks.register(check_database_character_set, checks.Tags.database)
        checks.register(check_public_url, "configuration", deploy=True)
        checks.register(check_sender_address, "configuration", deploy=True)
