"""Restricts everything that staff read or choose to their own center."""

from functools import cache
from typing import TypeVar

from django.core.exceptions import ImproperlyConfigured
from django.db.models import Model, QuerySet
from django.http import Http404, HttpRequest

from slopeday.accounts.models import StaffUser
from slopeday.centers.models import Center

ModelT = TypeVar("ModelT", bound=Model)

# The foreign keys that lead to a row's center, shortest path first.
OWNER_FIELD_NAMES = ["center", "account", "slot", "invoice", "student", "booking"]


def get_staff_user(request: HttpRequest) -> StaffUser:
    assert isinstance(request.user, StaffUser)
    return request.user


def get_center(request: HttpRequest) -> Center:
    center = get_staff_user(request).center
    if center is None:
        raise Http404("An operator has no center.")
    return center


def filter_by_center(queryset: QuerySet[ModelT], center: Center) -> QuerySet[ModelT]:
    return queryset.filter(**{_build_center_lookup(queryset.model): center.pk})


@cache
def _build_center_lookup(model: type[Model]) -> str:
    if model is Center:
        return "pk"
    related_models = {field.name: field.related_model for field in model._meta.fields}
    for name in OWNER_FIELD_NAMES:
        if name in related_models:
            return f"{name}__{_build_center_lookup(related_models[name])}"
    raise ImproperlyConfigured(f"{model.__name__} has none of the fields {OWNER_FIELD_NAMES}.")
