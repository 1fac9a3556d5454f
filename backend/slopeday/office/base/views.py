from functools import cached_property
from typing import Any, Generic

from django.db.models import QuerySet
from django.http import Http404, HttpRequest, HttpResponseBase
from django.shortcuts import get_object_or_404
from django.utils.timezone import localdate
from django.views.generic import TemplateView, View

from slopeday.accounts.models import StaffUser
from slopeday.centers.models import Center
from slopeday.office.base.links import HeaderButton, get_list_url
from slopeday.office.base.scoping import ModelT, filter_by_center, get_center, get_staff_user
from slopeday.office.site import office_site


class OfficeView(View):
    """A view for a center's staff. An operator gets a 404 unless `has_access` is overridden."""

    @property
    def staff_user(self) -> StaffUser:
        return get_staff_user(self.request)

    @property
    def center(self) -> Center:
        return get_center(self.request)

    def has_access(self) -> bool:
        return not self.staff_user.is_operator

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        if not self.has_access():
            raise Http404(f"Staff user {self.staff_user.pk} has no access to {request.path}.")
        return super().dispatch(request, *args, **kwargs)


class ObjectMixin(OfficeView, Generic[ModelT]):
    """Loads the row of `queryset` that the URL names. Another center's row is a 404."""

    queryset: QuerySet[ModelT]

    @cached_property
    def object(self) -> ModelT:
        return get_object_or_404(filter_by_center(self.queryset, self.center), pk=self.kwargs["pk"])

    def has_access(self) -> bool:
        return super().has_access() and self.object is not None


class PageView(OfficeView, TemplateView):
    """A page with the sidebar and a header. Its template extends office/base.html."""

    title = ""

    def get_title(self) -> str:
        return self.title

    def get_subtitle(self) -> str:
        return ""

    def get_back_url(self) -> str | None:
        return None

    def get_header_buttons(self) -> list[HeaderButton]:
        return []

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return {
            **office_site.each_context(self.request),
            "title": self.get_title(),
            "subtitle": self.get_subtitle(),
            "back_url": self.get_back_url(),
            "header_buttons": self.get_header_buttons(),
            "local_date": localdate(),
            **super().get_context_data(**kwargs),
        }


class ObjectPageView(ObjectMixin[ModelT], PageView):
    """The page that a row of a list opens."""

    def get_title(self) -> str:
        return str(self.object)

    def get_back_url(self) -> str:
        return get_list_url(self.queryset.model)
