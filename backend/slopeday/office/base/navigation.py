from collections.abc import Callable
from dataclasses import dataclass

from django.db import models
from django.urls import reverse

from slopeday.centers.models import Center


class NavigationGroup(models.IntegerChoices):
    """The sidebar's groups in order. Only an operator sees OPERATOR, and sees no other."""

    OPERATOR = 0, ""
    DESK = 1, ""
    LESSONS = 2, "Ski school"
    CUSTOMERS = 3, "Customers"
    BILLING = 4, "Cards and billing"
    SETTINGS = 5, "Settings"


@dataclass(frozen=True)
class NavigationItem:
    """A sidebar link. `icon` is the name of a Material Symbol."""

    title: str
    icon: str
    url_name: str
    group: NavigationGroup
    position: int
    get_badge_count: Callable[[Center], int] | None = None

    @property
    def url(self) -> str:
        return reverse(f"admin:{self.url_name}")
