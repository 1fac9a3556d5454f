from datetime import UTC, datetime, tzinfo


def resolve_local_datetime(local_datetime: datetime, zone: tzinfo) -> datetime:
    """Return a wall-clock time in UTC. An ambiguous or skipped time gives the later instant."""
    return max(
        local_datetime.replace(tzinfo=zone, fold=0).astimezone(UTC),
        local_datetime.replace(tzinfo=zone, fold=1).astimezone(UTC),
    )
