from http import HTTPStatus

from django.http.response import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import UserRateThrottle

from slopeday.accounts.api import AccountAPIView
from slopeday.centers.models import Feature
from slopeday.common.schema import describe_page
from slopeday.common.serializers import PageQuerySerializer
from slopeday.messaging.attachments.responses import build_attachment_response
from slopeday.messaging.attachments.services import (
    MAX_PHOTO_BYTES,
    create_photo_attachment,
    require_size_limit,
)
from slopeday.messaging.selectors import get_unread_count, list_messages
from slopeday.messaging.serializers import (
    AttachmentInputSerializer,
    AttachmentSerializer,
    MessageReadInputSerializer,
    MessageSerializer,
    UnreadMessagesSerializer,
)
from slopeday.messaging.services import mark_read_by_account

MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024


class UploadRateThrottle(UserRateThrottle):
    scope = "upload"


class ChatAPIView(AccountAPIView):
    enabling_features = (Feature.CHAT,)

    def build_unread_response(self) -> Response:
        unread_count = get_unread_count(account=self.account)
        return self.build_response(UnreadMessagesSerializer, {"unread_count": unread_count})


class MessageListView(ChatAPIView):
    @extend_schema(
        operation_id="listMessages",
        description="The account's thread, newest message first.",
        parameters=[PageQuerySerializer],
        responses=describe_page(MessageSerializer),
    )
    def get(self, request: Request) -> Response:
        messages = list_messages(account=self.account)
        return self.build_page_response(MessageSerializer, messages, ordering="-sequence")


class UnreadMessagesView(ChatAPIView):
    @extend_schema(operation_id="getUnreadMessages", responses=UnreadMessagesSerializer)
    def get(self, request: Request) -> Response:
        return self.build_unread_response()


class MessageReadView(ChatAPIView):
    @extend_schema(
        operation_id="markMessagesRead",
        request=MessageReadInputSerializer,
        responses=UnreadMessagesSerializer,
    )
    def post(self, request: Request) -> Response:
        mark_read_by_account(account=self.account, **self.parse_body(MessageReadInputSerializer))
        return self.build_unread_response()


class AttachmentUploadView(ChatAPIView):
    parser_classes = [MultiPartParser]
    throttle_classes = [UploadRateThrottle]

    @extend_schema(
        operation_id="createAttachment",
        request=AttachmentInputSerializer,
        responses={HTTPStatus.CREATED.value: AttachmentSerializer},
    )
    def post(self, request: Request) -> Response:
        # Refuses an oversized body from its header, before any of it is read.
        content_length = request.headers.get("Content-Length", "")
        if content_length.isdecimal():
            min_file_size = int(content_length) - MAX_MULTIPART_OVERHEAD_BYTES
            require_size_limit(size_bytes=min_file_size, max_bytes=MAX_PHOTO_BYTES)
        body = self.parse_body(AttachmentInputSerializer)
        attachment = create_photo_attachment(account=self.account, file=body["file"])
        return self.build_response(AttachmentSerializer, attachment, status=HTTPStatus.CREATED)


class AttachmentDownloadView(ChatAPIView):
    @extend_schema(
        operation_id="getAttachment",
        description="The photo or video. A `Range` header with one byte range gets a 206.",
        responses={
            (status, media_type): OpenApiTypes.BINARY
            for status in (200, 206)
            for media_type in ("image/jpeg", "video/*")
        },
    )
    def get(self, request: Request, id: int) -> HttpResponseBase:
        attachment = get_object_or_404(self.account.attachments, pk=id)
        return build_attachment_response(request, attachment)
