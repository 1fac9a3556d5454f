from django.contrib.auth.hashers import make_password
from django.db.models import QuerySet

from slopeday.accounts.events import get_account_group, request_access_check
from slopeday.accounts.models import Account, AccountStatus, DeviceSession
from slopeday.centers.models import Center
from slopeday.common.transactions import run_in_transaction


def create_account(*, center: Center, email: str, name: str, phone: str = "") -> Account:
    """Create an account that can sign in once its holder has chosen a password."""
    return Account.objects.create(
        center=center, email=email, name=name, phone=phone, password=make_password(None)
    )


def activate_account(*, account: Account) -> None:
    account.status = AccountStatus.ACTIVE
    account.save(update_fields=["status"])


@run_in_transaction
def deactivate_account(*, account: Account) -> None:
    account.status = AccountStatus.INACTIVE
    account.save(update_fields=["status"])
    revoke_device_sessions(device_sessions=account.device_sessions.all())


@run_in_transaction
def change_password(*, account: Account, password: str) -> None:
    account.set_password(password)
    account.save(update_fields=["password"])
    revoke_device_sessions(device_sessions=account.device_sessions.all())


def revoke_device_sessions(*, device_sessions: QuerySet[DeviceSession]) -> None:
    account_ids = set(device_sessions.values_list("account_id", flat=True))
    device_sessions.delete()
    for account_id in account_ids:
        request_access_check(group=get_account_group(account_id))
