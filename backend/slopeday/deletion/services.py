from slopeday.accounts.models import Account
from slopeday.deletion.models import DeletionRequest


def create_deletion_request(*, account: Account) -> tuple[DeletionRequest, bool]:
    """Return the account's request and whether this call created it."""
    return DeletionRequest.objects.get_or_create(account=account)
