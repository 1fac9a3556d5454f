from collections.abc import Sequence

from django.contrib.admin.utils import lookup_spawns_duplicates
from django.db.models import Q, QuerySet

from slopeday.office.base.scoping import ModelT

MAX_SEARCH_WORD_COUNT = 6


def split_search_term(search_term: str) -> list[str]:
    # E-mail columns hold lower case and compare case-sensitively.
    return search_term.lower().split()[:MAX_SEARCH_WORD_COUNT]


def filter_by_search(
    queryset: QuerySet[ModelT], field_names: Sequence[str], search_term: str
) -> QuerySet[ModelT]:
    """Keep each row, once, in which every word of `search_term` occurs in one of `field_names`."""
    model = queryset.model
    for word in split_search_term(search_term):
        word_condition = Q()
        for field_name in field_names:
            condition = Q(**{f"{field_name}__icontains": word})
            if lookup_spawns_duplicates(model._meta, field_name):
                condition = Q(pk__in=model._default_manager.filter(condition))
            word_condition |= condition
        queryset = queryset.filter(word_condition)
    return queryset
