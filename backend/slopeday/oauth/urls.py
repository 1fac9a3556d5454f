from django.urls import path

from slopeday.oauth.views.authorize import authorize_account
from slopeday.oauth.views.passwords import reset_password, set_password
from slopeday.oauth.views.tokens import RevocationView, TokenView

urlpatterns = [
    path("token", TokenView.as_view()),
    path("revoke", RevocationView.as_view()),
    path("<slug:tenant_id>/authorize", authorize_account, name="authorize"),
    path("<slug:tenant_id>/reset-password", reset_password, name="reset-password"),
    path("<slug:tenant_id>/set-password/<int:account_id>", set_password, name="set-password"),
]
