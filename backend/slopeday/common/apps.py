from django.apps import AppConfig
from django.core import checks

from slopeday.common.checks import check_database_character_set


class CommonConfig(AppConfig):
    name = "slopeday.common"

    def ready(self) -> None:
        checks.register(check_database_character_set, checks.Tags.database)
