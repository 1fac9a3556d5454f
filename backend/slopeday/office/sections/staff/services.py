from slopeday.accounts.models import StaffUser
from slopeday.common.errors import ErrorCode, UnavailableError
from slopeday.common.transactions import run_in_transaction
from slopeday.office.sections.sign_in.emails import send_password_link


@run_in_transaction
def invite_staff_user(*, staff_user: StaffUser) -> None:
    """Save `staff_user` with no password, which voids earlier links, and e-mail a new link."""
    staff_user.set_unusable_password()
    staff_user.save()
    try:
        send_password_link(staff_user=staff_user)
    except OSError as error:
        raise UnavailableError(ErrorCode.UNAVAILABLE, f"Sending failed: {error}") from error
