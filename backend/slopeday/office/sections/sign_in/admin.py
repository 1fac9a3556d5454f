from slopeday.office.sections.sign_in import views
from slopeday.office.site import office_site

office_site.register_page("sign-in/", views.SignInView, name="login", is_public=True)
office_site.register_page("sign-out/", views.SignOutView, name="logout", is_public=True)
office_site.register_page(
    "password/reset/", views.PasswordResetView, name="password_reset", is_public=True
)
office_site.register_page(
    "password/set/<uidb64>/", views.PasswordSetView, name="password_set", is_public=True
)
office_site.register_page("password/change/", views.PasswordChangeView, name="password_change")
