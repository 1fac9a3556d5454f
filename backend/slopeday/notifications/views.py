from http import HTTPStatus

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from slopeday.accounts.api import AccountAPIView
from slopeday.common.schema import describe_page
from slopeday.common.serializers import PageQuerySerializer
from slopeday.notifications.selectors import count_unread_notifications, list_notifications
from slopeday.notifications.serializers import (
    NotificationSerializer,
    NotifyPrefsSerializer,
    PushTokenInputSerializer,
    UnreadNotificationCountSerializer,
)
from slopeday.notifications.services import (
    mark_notification_read,
    mark_notifications_read,
    set_push_token,
    update_notify_prefs,
)


class NotificationListView(AccountAPIView):
    @extend_schema(
        operation_id="listNotifications",
        parameters=[PageQuerySerializer],
        responses=describe_page(NotificationSerializer),
    )
    def get(self, request: Request) -> Response:
        notifications = list_notifications(account=self.account)
        return self.build_page_response(
            NotificationSerializer, notifications, ordering="-created_at"
        )


class UnreadNotificationCountView(AccountAPIView):
    @extend_schema(
        operation_id="getUnreadNotificationCount", responses=UnreadNotificationCountSerializer
    )
    def get(self, request: Request) -> Response:
        unread_count = count_unread_notifications(account=self.account)
        return self.build_response(
            UnreadNotificationCountSerializer, {"unread_count": unread_count}
        )


class NotificationReadView(AccountAPIView):
    @extend_schema(operation_id="markNotificationRead", request=None, responses={204: None})
    def post(self, request: Request, id: int) -> Response:
        mark_notification_read(notification=get_object_or_404(self.account.notifications, pk=id))
        return Response(status=HTTPStatus.NO_CONTENT)


class NotificationReadAllView(AccountAPIView):
    @extend_schema(operation_id="markAllNotificationsRead", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        mark_notifications_read(account=self.account)
        return Response(status=HTTPStatus.NO_CONTENT)


class NotifyPrefsView(AccountAPIView):
    @extend_schema(operation_id="getNotifyPrefs", responses=NotifyPrefsSerializer)
    def get(self, request: Request) -> Response:
        return self.build_response(NotifyPrefsSerializer, self.account)

    @extend_schema(
        operation_id="updateNotifyPrefs",
        request=NotifyPrefsSerializer,
        responses=NotifyPrefsSerializer,
    )
    def put(self, request: Request) -> Response:
        update_notify_prefs(account=self.account, **self.parse_body(NotifyPrefsSerializer))
        return self.build_response(NotifyPrefsSerializer, self.account)


class PushTokenView(AccountAPIView):
    @extend_schema(
        operation_id="setPushToken", request=PushTokenInputSerializer, responses={204: None}
    )
    def put(self, request: Request) -> Response:
        body = self.parse_body(PushTokenInputSerializer)
        set_push_token(device_session=self.device_session, push_token=body["push_token"])
        return Response(status=HTTPStatus.NO_CONTENT)
