from django.urls import path

from slopeday.notifications import views

urlpatterns = [
    path("me/push-token", views.PushTokenView.as_view()),
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/<int:id>/read", views.NotificationReadView.as_view()),
    path("notifications/read-all", views.NotificationReadAllView.as_view()),
    path("notifications/unread-count", views.UnreadNotificationCountView.as_view()),
    path("notify-prefs", views.NotifyPrefsView.as_view()),
]
