from unittest.mock import Mock

import pytest
from django.db import OperationalError, transaction

from slopeday.centers.models import Center
from slopeday.common.errors import NotFoundError
from slopeday.common.transactions import MYSQL_DEADLOCK_ERROR, lock_row, run_in_transaction


@pytest.fixture
def deadlocking_service(transactional_db):
    """A service whose first call ends in a deadlock."""
    service = Mock(side_effect=[OperationalError(MYSQL_DEADLOCK_ERROR, "Deadlock"), "result"])
    return run_in_transaction(lambda: service())


def test_deadlock_is_retried(deadlocking_service):
    assert deadlocking_service() == "result"


def test_deadlock_is_not_retried_inside_an_outer_transaction(deadlocking_service):
    with pytest.raises(OperationalError), transaction.atomic():
        deadlocking_service()


def test_locking_a_deleted_row_is_not_found(center):
    Center.objects.all().delete()

    with pytest.raises(NotFoundError):
        lock_row(Center, center.pk)
