"""The frames of the /chat socket. docs/messages.md describes the protocol."""

from typing import Any

from rest_framework import serializers

from slopeday.common.serializers import CenterDateTimeField, ConstantField, ErrorSerializer, IdField
from slopeday.messaging.models import MAX_TEXT_LENGTH
from slopeday.messaging.serializers import (
    AttachmentUrlField,
    MessageSerializer,
    UnreadMessagesSerializer,
)


class MessageSendEventSerializer(serializers.Serializer[Any]):
    type = ConstantField("message.send")
    clientId = serializers.CharField(
        source="client_id",
        max_length=64,
        help_text="Unique per account. A repeat is acknowledged and stores nothing.",
    )
    text = serializers.CharField(allow_blank=True, max_length=MAX_TEXT_LENGTH)
    attachmentUrl = AttachmentUrlField(source="attachment_id", required=False, allow_null=True)


class PingEventSerializer(serializers.Serializer[Any]):
    type = ConstantField("ping")


class PongEventSerializer(serializers.Serializer[Any]):
    type = ConstantField("pong")


class MessageAckEventSerializer(serializers.Serializer[Any]):
    type = ConstantField("message.ack")
    clientId = serializers.CharField(source="client_id")
    id = IdField()
    message = MessageSerializer(source="*")


class MessageNewEventSerializer(UnreadMessagesSerializer):
    type = ConstantField("message.new")
    message = MessageSerializer()


class MessageReadEventSerializer(UnreadMessagesSerializer):
    type = ConstantField("message.read")
    fromStaff = serializers.BooleanField(
        source="from_staff", help_text="The `fromStaff` value of the messages that were read."
    )
    upToSequence = serializers.IntegerField(source="up_to_sequence")
    readAt = CenterDateTimeField(source="read_at")


class SocketErrorEventSerializer(ErrorSerializer):
    type = ConstantField("error")
    clientId = serializers.CharField(
        source="client_id", allow_null=True, help_text="That of the refused frame, if it has one."
    )
