from typing import Any

from django.core.management import BaseCommand

from benchmarks.faults.run import run_faults


class Command(BaseCommand):
    help = "Kill and restart each process under load, on its own MySQL and Redis."
    # The model checks would connect to the development database.
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        run_faults()
