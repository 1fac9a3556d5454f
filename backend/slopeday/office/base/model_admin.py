from collections.abc import Mapping
from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.views.main import PAGE_VAR
from django.db.models import Model, QuerySet
from django.http import HttpRequest
from django.urls import URLPattern, path
from django.utils.html import format_html
from django.utils.safestring import SafeString
from django.views import View
from unfold.admin import ModelAdmin

from slopeday.office.base.filters import CenterRelatedFilter
from slopeday.office.base.links import HeaderButton
from slopeday.office.base.pagination import MAX_PAGE_NUMBER, LookaheadPaginator
from slopeday.office.base.query_values import parse_query_value
from slopeday.office.base.scoping import filter_by_center, get_center
from slopeday.office.base.search import filter_by_search

admin.FieldListFilter.register(
    lambda field: field.is_relation, CenterRelatedFilter, take_priority=True
)


class CenterModelAdmin(ModelAdmin):
    """A read-only list of the center's rows, and the routes of the pages that belong to it.

    The stock add, change, delete and history pages have no route. A key of `list_pages` is served
    at `<url_prefix>/<key>/` and one of `object_pages` at `<url_prefix>/<pk>/<key>/`, except that
    "change", which the rows link to, is served at `<url_prefix>/<pk>/`.
    """

    title: str
    url_prefix: str
    empty_title: str
    empty_message: str
    list_pages: Mapping[str, type[View]] = {}
    object_pages: Mapping[str, type[View]] = {}
    paginator_class = LookaheadPaginator

    change_list_template = "office/list.html"
    empty_value_display = "–"
    list_per_page = 50
    list_max_show_all = 0
    preserve_filters = False
    show_facets = admin.ShowFacets.NEVER
    show_full_result_count = False

    def get_header_buttons(self, request: HttpRequest) -> list[HeaderButton]:
        return []

    def action_checkbox(self, obj: Model) -> SafeString:
        """The label enlarges the touch target."""
        return format_html("<label>{}</label>", super().action_checkbox(obj))

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return filter_by_center(super().get_queryset(request), get_center(request))

    def get_paginator(
        self,
        request: HttpRequest,
        queryset: QuerySet[Any],
        per_page: int,
        *args: Any,
        **kwargs: Any,
    ) -> LookaheadPaginator:
        page_field = forms.IntegerField(min_value=1, max_value=MAX_PAGE_NUMBER)
        page_number = parse_query_value(page_field, request.GET.get(PAGE_VAR)) or 1
        return self.paginator_class(queryset, per_page, page_number)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Any], search_term: str
    ) -> tuple[QuerySet[Any], bool]:
        return filter_by_search(queryset, self.get_search_fields(request), search_term), False

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest | None = None) -> bool:
        # Django allows a lookup on any column, such as `password__startswith`.
        return any(
            lookup in {f"{item}__exact", f"{item}__id__exact"}
            or lookup == getattr(item, "parameter_name", None)
            for item in self.list_filter
        )

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        context: dict[str, Any] = {
            "title": self.title,
            "header_buttons": self.get_header_buttons(request),
            **(extra_context or {}),
        }
        return super().changelist_view(request, context)

    def get_urls(self) -> list[URLPattern]:
        routes: list[tuple[str, str, Any]] = [("changelist", "", self.changelist_view)]
        for page, view_class in self.list_pages.items():
            routes.append((page, f"{page}/", view_class.as_view()))
        for page, view_class in self.object_pages.items():
            route = "<int:pk>/" if page == "change" else f"<int:pk>/{page}/"
            routes.append((page, route, view_class.as_view()))
        return [
            path(
                f"{self.url_prefix}/{route}",
                self.admin_site.admin_view(view),
                name=f"{self.opts.app_label}_{self.opts.model_name}_{page}",
            )
            for page, route, view in routes
        ]

    def has_view_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return True

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
