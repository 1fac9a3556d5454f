"""Escaped HTML fragments for list columns and templates."""

from typing import Literal

from django.utils.html import format_html
from django.utils.safestring import SafeString

from slopeday.billing.models import Invoice
from slopeday.office.base.links import get_object_url

Tone = Literal["neutral", "primary", "success", "warning", "danger", "info"]


def render_badge(label: str, tone: Tone) -> SafeString:
    return format_html('<span class="badge tone-{}">{}</span>', tone, label)


def render_two_lines(title: object, subtitle: object) -> SafeString:
    return format_html(
        '<span class="row-title">{}</span><span class="row-subtitle">{}</span>', title, subtitle
    )


def append_payment_link(message: str, invoice: Invoice) -> SafeString:
    url = get_object_url(invoice, "payment")
    return format_html('{} <a class="text-link" href="{}">Record a payment</a>', message, url)


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    """Return "1 credit" or "1,200 credits"."""
    noun = singular if count == 1 else plural or f"{singular}s"
    return f"{count:,} {noun}"
