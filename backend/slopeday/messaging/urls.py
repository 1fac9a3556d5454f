from django.urls import path

from slopeday.messaging import views

urlpatterns = [
    path("messages", views.MessageListView.as_view()),
    path("messages/unread", views.UnreadMessagesView.as_view()),
    path("messages/read", views.MessageReadView.as_view()),
    path("attachments", views.AttachmentUploadView.as_view()),
    path("attachments/<int:id>", views.AttachmentDownloadView.as_view()),
]
