from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from slopeday.common.row_serializer import RowSerializer
from slopeday.common.serializers import CenterDateTimeField, IdField
from slopeday.messaging.models import Attachment, AttachmentKind, Message

ATTACHMENT_URL_PREFIX = "/attachments/"


@extend_schema_field({"type": "string", "pattern": f"^{ATTACHMENT_URL_PREFIX}[0-9]+$"})
class AttachmentUrlField(IdField):
    """An attachment's primary key, which the API shows as its download path."""

    default_error_messages = {"invalid": "Must be the `url` that POST /attachments returned."}

    def to_representation(self, value: int) -> str:
        return f"{ATTACHMENT_URL_PREFIX}{value}"

    def to_internal_value(self, data: object) -> int:
        if not (isinstance(data, str) and data.startswith(ATTACHMENT_URL_PREFIX)):
            self.fail("invalid")
        return super().to_internal_value(data.removeprefix(ATTACHMENT_URL_PREFIX))


@extend_schema_field(OpenApiTypes.BINARY)
class UploadField(serializers.FileField):
    """A multipart file. drf-spectacular would describe a plain FileField as a URL."""


class AttachmentInputSerializer(serializers.Serializer[Any]):
    file = UploadField()


class AttachmentSerializer(serializers.Serializer[Attachment]):
    url = AttachmentUrlField(source="pk")
    kind = serializers.ChoiceField(AttachmentKind.choices)
    contentType = serializers.CharField(source="content_type")
    fileName = serializers.CharField(source="download_name")
    width = serializers.IntegerField(allow_null=True, help_text="Null for a video.")
    height = serializers.IntegerField(allow_null=True, help_text="Null for a video.")


class MessageSerializer(RowSerializer[Message]):
    id = IdField()
    accountId = IdField(source="account_id")
    clientId = serializers.CharField(source="client_id", allow_null=True)
    sequence = serializers.IntegerField(help_text="The position in the thread, counted from 1.")
    fromStaff = serializers.BooleanField(source="from_staff")
    senderName = serializers.CharField(
        source="sender_name", help_text="The first name of the staff member, else empty."
    )
    text = serializers.CharField()
    attachmentUrl = AttachmentUrlField(source="attachment_id", allow_null=True)
    attachment = AttachmentSerializer(allow_null=True)
    sentAt = CenterDateTimeField(source="sent_at")
    readAt = CenterDateTimeField(source="read_at", allow_null=True)


class MessageReadInputSerializer(serializers.Serializer[Any]):
    upToSequence = serializers.IntegerField(
        source="up_to_sequence", min_value=1, help_text="The newest message that the user has seen."
    )


class UnreadMessagesSerializer(serializers.Serializer[Any]):
    unreadCount = serializers.IntegerField(source="unread_count")
