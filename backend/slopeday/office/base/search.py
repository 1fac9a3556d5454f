from collections.abc import Sequence

from django.contrib.admin.utils import lookup_spawns_duplicates
from django.db.models import Exists, OuterRef, Q, QuerySet

from slopeday.office.base.scoping import ModelT

MAX_SEARCH_WORD_COUNT = 6


def filter_by_search(
    queryset: QuerySet[ModelT], field_names: Sequence[str], search_term: str
) -> QuerySet[ModelT]:
    """Keep each row, once, in which every word of `search_term` occurs in one of `field_names`."""
    model = queryset.model
    # E-mail columns hold lower case and compare case-sensitively.
    for word in search_term.lower().split()[:MAX_SEARCH_WORD_COUNT]:
        word_condition = Q()
        for field_name in field_names:
            condition = Q(**{f"{field_name}__icontains": word})
            if lookup_spawns_duplicates(model._meta, field_name):
                condition = Q(Exists(model._default_manager.filter(condition, pk=OuterRef("pk"))))
            word_condition |= condition
        queryset = queryset.filter(word_condition)
    return queryset
