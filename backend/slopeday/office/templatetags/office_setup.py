from dataclasses import dataclass
from typing import Any

from django import template
from django.urls import reverse

from slopeday.accounts.models import Account
from slopeday.centers.models import Center, Level
from slopeday.lessons.models import Instructor, Slot
from slopeday.office.base.links import get_list_url

register = template.Library()


@dataclass(frozen=True)
class SetupStep:
    title: str
    url: str
    is_done: bool


@register.inclusion_tag("office/parts/setup_checklist.html")
def show_setup_checklist(center: Center) -> dict[str, Any]:
    """Show the first steps of a new center until all are done."""
    steps = [
        SetupStep(
            "Add your address, logo and payment details",
            reverse("admin:center_settings"),
            bool(center.address),
        ),
        SetupStep("Add your levels", get_list_url(Level), center.levels.exists()),
        SetupStep("Add your instructors", get_list_url(Instructor), center.instructors.exists()),
        SetupStep("Publish your first lessons", get_list_url(Slot), center.slots.exists()),
        SetupStep("Invite or import families", get_list_url(Account), center.accounts.exists()),
    ]
    return {"steps": steps, "done_count": sum(step.is_done for step in steps)}
