from collections.abc import Callable
from typing import TypeVar

from django.db.models import Model, QuerySet

from slopeday.common.transactions import run_in_transaction

RowT = TypeVar("RowT", bound=Model)

BATCH_SIZE = 200


def process_in_batches(
    pending_rows: QuerySet[RowT], process_batch: Callable[[list[RowT]], None]
) -> None:
    """Pass locked batches to `process_batch`, which must remove them from `pending_rows`.

    Each batch is one transaction. A concurrent worker skips its rows, so none is processed twice.
    """

    @run_in_transaction
    def process_next_batch() -> int:
        rows = list(pending_rows.select_for_update(skip_locked=True)[:BATCH_SIZE])
        if rows:
            process_batch(rows)
        return len(rows)

    while process_next_batch() == BATCH_SIZE:
        pass
