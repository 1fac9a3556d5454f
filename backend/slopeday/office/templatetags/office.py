from datetime import datetime
from typing import Any

from django import template
from django.db.models import Model
from django.forms import BaseForm, BoundField
from django.utils import timezone

from slopeday.common.dates import format_date, format_local_datetime
from slopeday.common.money import format_money
from slopeday.office.base import badges
from slopeday.office.base.display import format_count
from slopeday.office.base.history import list_history
from slopeday.office.base.links import get_object_url

register = template.Library()

register.filter("account_badge", badges.render_account_badge)
register.filter("invoice_badge", badges.render_invoice_badge)
register.filter("punch_card_badge", badges.render_punch_card_badge)
register.filter("rental_card_badge", badges.render_rental_card_badge)
register.filter("count_of", format_count)
register.filter("long_date", format_date)
register.filter("money", format_money)
register.filter("object_url", get_object_url)


@register.filter("local_datetime")
def format_center_datetime(instant: datetime) -> str:
    return format_local_datetime(instant, timezone.get_current_timezone())


@register.filter("fieldsets")
def list_fieldsets(form: BaseForm) -> list[tuple[str, list[BoundField]]]:
    if fieldsets := getattr(form, "fieldsets", None):
        return [(heading, [form[name] for name in names]) for heading, names in fieldsets.items()]
    return [("", form.visible_fields())] if form.visible_fields() else []


@register.inclusion_tag("office/parts/history.html")
def show_history(instance: Model) -> dict[str, Any]:
    return {"entries": list_history(instance)}
