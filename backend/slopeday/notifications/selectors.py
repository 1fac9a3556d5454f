from django.conf import settings
from django.db.models import QuerySet

from slopeday.accounts.models import Account, DeviceSession
from slopeday.notifications.models import Notification
from slopeday.notifications.policies import get_hidden_kinds


def list_notifications(*, account: Account) -> QuerySet[Notification]:
    return account.notifications.exclude(kind__in=get_hidden_kinds(account.center))


def count_unread_notifications(*, account: Account) -> int:
    return list_notifications(account=account).filter(read_at=None).count()


def is_relayed(device_session: DeviceSession) -> bool:
    """Return whether the push relay displays this device's notifications."""
    return bool(settings.PUSH_RELAY_URL and device_session.push_token)
