from django.urls import path

from slopeday.accounts import views

urlpatterns = [path("me", views.MeView.as_view())]
