from django.urls import path

from slopeday.centers import views

urlpatterns = [
    path("centers", views.CenterListView.as_view()),
    path(
        "centers/<int:id>/logo/<str:filename>", views.CenterLogoView.as_view(), name="center-logo"
    ),
]
