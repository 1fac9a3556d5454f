"""Settings of django-unfold, the back office's theme."""

from typing import Any

UNFOLD: dict[str, Any] = {"SITE_TITLE": "Slopeday"}
