"""Settings of django-unfold, the back office's theme."""

from collections.abc import Callable
from typing import Any

from django.http import HttpRequest
from django.templatetags.static import static


def defer_static_url(path: str) -> Callable[[HttpRequest], str]:
    """The static file storage cannot be used while the settings load."""
    return lambda request: static(path)


UNFOLD: dict[str, Any] = {
    "SITE_TITLE": "Slopeday back office",
    "SITE_FAVICONS": [
        {"rel": "icon", "type": "image/svg+xml", "href": defer_static_url("office/mark.svg")}
    ],
    "BORDER_RADIUS": "14px",
    "STYLES": [
        defer_static_url("fonts/dm-sans.css"),
        defer_static_url("office/tokens.css"),
        defer_static_url("office/base.css"),
        defer_static_url("office/controls.css"),
        defer_static_url("office/cards.css"),
        defer_static_url("office/rows.css"),
        defer_static_url("office/status.css"),
        defer_static_url("office/layout.css"),
        defer_static_url("office/sidebar.css"),
        defer_static_url("office/forms.css"),
        defer_static_url("office/lookup.css"),
        defer_static_url("office/lists.css"),
        defer_static_url("office/today.css"),
        defer_static_url("office/lessons.css"),
        defer_static_url("office/publishing.css"),
        defer_static_url("office/roster.css"),
    ],
    "COLORS": {
        "base": {
            "50": "#f8fafc",
            "100": "#f1f5f9",
            "200": "#e2e8f0",
            "300": "#cbd5e1",
            "400": "#a3b1c5",
            "500": "#58677d",
            "600": "#475569",
            "700": "#334155",
            "800": "#1e293b",
            "900": "#0f172a",
            "950": "#020617",
        },
        "primary": {
            "50": "#fff7ed",
            "100": "#fff1e7",
            "200": "#fed7aa",
            "300": "#fdba74",
            "400": "#fb923c",
            "500": "#f97316",
            "600": "#c2410c",
            "700": "#b93c0b",
            "800": "#9a3412",
            "900": "#7c2d12",
            "950": "#431407",
        },
    },
}
