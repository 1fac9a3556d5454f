"""Both tasks run every minute. The client logs a failed request, and the next run retries it."""

from collections.abc import Callable
from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from django.db.models import QuerySet
from django.utils import timezone

from slopeday.common.errors import UnavailableError
from slopeday.rentals.models import WalletPass
from slopeday.rentals.wallet.client import is_wallet_configured
from slopeday.rentals.wallet.passes import refresh_saved_state, upload_pass

SAVE_POLLING_PERIOD = timedelta(minutes=15)


@shared_task
def upload_outdated_passes() -> None:
    _process_passes(WalletPass.objects.filter(is_outdated=True), upload_pass)


@shared_task
def poll_unsaved_passes() -> None:
    issued_after = timezone.now() - SAVE_POLLING_PERIOD
    wallet_passes = WalletPass.objects.filter(is_saved=False, link_issued_at__gte=issued_after)
    _process_passes(wallet_passes, refresh_saved_state)


def _process_passes(wallet_passes: QuerySet[WalletPass], service: Callable[..., None]) -> None:
    if not is_wallet_configured():
        return
    # Stopping at the first failure keeps an outage from occupying the worker with timeouts.
    # The random order keeps one rejected pass from blocking the others on every run.
    with suppress(UnavailableError):
        for wallet_pass in wallet_passes.order_by("?"):
            service(wallet_pass=wallet_pass)
