from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, call_command

from dev.backing_services import check_redis, create_database
from dev.seed.database import seed_database
from dev.seed.families import PASSWORD
from slopeday.centers.models import Center


class Command(BaseCommand):
    help = "Create and migrate the database, and seed it if it has no center."
    # The model checks connect to a database that may not exist yet. `migrate` runs them.
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        check_redis()
        create_database(drop_existing=reset)
        Path(settings.CELERY_BEAT_SCHEDULE_FILENAME).parent.mkdir(exist_ok=True)
        call_command("migrate", verbosity=0, skip_checks=False)
        if not Center.objects.exists():
            self.stdout.write("Seeding sample data...")
            seed_database()
        self.stdout.write(
            f"App: Alpenhorn Ski School, guardian@example.com, password {PASSWORD}\n"
            f"Back office: {settings.PUBLIC_URL}/office/, staff@example.com, password {PASSWORD}"
        )
