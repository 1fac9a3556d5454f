from dataclasses import dataclass

from django.db.models import Model
from django.urls import reverse


@dataclass(frozen=True)
class HeaderButton:
    """A link beside a page's title. `icon` is the name of a Material Symbol."""

    label: str
    url: str
    icon: str
    is_primary: bool = False


def get_list_url(model: type[Model], page: str = "changelist", **query: str | int) -> str:
    """Return the URL of the model's list, or of a key of its admin's `list_pages`."""
    return reverse(_build_url_name(model, page), query=query)


def get_object_url(instance: Model, page: str = "change") -> str:
    """Return the URL of a key of `object_pages`. A list's rows link to "change"."""
    return reverse(_build_url_name(type(instance), page), args=[instance.pk])


def _build_url_name(model: type[Model], page: str) -> str:
    return f"admin:{model._meta.app_label}_{model._meta.model_name}_{page}"
