from collections.abc import Callable
from functools import wraps
from typing import Any

from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect
from django.template.response import SimpleTemplateResponse
from django.urls import URLPattern, include, path
from django.utils import timezone
from django.views import View
from unfold.sites import UnfoldAdminSite

from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.base.scoping import get_staff_user

ViewFunction = Callable[..., HttpResponseBase]


class OfficeSite(UnfoldAdminSite):
    """Routes only what the sections register, so no stock page can bypass a service."""

    def __init__(self) -> None:
        super().__init__()
        self._page_patterns: list[URLPattern] = []
        self._navigation_items: list[NavigationItem] = []

    def register_page(
        self, route: str, view_class: type[View[Any]], *, name: str, is_public: bool = False
    ) -> None:
        """Route a page that belongs to no model's list."""
        view = view_class.as_view()
        self._page_patterns.append(
            path(route, view if is_public else self.admin_view(view), name=name)
        )

    def register_navigation_item(self, item: NavigationItem) -> None:
        self._navigation_items.append(item)
        self._navigation_items.sort(key=lambda item: (item.group, item.position))

    def get_urls(self) -> list[Any]:
        return [
            path("", self.admin_view(self._redirect_to_first_page), name="index"),
            path("jsi18n/", self.admin_view(self.i18n_javascript, cacheable=True), name="jsi18n"),
            *self._page_patterns,
            *(path("", include(model_admin.urls)) for model_admin in self._registry.values()),
        ]

    def admin_view(self, view: ViewFunction, cacheable: bool = False) -> Any:
        protected_view = super().admin_view(_run_in_center_zone(view), cacheable)

        @wraps(protected_view)
        def handle_request(request: HttpRequest, **kwargs: Any) -> HttpResponseBase:
            # htmx would follow the redirect and insert the sign-in page into the current one.
            if "HX-Request" in request.headers and not self.has_permission(request):
                return HttpResponse(status=401, headers={"HX-Refresh": "true"})
            return protected_view(request, **kwargs)

        return handle_request

    def get_app_list(self, request: HttpRequest, app_label: str | None = None) -> list[Any]:
        return []

    def get_sidebar_list(self, request: HttpRequest) -> list[dict[str, Any]]:
        center = get_staff_user(request).center
        return [
            {
                "item": item,
                "is_current": request.path.startswith(item.url),
                "badge": item.format_badge(center),
            }
            for item in self._list_navigation_items(request)
        ]

    def _list_navigation_items(self, request: HttpRequest) -> list[NavigationItem]:
        is_operator = get_staff_user(request).is_operator
        return [
            item
            for item in self._navigation_items
            if (item.group == NavigationGroup.OPERATOR) == is_operator
        ]

    def _redirect_to_first_page(self, request: HttpRequest) -> HttpResponse:
        return redirect(self._list_navigation_items(request)[0].url)


def _run_in_center_zone(view: ViewFunction) -> ViewFunction:
    @wraps(view)
    def run_view(request: HttpRequest, **kwargs: Any) -> HttpResponseBase:
        center = get_staff_user(request).center
        with timezone.override(center.zone if center else None):
            response = view(request, **kwargs)
            # Django would render the template after the override has ended.
            return response.render() if isinstance(response, SimpleTemplateResponse) else response

    return run_view


office_site = OfficeSite()
