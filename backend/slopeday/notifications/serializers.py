from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from slopeday.accounts.models import Account
from slopeday.common.row_serializer import RowSerializer
from slopeday.common.serializers import CenterDateTimeField, ConstantField, IdField
from slopeday.notifications.models import Notification, NotificationCategory, NotificationKind
from slopeday.notifications.policies import POLICIES


class NotificationSerializer(RowSerializer[Notification]):
    id = IdField()
    accountId = IdField(source="account_id")
    kind = serializers.ChoiceField(NotificationKind.choices)
    category = serializers.SerializerMethodField()
    title = serializers.CharField()
    body = serializers.CharField()
    studentId = IdField(source="student_id", allow_null=True)
    targetId = IdField(
        source="target_id",
        allow_null=True,
        help_text="The booking, request, waitlist entry or invoice, depending on `kind`.",
    )
    createdAt = CenterDateTimeField(source="created_at")
    readAt = CenterDateTimeField(source="read_at", allow_null=True)

    @extend_schema_field(serializers.ChoiceField(NotificationCategory.choices))
    def get_category(self, notification: Notification) -> str:
        return POLICIES[notification.kind].category.value


class NotificationNewEventSerializer(serializers.Serializer[Any]):
    type = ConstantField("notification.new")
    notification = NotificationSerializer()
    shouldAlert = serializers.BooleanField(
        source="should_alert", help_text="False if the account has switched the category off."
    )


class UnreadNotificationCountSerializer(serializers.Serializer[Any]):
    unreadCount = serializers.IntegerField(source="unread_count")


class NotifyPrefsSerializer(serializers.Serializer[Account]):
    lessons = serializers.BooleanField(source="notify_lessons")
    bookings = serializers.BooleanField(source="notify_bookings")
    payments = serializers.BooleanField(source="notify_payments")
    messages = serializers.BooleanField(source="notify_messages")


class PushTokenInputSerializer(serializers.Serializer[Any]):
    pushToken = serializers.CharField(
        source="push_token", max_length=512, allow_null=True, help_text="Null removes the token."
    )
