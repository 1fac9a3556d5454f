"""Transactions and row locks.

Take locks before any insert and always in this order: students, slots, lesson requests, bookings,
punch cards, invoices, invoice counter. docs/architecture.md gives the reasons.
"""

from collections.abc import Callable, Iterable
from typing import ParamSpec, TypeVar

from django.db import OperationalError, connection, transaction
from django.db.models import Model
from tenacity import retry, retry_if_exception, stop_after_attempt, wait_random

from slopeday.common.errors import ErrorCode, NotFoundError

Params = ParamSpec("Params")
ResultT = TypeVar("ResultT")
ModelT = TypeVar("ModelT", bound=Model)

MYSQL_DEADLOCK_ERROR = 1213


def run_in_transaction(service: Callable[Params, ResultT]) -> Callable[Params, ResultT]:
    """Run `service` in a transaction, and again if MySQL rolls that back to end a deadlock."""
    return retry(
        retry=retry_if_exception(_is_retryable_deadlock),
        stop=stop_after_attempt(4),
        wait=wait_random(max=0.05),
        reraise=True,
    )(transaction.atomic(service))


def _is_retryable_deadlock(error: BaseException) -> bool:
    # A deadlock rolls back the whole transaction, so only the outermost service can retry.
    return (
        isinstance(error, OperationalError)
        and error.args[0] == MYSQL_DEADLOCK_ERROR
        and not connection.in_atomic_block
    )


def lock_rows(model: type[ModelT], primary_keys: Iterable[int]) -> dict[int, ModelT]:
    """Lock rows in ascending order, with no joins, and return their current values by key."""
    rows = model._default_manager.select_for_update().filter(pk__in=set(primary_keys))
    return {row.pk: row for row in rows.order_by("pk")}


def lock_row(model: type[ModelT], primary_key: int) -> ModelT:
    row = lock_rows(model, [primary_key]).get(primary_key)
    if row is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"{model.__name__} {primary_key} was deleted.")
    return row
