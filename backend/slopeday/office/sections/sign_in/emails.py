from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils.encoding import force_bytes
from django.utils.http import urlsafe_base64_encode

from slopeday.accounts.models import StaffUser


def send_password_link(*, staff_user: StaffUser) -> None:
    """E-mail a single-use link that sets the password. Raises OSError if sending fails."""
    # The token is in the query string, which the access logs leave out.
    path = reverse(
        "admin:password_set",
        args=[urlsafe_base64_encode(force_bytes(staff_user.pk))],
        query={"token": default_token_generator.make_token(staff_user)},
    )
    context = {"staff_user": staff_user, "url": f"{settings.PUBLIC_URL}{path}"}
    send_mail(
        subject="Choose your password for the Slopeday back office",
        message=render_to_string("office/sign_in/password_email.txt", context),
        from_email=None,
        recipient_list=[staff_user.email],
    )
