from collections.abc import Iterable

from slopeday.accounts.models import Account, AccountStatus, Student
from slopeday.accounts.services import create_account, revoke_device_sessions
from slopeday.centers.models import Center
from slopeday.common.transactions import lock_row, run_in_transaction
from slopeday.oauth.invitations import invite_accounts


@run_in_transaction
def invite_family(
    *, center: Center, email: str, name: str, phone: str, students: Iterable[Student]
) -> Account:
    """Create an account with the unsaved `students` and e-mail its invitation."""
    account = create_account(center=center, email=email, name=name, phone=phone)
    for student in students:
        student.account = account
        student.save()
    invite_accounts(accounts=[account])
    return account


@run_in_transaction
def update_account(*, account: Account, email: str, name: str, phone: str) -> None:
    """A new `email` resets the sign-in, because the old address may have been someone else's."""
    account = lock_row(Account, account.pk)
    is_email_changed = email != account.email
    account.email, account.name, account.phone = email, name, phone
    if is_email_changed:
        account.set_unusable_password()
        revoke_device_sessions(device_sessions=account.device_sessions.all())
        account.authorization_codes.all().delete()
    account.save()
    if is_email_changed and account.status == AccountStatus.ACTIVE:
        invite_accounts(accounts=[account])
