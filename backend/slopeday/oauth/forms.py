import re
from typing import Any

from django import forms
from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.contrib.auth.password_validation import validate_password

from slopeday.accounts.attempt_limits import SIGN_IN_LIMIT
from slopeday.accounts.models import Account
from slopeday.accounts.models.email_user import normalize_email
from slopeday.centers.models import Center
from slopeday.oauth.models import MAX_REDIRECT_URI_LENGTH


class AuthorizationRequestForm(forms.Form):
    """The query string with which the app opens the hosted page."""

    client_id = forms.ChoiceField(choices=[(settings.OAUTH_CLIENT_ID, "")])
    redirect_uri = forms.CharField(max_length=MAX_REDIRECT_URI_LENGTH, strip=False)
    response_type = forms.ChoiceField(choices=[("code", "")])
    code_challenge = forms.RegexField(r"^[A-Za-z0-9_-]{43}\Z")
    code_challenge_method = forms.ChoiceField(choices=[("S256", "")])
    state = forms.CharField(required=False, max_length=128, strip=False)

    def clean_redirect_uri(self) -> str:
        redirect_uri: str = self.cleaned_data["redirect_uri"]
        patterns = settings.OAUTH_REDIRECT_URI_PATTERNS
        if not any(re.fullmatch(pattern, redirect_uri) for pattern in patterns):
            raise forms.ValidationError("redirect_uri is not registered.")
        return redirect_uri


class EmailForm(forms.Form):
    email = forms.EmailField(
        label="E-mail",
        widget=forms.EmailInput({"autocomplete": "username", "autocapitalize": "none"}),
        error_messages={"invalid": "Enter an e-mail address such as name@example.com."},
    )


class SignInForm(EmailForm):
    password = forms.CharField(
        strip=False,
        max_length=256,
        widget=forms.PasswordInput({"autocomplete": "current-password"}),
    )

    def __init__(self, *args: Any, center: Center, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.center = center

    def clean(self) -> None:
        if self.errors:
            return
        email = self.cleaned_data["email"]
        if not SIGN_IN_LIMIT.consume_attempt(realm=self.center.tenant_id, email=email):
            raise forms.ValidationError(
                "Too many attempts. Try again in 15 minutes, or reset your password."
            )
        self.cleaned_data["account"] = self._authenticate_account(email)
        SIGN_IN_LIMIT.reset_attempts(realm=self.center.tenant_id, email=email)

    def _authenticate_account(self, email: str) -> Account:
        account = self.center.accounts.filter(email=normalize_email(email)).first()
        # Checking an unusable password takes as long as a real one, so timing reveals no address.
        account = account or Account(password=make_password(None))
        if not account.check_password(self.cleaned_data["password"]):
            raise forms.ValidationError("The e-mail or password is not right.")
        return account


class SetPasswordForm(forms.Form):
    password = forms.CharField(
        label="New password",
        help_text="At least 8 characters.",
        strip=False,
        max_length=256,
        validators=[validate_password],
        widget=forms.PasswordInput({"autocomplete": "new-password"}),
    )
    password_confirmation = forms.CharField(
        label="Repeat password",
        strip=False,
        widget=forms.PasswordInput({"autocomplete": "new-password"}),
    )

    def clean_password_confirmation(self) -> str:
        confirmation: str = self.cleaned_data["password_confirmation"]
        if confirmation != self.data.get("password"):
            raise forms.ValidationError("The two passwords are not the same.")
        return confirmation
