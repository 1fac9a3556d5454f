from django.urls import path

from slopeday.bookings.reminders import views

urlpatterns = [path("reminders", views.ReminderListView.as_view())]
