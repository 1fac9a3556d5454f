"""One function per delivery channel.

Each rechecks that the notification is still to be sent, and raises if a retry could succeed.
"""

import logging
from http import HTTPStatus
from smtplib import SMTPRecipientsRefused

import requests
from django.conf import settings
from django.utils import timezone

from slopeday.centers.emails import send_center_email
from slopeday.notifications.models import Delivery
from slopeday.notifications.policies import should_alert, should_email
from slopeday.notifications.selectors import is_relayed
from slopeday.notifications.serializers import NotificationSerializer

logger = logging.getLogger(__name__)

MIN_PERMANENT_SMTP_CODE = 500
RELAY_TIMEOUT_SECONDS = 5


def send_email(delivery: Delivery) -> None:
    notification = delivery.notification
    if not should_email(notification):
        return
    account = notification.account
    try:
        send_center_email(
            center=account.center,
            recipient=account.email,
            subject=notification.title,
            paragraphs=[
                f"Hello {account.name},",
                *filter(None, notification.body.splitlines()),
                "Open the Slopeday app for the details.",
            ],
        )
    except SMTPRecipientsRefused as error:
        [(smtp_code, _)] = error.recipients.values()
        if smtp_code < MIN_PERMANENT_SMTP_CODE:
            raise
        logger.warning("SMTP code %s for the address of account %s.", smtp_code, account.pk)


def send_to_relay(delivery: Delivery) -> None:
    notification = delivery.notification
    account = notification.account
    device_sessions = account.device_sessions.filter(
        pk__in=[delivery.device_session_id], expires_at__gt=timezone.now()
    )
    device_session = device_sessions.first()
    if not (device_session and is_relayed(device_session) and should_alert(notification)):
        return
    serializer = NotificationSerializer(notification, context={"center": account.center})
    response = requests.post(
        settings.PUSH_RELAY_URL,
        json={"pushToken": device_session.push_token, "notification": serializer.data},
        timeout=RELAY_TIMEOUT_SECONDS,
    )
    if response.status_code == HTTPStatus.GONE:
        device_sessions.filter(push_token=device_session.push_token).update(push_token="")
    else:
        response.raise_for_status()
