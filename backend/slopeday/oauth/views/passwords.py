from http import HTTPStatus

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404

from slopeday.accounts.attempt_limits import SIGN_IN_LIMIT
from slopeday.accounts.models import AccountStatus
from slopeday.accounts.services import change_password
from slopeday.centers.models import Center
from slopeday.oauth.forms import EmailForm, SetPasswordForm
from slopeday.oauth.invitations import password_token_generator, request_password_reset
from slopeday.oauth.views.pages import render_center_page


def reset_password(request: HttpRequest, tenant_id: str) -> HttpResponse:
    center = get_object_or_404(Center, tenant_id=tenant_id)
    form = EmailForm(request.POST or None)
    if not form.is_valid():
        return render_center_page(request, center, "oauth/reset_password.html", form=form)
    email = form.cleaned_data["email"]
    request_password_reset(center=center, email=email)
    return render_center_page(request, center, "oauth/reset_requested.html", email=email)


def set_password(request: HttpRequest, tenant_id: str, account_id: int) -> HttpResponse:
    center = get_object_or_404(Center, tenant_id=tenant_id)
    account = center.accounts.filter(pk=account_id, status=AccountStatus.ACTIVE).first()
    if not account or not password_token_generator.check_token(account, request.GET.get("token")):
        return render_center_page(
            request, center, "oauth/link_expired.html", status=HTTPStatus.BAD_REQUEST
        )

    form = SetPasswordForm(request.POST or None)
    if not form.is_valid():
        return render_center_page(
            request, center, "oauth/set_password.html", form=form, email=account.email
        )
    change_password(account=account, password=form.cleaned_data["password"])
    account.authorization_codes.all().delete()
    SIGN_IN_LIMIT.reset_attempts(realm=center.tenant_id, email=account.email)
    return render_center_page(request, center, "oauth/password_saved.html", email=account.email)
