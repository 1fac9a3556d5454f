from django.urls import path

from slopeday.deletion import views

urlpatterns = [path("deletion-requests", views.DeletionRequestListView.as_view())]
