from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from django.db import models
from django.urls import reverse

from slopeday.centers.models import Center

MAX_BADGE_COUNT = 99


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
    list_badge_rows: Callable[[Center], models.QuerySet[Any]] | None = None

    @property
    def url(self) -> str:
        return reverse(f"admin:{self.url_name}")

    def format_badge(self, center: Center | None) -> str:
        if center is None or self.list_badge_rows is None:
            return ""
        # Every page shows the badges, so the count stops at the limit.
        row_count = self.list_badge_rows(center).order_by()[: MAX_BADGE_COUNT + 1].count()
        return f"{MAX_BADGE_COUNT}+" if row_count > MAX_BADGE_COUNT else str(row_count or "")
