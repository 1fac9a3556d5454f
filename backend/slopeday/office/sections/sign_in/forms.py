from typing import Any

from django import forms
from django.contrib.auth import forms as auth_forms
from django.core.exceptions import ValidationError

from slopeday.accounts.attempt_limits import PASSWORD_RESET_LIMIT, SIGN_IN_LIMIT
from slopeday.accounts.models import StaffUser
from slopeday.accounts.models.email_user import normalize_email
from slopeday.oauth.forms import EmailForm, SetPasswordForm

# Contains a space, so that it equals no center's tenant id.
OFFICE_REALM = "back office"


def consume_sign_in_attempt(email: str) -> None:
    if not SIGN_IN_LIMIT.consume_attempt(realm=OFFICE_REALM, email=email):
        raise ValidationError("Too many attempts. Try again in 15 minutes, or reset your password.")


class SignInForm(auth_forms.AuthenticationForm):
    username = forms.EmailField(
        label="E-mail",
        widget=forms.EmailInput(attrs={"autofocus": True, "autocomplete": "username"}),
    )

    error_messages = {
        **auth_forms.AuthenticationForm.error_messages,
        "invalid_login": "The e-mail or password is not right.",
    }

    def clean(self) -> dict[str, Any]:
        if self.errors:
            return self.cleaned_data
        email = self.cleaned_data["username"]
        consume_sign_in_attempt(email)
        cleaned_data = super().clean()
        SIGN_IN_LIMIT.reset_attempts(realm=OFFICE_REALM, email=email)
        return cleaned_data


class PasswordResetForm(EmailForm):
    def clean_email(self) -> str:
        email = normalize_email(self.cleaned_data["email"])
        if not PASSWORD_RESET_LIMIT.consume_attempt(realm=OFFICE_REALM, email=email):
            raise ValidationError("Too many requests. Check your e-mail, or try again in an hour.")
        return email


class PasswordSetForm(SetPasswordForm):
    def __init__(self, *, user: StaffUser, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.user = user

    def save(self) -> StaffUser:
        self.user.set_password(self.cleaned_data["password"])
        self.user.save(update_fields=["password"])
        SIGN_IN_LIMIT.reset_attempts(realm=OFFICE_REALM, email=self.user.email)
        return self.user


class PasswordChangeForm(PasswordSetForm):
    current_password = forms.CharField(
        strip=False, widget=forms.PasswordInput({"autocomplete": "current-password"})
    )

    field_order = ["current_password"]

    def clean_current_password(self) -> None:
        consume_sign_in_attempt(self.user.email)
        if not self.user.check_password(self.cleaned_data["current_password"]):
            raise ValidationError("This is not your current password.")
