"""A center's logo and colors, for the API, hosted pages, e-mails, PDFs and wallet passes."""

from pathlib import PurePosixPath

from django.conf import settings
from django.urls import reverse
from PIL import ImageColor

from slopeday.centers.models import Center

WHITE = "#ffffff"
BLACK = "#000000"
# The luminance at which white text falls below the WCAG contrast ratio of 4.5.
MAX_LUMINANCE_FOR_WHITE_TEXT = 1.05 / 4.5 - 0.05


def get_logo_path(center: Center) -> str | None:
    """Return the logo's URL path, which changes with the file so that clients can cache it."""
    if not center.logo.name:
        return None
    return reverse("center-logo", args=[center.pk, PurePosixPath(center.logo.name).name])


def get_logo_url(center: Center) -> str | None:
    path = get_logo_path(center)
    return f"{settings.PUBLIC_URL}{path}" if path else None


def choose_text_color(background_color: str) -> str:
    red, green, blue = (
        _linearize_channel(channel) for channel in ImageColor.getrgb(background_color)
    )
    luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue
    return WHITE if luminance <= MAX_LUMINANCE_FOR_WHITE_TEXT else BLACK


def _linearize_channel(srgb_channel: int) -> float:
    value = srgb_channel / 255
    return value / 12.92 if value <= 0.04045 else float(((value + 0.055) / 1.055) ** 2.4)
