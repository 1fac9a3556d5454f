"""E-mails with a link to the page on which an account holder chooses a password."""

from collections.abc import Callable, Iterable

from django.conf import settings
from django.contrib.auth.tokens import PasswordResetTokenGenerator
from django.urls import reverse

from slopeday.accounts.attempt_limits import PASSWORD_RESET_LIMIT
from slopeday.accounts.models import Account, AccountStatus
from slopeday.accounts.models.email_user import normalize_email
from slopeday.centers.email_queue import queue_emails
from slopeday.centers.models import Center, QueuedEmail


class AccountTokenGenerator(PasswordResetTokenGenerator):
    key_salt = "slopeday.oauth.AccountTokenGenerator"
    # django-stubs restricts these methods to AUTH_USER_MODEL, but any AbstractBaseUser works.
    make_token: Callable[..., str]
    check_token: Callable[..., bool]


password_token_generator = AccountTokenGenerator()


def invite_accounts(*, accounts: Iterable[Account]) -> None:
    queue_emails(
        _build_email(
            account,
            subject=f"Welcome to {account.center.name}",
            introduction=(
                f"{account.center.name} has set up your account in the Slopeday app, where you "
                "book lessons, follow progress and message the center."
            ),
            instructions=(
                "Choose a password within 3 days. Then open Slopeday, pick the center and sign "
                f"in as {account.email}."
            ),
        )
        for account in accounts
    )


def request_password_reset(*, center: Center, email: str) -> None:
    """Queue a reset link if `email` has an active account, without revealing whether it has."""
    if not PASSWORD_RESET_LIMIT.consume_attempt(realm=center.tenant_id, email=email):
        return
    accounts = center.accounts.filter(email=normalize_email(email), status=AccountStatus.ACTIVE)
    queue_emails(
        _build_email(
            account,
            subject="Reset your password",
            introduction=f"Someone asked to reset your Slopeday password at {center.name}.",
            instructions=(
                "The link works once, for 3 days. If it wasn’t you, ignore this e-mail and your "
                "password stays as it is."
            ),
        )
        for account in accounts
    )


def _build_email(
    account: Account, *, subject: str, introduction: str, instructions: str
) -> QueuedEmail:
    # The token is in the query string, which the access logs leave out.
    path = reverse(
        "set-password",
        args=[account.center.tenant_id, account.pk],
        query={"token": password_token_generator.make_token(account)},
    )
    return QueuedEmail(
        center=account.center,
        recipient=account.email,
        subject=subject,
        paragraphs=[f"Hello {account.name},", introduction, instructions],
        button_label="Choose a password",
        button_url=f"{settings.PUBLIC_URL}{path}",
    )
