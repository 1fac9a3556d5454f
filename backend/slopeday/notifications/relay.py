"""Posts queued notifications to the push relay, with retries."""

import logging
from datetime import timedelta
from http import HTTPStatus

import requests
from django.conf import settings
from django.utils import timezone

from slopeday.common.transactions import run_in_transaction
from slopeday.notifications.models import NotificationKind, RelayRequest
from slopeday.notifications.policies import should_alert
from slopeday.notifications.selectors import is_relayed
from slopeday.notifications.serializers import NotificationSerializer

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 5
# Exceeds the sum of a request's timeouts, so no retry starts while an attempt is running.
FIRST_RETRY_SECONDS = 30
MAX_RETRY_SECONDS = 600
MAX_AGE = timedelta(days=3)
MAX_REMINDER_AGE = timedelta(hours=1)


def send_next_relay_request() -> bool:
    """Attempt the oldest due request. Return False if none is due."""
    relay_request = _claim_relay_request()
    if relay_request is None:
        return False
    try:
        if _is_expired(relay_request):
            logger.error("%s expired before it could be sent.", relay_request)
        else:
            _post_notification(relay_request)
    except requests.RequestException as error:
        # The exception's text holds PUSH_RELAY_URL, which can contain a secret.
        cause = type(error).__name__ if error.response is None else error.response.status_code
        logger.warning(
            "%s failed in attempt %s: %s", relay_request, relay_request.attempt_count, cause
        )
    else:
        relay_request.delete()
    return True


@run_in_transaction
def _claim_relay_request() -> RelayRequest | None:
    """Schedule the retry before the attempt, so that the attempt holds no row lock."""
    now = timezone.now()
    relay_request = (
        RelayRequest.objects.select_for_update(skip_locked=True)
        .filter(due_at__lte=now)
        .prefetch_related("notification__account__center")
        .order_by("due_at")
        .first()
    )
    if relay_request is not None:
        retry_seconds = min(FIRST_RETRY_SECONDS * 2**relay_request.attempt_count, MAX_RETRY_SECONDS)
        relay_request.due_at = now + timedelta(seconds=retry_seconds)
        relay_request.attempt_count += 1
        relay_request.save(update_fields=["due_at", "attempt_count"])
    return relay_request


def _is_expired(relay_request: RelayRequest) -> bool:
    notification = relay_request.notification
    max_age = MAX_REMINDER_AGE if notification.kind == NotificationKind.REMINDER else MAX_AGE
    return timezone.now() - notification.created_at > max_age


def _post_notification(relay_request: RelayRequest) -> None:
    notification = relay_request.notification
    account = notification.account
    device_sessions = account.device_sessions.filter(
        pk=relay_request.device_session_id, expires_at__gt=timezone.now()
    )
    device_session = device_sessions.first()
    if not (device_session and is_relayed(device_session) and should_alert(notification)):
        return
    serializer = NotificationSerializer(notification, context={"center": account.center})
    response = requests.post(
        settings.PUSH_RELAY_URL,
        json={"pushToken": device_session.push_token, "notification": serializer.data},
        timeout=TIMEOUT_SECONDS,
    )
    if response.status_code == HTTPStatus.GONE:
        device_sessions.filter(push_token=device_session.push_token).update(push_token="")
    else:
        response.raise_for_status()
