from django.urls import include, path

urlpatterns = [
    path("", include("slopeday.centers.urls")),
    path("", include("slopeday.accounts.urls")),
    path("", include("slopeday.bookings.urls")),
    path("", include("slopeday.bookings.reminders.urls")),
    path("", include("slopeday.billing.urls")),
    path("", include("slopeday.rentals.urls")),
    path("", include("slopeday.messaging.urls")),
    path("", include("slopeday.notifications.urls")),
    path("", include("slopeday.deletion.urls")),
    path("oauth/", include("slopeday.oauth.urls")),
    path("office/", include("slopeday.office.urls")),
]

handler400 = "slopeday.common.error_views.render_bad_request"
handler404 = "slopeday.common.error_views.render_not_found"
handler500 = "slopeday.common.error_views.render_server_error"
