from slopeday.accounts.tokens import create_device_session
from slopeday.notifications.models import NotificationKind
from slopeday.notifications.services import create_notification, set_push_token


def notify_account(account, kind=NotificationKind.INVOICE_ISSUED, **overrides):
    fields = {"title": "New invoice", "body": "€68.00 is due.", **overrides}
    create_notification(account=account, kind=kind, **fields)
    return account.notifications.latest("created_at", "pk")


def create_push_device(account, push_token="token-1"):
    device_session = create_device_session(account=account)
    set_push_token(device_session=device_session, push_token=push_token)
    return device_session
