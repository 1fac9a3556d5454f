from collections.abc import Sequence
from dataclasses import dataclass
from email.utils import formataddr, parseaddr

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from slopeday.centers.branding import choose_text_color, get_logo_url
from slopeday.centers.models import Center
from slopeday.common.text import collapse_whitespace


@dataclass(frozen=True)
class EmailButton:
    label: str
    url: str


def send_center_email(
    *,
    center: Center,
    recipient: str,
    subject: str,
    paragraphs: Sequence[str],
    button: EmailButton | None = None,
) -> None:
    """Send a text and HTML e-mail in the center's branding. Raises OSError if sending fails."""
    context = {
        "center": center,
        "logo_url": get_logo_url(center),
        "brand_text_color": choose_text_color(center.brand_color),
        "subject": subject,
        "paragraphs": paragraphs,
        "button": button,
    }
    _, sender_address = parseaddr(settings.DEFAULT_FROM_EMAIL)
    email = EmailMultiAlternatives(
        subject=collapse_whitespace(subject),
        body=render_to_string("emails/message.txt", context),
        from_email=formataddr((collapse_whitespace(center.name), sender_address)),
        to=[recipient],
        reply_to=[center.email],
    )
    email.attach_alternative(render_to_string("emails/message.html", context), "text/html")
    email.send()
