from django.utils import timezone

from slopeday.accounts.models import Account
from slopeday.accounts.services import deactivate_account
from slopeday.bookings.services.account_cancellation import cancel_account_bookings
from slopeday.centers.email_queue import queue_emails
from slopeday.centers.models import QueuedEmail
from slopeday.common.transactions import lock_row, run_in_transaction
from slopeday.deletion.erasure import erase_account_data
from slopeday.deletion.models import DeletionRequest, DeletionRequestState


def create_deletion_request(*, account: Account) -> tuple[DeletionRequest, bool]:
    """Return the account's request and whether this call created it."""
    return DeletionRequest.objects.get_or_create(account=account)


@run_in_transaction
def complete_deletion_request(*, deletion_request: DeletionRequest) -> None:
    """Close the account and erase its data. Repeating the call changes nothing."""
    deletion_request = lock_row(DeletionRequest, deletion_request.pk)
    if deletion_request.state == DeletionRequestState.DONE:
        return
    account = deletion_request.account
    confirmation = _build_confirmation(account)

    cancel_account_bookings(account=account)
    deactivate_account(account=account)
    erase_account_data(account=account)
    queue_emails([confirmation])

    deletion_request.state = DeletionRequestState.DONE
    deletion_request.completed_at = timezone.now()
    deletion_request.save()


def _build_confirmation(account: Account) -> QueuedEmail:
    return QueuedEmail(
        center=account.center,
        recipient=account.email,
        subject="Your data has been deleted",
        paragraphs=[
            f"As you asked, {account.center.name} has closed your account and cancelled its "
            "upcoming lessons. Your details, students, lesson history, cards, messages and "
            "photos have been erased.",
            "The center keeps your invoices and their payments, as the law requires.",
        ],
    )
