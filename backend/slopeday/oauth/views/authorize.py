"""The hosted sign-in page. It creates no browser session, so Sign out in the app is final."""

from http import HTTPStatus
from urllib.parse import urlencode

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404

from slopeday.accounts.models import AccountStatus
from slopeday.centers.models import Center
from slopeday.oauth.codes import create_authorization_code
from slopeday.oauth.forms import AuthorizationRequestForm, SignInForm
from slopeday.oauth.views.pages import render_center_page


def authorize_account(request: HttpRequest, tenant_id: str) -> HttpResponse:
    center = get_object_or_404(Center, tenant_id=tenant_id)

    authorization = AuthorizationRequestForm(request.GET)
    if authorization.has_error("client_id") or authorization.has_error("redirect_uri"):
        return render_center_page(
            request,
            center,
            "hosted/message.html",
            status=HTTPStatus.BAD_REQUEST,
            title="This link doesn’t work",
            message="Open the Slopeday app and tap Sign in.",
        )
    if authorization.has_error("response_type", "invalid_choice"):
        return _redirect_to_app(authorization, error="unsupported_response_type")
    if not authorization.is_valid():
        description = f"Invalid parameters: {', '.join(authorization.errors)}."
        return _redirect_to_app(
            authorization, error="invalid_request", error_description=description
        )

    form = SignInForm(request.POST or None, center=center)
    if not form.is_valid():
        return render_center_page(request, center, "oauth/sign_in.html", form=form)

    account = form.cleaned_data["account"]
    if account.status != AccountStatus.ACTIVE:
        return _redirect_to_app(authorization, error="access_denied", error_description="inactive")
    code = create_authorization_code(
        account=account,
        redirect_uri=authorization.cleaned_data["redirect_uri"],
        code_challenge=authorization.cleaned_data["code_challenge"],
    )
    return _redirect_to_app(authorization, code=code)


def _redirect_to_app(authorization: AuthorizationRequestForm, **query: str) -> HttpResponse:
    if state := authorization.cleaned_data.get("state"):
        query["state"] = state
    location = f"{authorization.cleaned_data['redirect_uri']}?{urlencode(query)}"
    # HttpResponseRedirect refuses the app's scheme.
    return HttpResponse(status=HTTPStatus.SEE_OTHER, headers={"Location": location})
