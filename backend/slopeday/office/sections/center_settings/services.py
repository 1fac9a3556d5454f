from django.db import transaction

from slopeday.accounts.events import get_center_group, request_access_check
from slopeday.centers.models import Center
from slopeday.common.transactions import lock_row, run_in_transaction


@run_in_transaction
def save_center_settings(*, center: Center) -> None:
    stored_center = lock_row(Center, center.pk)
    center.save()
    if stored_center.logo and stored_center.logo != center.logo:
        transaction.on_commit(lambda: stored_center.logo.delete(save=False), robust=True)
    if set(stored_center.features) != set(center.features):
        request_access_check(group=get_center_group(center.pk))
