from collections.abc import Iterator
from typing import Any

from django.contrib import admin
from django.contrib.admin.views.main import ChangeList
from django.db.models import Q, QuerySet
from django.http import HttpRequest

from slopeday.centers.models import Center
from slopeday.office.base.scoping import filter_by_center, get_center


class ChipFilter(admin.SimpleListFilter):
    """A row of chips. The first of `labels` is selected until staff choose another."""

    title = "status"
    parameter_name = "status"
    labels: dict[str, str]

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return list(self.labels.items())

    def value(self) -> str:
        value = super().value()
        return value if value in self.labels else next(iter(self.labels))

    def choices(self, changelist: ChangeList) -> Iterator[Any]:
        _stock_all_choice, *choices = super().choices(changelist)
        return iter(choices)


class ConditionFilter(ChipFilter):
    def build_conditions(self, center: Center) -> dict[str, Q]:
        """Return the condition for each key of `labels`."""
        raise NotImplementedError

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        return queryset.filter(self.build_conditions(get_center(request))[self.value()])


class CenterRelatedFilter(admin.RelatedFieldListFilter):
    """Replaces the stock foreign key filter, which lists the rows of every center."""

    template = "office/parts/select_filter.html"

    def field_choices(self, field: Any, request: HttpRequest, model_admin: Any) -> list[Any]:
        rows = filter_by_center(field.related_model._default_manager.all(), get_center(request))
        return [(row.pk, str(row)) for row in rows]
