import hashlib
import json
from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from django.db import IntegrityError
from django.db.models import Model
from django.utils import timezone

from slopeday.accounts.models import Account
from slopeday.bookings.models import IdempotencyKey
from slopeday.common.errors import ErrorCode, ServiceError

ModelT = TypeVar("ModelT", bound=Model)

KEY_LIFETIME = timedelta(days=7)


def create_rows_once(
    *,
    model: type[ModelT],
    account: Account,
    key: str | None,
    payload: object,
    create_rows: Callable[[], list[ModelT]],
) -> list[ModelT]:
    """Call `create_rows`, or return the rows that `key` has created before.

    The caller's transaction must hold the locks on the students in `payload`, so that a concurrent
    replay waits for the first request. A refusal rolls back and leaves the key unused.
    """
    if not key:
        return create_rows()
    key_hash = _compute_hash(key)
    request_hash = _compute_hash([model._meta.label, payload])

    stored_key = IdempotencyKey.objects.filter(account=account, key_hash=key_hash).first()
    if stored_key:
        if stored_key.request_hash != request_hash:
            raise _build_reuse_error()
        return list(model._default_manager.filter(pk__in=stored_key.created_ids).order_by("pk"))

    rows = create_rows()
    try:
        IdempotencyKey.objects.create(
            account=account,
            key_hash=key_hash,
            request_hash=request_hash,
            created_ids=[row.pk for row in rows],
        )
    except IntegrityError as error:
        # A concurrent request did not wait for the same students, so its payload differs.
        raise _build_reuse_error() from error
    return rows


def delete_expired_keys() -> None:
    IdempotencyKey.objects.filter(created_at__lt=timezone.now() - KEY_LIFETIME).delete()


def _compute_hash(value: object) -> str:
    return hashlib.sha256(json.dumps(value, sort_keys=True).encode()).hexdigest()


def _build_reuse_error() -> ServiceError:
    return ServiceError(
        ErrorCode.IDEMPOTENCY_KEY_REUSED, "Idempotency-Key was already used for another request."
    )
