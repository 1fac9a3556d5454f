"""Keyset pagination.

DRF's CursorPagination steps over rows with equal sort values by offset, so it skips a slot when
another slot with the same start fills up between two pages. This cursor includes the primary key.
"""

from dataclasses import dataclass
from operator import attrgetter
from typing import Generic, TypeVar

from django.core.signing import BadSignature, Signer
from django.db.models import Model, Q, QuerySet

from slopeday.common.errors import ErrorCode, InvalidInputError

RowT = TypeVar("RowT", bound=Model)


@dataclass(frozen=True)
class Page(Generic[RowT]):
    results: list[RowT]
    next: str | None


def get_page(
    queryset: QuerySet[RowT], *, ordering: str, cursor: str | None, limit: int
) -> Page[RowT]:
    """Return the rows after `cursor`. `ordering` is one non-null field, such as "-slot__start"."""
    field = ordering.removeprefix("-")
    comparison, tie_breaker = ("gt", "pk") if field == ordering else ("lt", "-pk")
    signer = Signer(salt=f"cursor:{queryset.model._meta.label}:{ordering}")

    if cursor:
        try:
            value, primary_key = signer.unsign_object(cursor)
        except BadSignature as error:
            raise InvalidInputError(
                ErrorCode.INVALID, "cursor: Must be the `next` value of a page of this list."
            ) from error
        queryset = queryset.filter(
            Q(**{f"{field}__{comparison}": value})
            | Q(**{field: value, f"pk__{comparison}": primary_key})
        )

    rows = list(queryset.order_by(ordering, tie_breaker)[: limit + 1])
    if len(rows) <= limit:
        return Page(results=rows, next=None)
    last_row = rows[limit - 1]
    last_value = attrgetter(field.replace("__", "."))(last_row)
    return Page(results=rows[:limit], next=signer.sign_object([str(last_value), last_row.pk]))
