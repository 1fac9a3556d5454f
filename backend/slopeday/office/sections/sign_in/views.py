from typing import Any

from django.contrib import messages
from django.contrib.auth import update_session_auth_hash
from django.contrib.auth import views as auth_views
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.urls import reverse, reverse_lazy
from django.views.generic import FormView, View
from django.views.generic.base import ContextMixin

from slopeday.common.background import enqueue_after_commit
from slopeday.office.base.form_views import ServiceFormView, ServiceResult
from slopeday.office.sections.sign_in import forms
from slopeday.office.site import office_site
from slopeday.office.tasks import send_staff_password_reset


class SiteContextMixin(ContextMixin, View):
    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return {**office_site.each_context(self.request), **super().get_context_data(**kwargs)}


class SignInView(SiteContextMixin, auth_views.LoginView):
    template_name = "office/sign_in/sign_in.html"
    form_class = forms.SignInForm
    next_page = "admin:index"


class SignOutView(auth_views.LogoutView):
    next_page = "admin:login"


class PasswordResetView(SiteContextMixin, FormView[forms.PasswordResetForm]):
    template_name = "office/sign_in/password_reset.html"
    form_class = forms.PasswordResetForm
    success_url = reverse_lazy("admin:login")

    def form_valid(self, form: forms.PasswordResetForm) -> HttpResponse:
        email = form.cleaned_data["email"]
        enqueue_after_commit(send_staff_password_reset, email)
        messages.success(self.request, f"If {email} belongs to staff, a link is on its way.")
        return super().form_valid(form)


class PasswordSetView(SiteContextMixin, auth_views.PasswordResetConfirmView):
    template_name = "office/sign_in/password_set.html"
    form_class: Any = forms.PasswordSetForm
    post_reset_login = True
    success_url = reverse_lazy("admin:index")

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        # Django moves the token into the session and redirects to the URL without it.
        token = request.GET.get("token", self.reset_url_token)
        return super().dispatch(request, *args, token=token, **kwargs)


class PasswordChangeView(ServiceFormView):
    title = "Change password"
    form_class = forms.PasswordChangeForm
    submit_label = "Change password"

    def has_access(self) -> bool:
        return True

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "user": self.staff_user}

    def call_service(self, form: forms.PasswordChangeForm) -> ServiceResult:
        update_session_auth_hash(self.request, form.save())
        return ServiceResult("Your password is changed.", reverse("admin:index"))
