from slopeday.billing.models import InvoiceCounter


def allocate_number(*, center_id: int, prefix: str) -> str:
    """Return the series' next number. The counter stays locked, so a rollback leaves no gap."""
    counters = InvoiceCounter.objects.filter(center_id=center_id, prefix=prefix)
    if not counters.exists():
        # An upsert, because concurrent inserts that fail as duplicates keep shared locks on the
        # row and then deadlock on the exclusive lock.
        InvoiceCounter.objects.bulk_create(
            [InvoiceCounter(center_id=center_id, prefix=prefix)],
            update_conflicts=True,
            update_fields=["prefix"],
        )
    counter = counters.select_for_update().get()
    counter.last_number += 1
    counter.save(update_fields=["last_number"])
    return f"{prefix}-{counter.last_number:04d}"
