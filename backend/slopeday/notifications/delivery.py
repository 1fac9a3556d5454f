"""Sends queued e-mails and relay requests, with retries."""

import logging
from datetime import timedelta

from django.utils import timezone

from slopeday.common.transactions import run_in_transaction
from slopeday.notifications.models import Delivery, DeliveryChannel, NotificationKind
from slopeday.notifications.senders import send_email, send_to_relay

logger = logging.getLogger(__name__)

SENDERS = {DeliveryChannel.EMAIL: send_email, DeliveryChannel.RELAY: send_to_relay}

# Exceeds the sum of a send's timeouts, so only a dead worker's delivery is claimed again.
LEASE_DURATION = timedelta(minutes=3)
FIRST_RETRY_SECONDS = 30
MAX_RETRY_SECONDS = 600
MAX_AGE = timedelta(days=3)
MAX_REMINDER_AGE = timedelta(hours=1)


def send_next_delivery(*, channel: DeliveryChannel) -> bool:
    """Attempt the channel's oldest due delivery. Return False if none is due."""
    delivery = _claim_delivery(channel)
    if delivery is None:
        return False
    delivery_row = Delivery.objects.filter(pk=delivery.pk)
    if _is_expired(delivery):
        logger.error("%s expired after %s attempts.", delivery, delivery.attempt_count - 1)
        delivery_row.delete()
        return True
    try:
        SENDERS[channel](delivery)
    except OSError as error:
        # The exception's text can hold an e-mail address or the relay's secret URL.
        logger.warning(
            "%s failed with %s in attempt %s.",
            delivery,
            type(error).__name__,
            delivery.attempt_count,
        )
        delivery_row.update(due_at=timezone.now() + _get_retry_delay(delivery.attempt_count))
    else:
        delivery_row.delete()
    return True


@run_in_transaction
def _claim_delivery(channel: DeliveryChannel) -> Delivery | None:
    """Lease a delivery by postponing it, so that no row lock is held while it is sent."""
    now = timezone.now()
    due_deliveries = Delivery.objects.filter(channel=channel, due_at__lte=now).order_by("due_at")
    delivery = (
        due_deliveries.select_for_update(skip_locked=True)
        .prefetch_related("notification__account__center")
        .first()
    )
    if delivery is not None:
        delivery.due_at = now + LEASE_DURATION
        delivery.attempt_count += 1
        delivery.save(update_fields=["due_at", "attempt_count"])
    return delivery


def _is_expired(delivery: Delivery) -> bool:
    notification = delivery.notification
    max_age = MAX_REMINDER_AGE if notification.kind == NotificationKind.REMINDER else MAX_AGE
    return timezone.now() - notification.created_at > max_age


def _get_retry_delay(attempt_count: int) -> timedelta:
    return timedelta(seconds=min(FIRST_RETRY_SECONDS * 2 ** (attempt_count - 1), MAX_RETRY_SECONDS))
