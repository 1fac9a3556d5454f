from typing import Any

from django.core.paginator import Page, Paginator
from django.db.models import QuerySet
from django.utils.functional import cached_property

LOOKAHEAD_PAGE_COUNT = 10
MAX_PAGE_NUMBER = 1_000_000


class LookaheadPaginator(Paginator[Any]):
    """Counts only up to a few pages past `page_number`, as a full count reads every row."""

    def __init__(self, queryset: QuerySet[Any], per_page: int, page_number: int) -> None:
        super().__init__(queryset, per_page)
        self.queryset = queryset
        self.count_limit = (page_number - 1 + LOOKAHEAD_PAGE_COUNT) * per_page

    @cached_property
    def count(self) -> int:
        return self.queryset.order_by()[: self.count_limit + 1].count()

    @property
    def is_count_exact(self) -> bool:
        return self.count <= self.count_limit


class RelatedOrderPaginator(LookaheadPaginator):
    """For a list that is ordered by a related row's column, and then by its own.

    MySQL sorts the whole list for an ORDER BY that spans two tables. The first column alone can
    use an index, so a first query finds its values up to the end of the page.
    """

    def page(self, number: int | str) -> Page[Any]:
        number = self.validate_number(number)
        end_index = number * self.per_page
        ordering = str(self.queryset.query.order_by[0])
        field = ordering.removeprefix("-")
        values = list(self.queryset.order_by(ordering).values_list(field, flat=True)[:end_index])
        rows = self.queryset.filter(**{f"{field}__in": set(values)})
        return Page(rows[end_index - self.per_page : end_index], number, self)
