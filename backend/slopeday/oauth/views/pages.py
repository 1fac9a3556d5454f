from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.cache import add_never_cache_headers

from slopeday.centers.branding import choose_text_color, get_logo_path
from slopeday.centers.models import Center


def render_center_page(
    request: HttpRequest, center: Center, template_name: str, *, status: int = 200, **context: Any
) -> HttpResponse:
    branding = {
        "center": center,
        "logo_path": get_logo_path(center),
        "brand_text_color": choose_text_color(center.brand_color),
    }
    response = render(request, template_name, {**branding, **context}, status=status)
    add_never_cache_headers(response)
    return response
