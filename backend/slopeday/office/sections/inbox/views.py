from typing import Any

from django.core.exceptions import BadRequest
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseBase, QueryDict
from django.shortcuts import render

from slopeday.accounts.models import Account
from slopeday.centers.models import Feature
from slopeday.common.errors import ErrorCode
from slopeday.messaging.attachments.responses import build_attachment_response
from slopeday.messaging.attachments.services import MAX_VIDEO_BYTES
from slopeday.messaging.models import Attachment, Message, Thread
from slopeday.messaging.selectors import list_messages
from slopeday.messaging.services import mark_read_by_staff, send_staff_message
from slopeday.office.base.form_views import ObjectFormView, ServiceResult
from slopeday.office.base.links import HeaderButton, get_list_url, get_object_url
from slopeday.office.base.views import ObjectMixin
from slopeday.office.sections.families.selectors import list_unerased_accounts
from slopeday.office.sections.inbox.forms import ReplyForm, SequenceForm

PAGE_SIZE = 50
TOO_LARGE_MESSAGE = "This file is too large. A photo can have 10 MB and a video 100 MB."


class ThreadView(ObjectFormView[Account]):
    """Loads the account, whose key the thread shares, so that staff can write first."""

    queryset = list_unerased_accounts()
    template_name = "office/inbox/thread.html"
    form_class = ReplyForm
    error_messages = {
        ErrorCode.INVALID: "Write a message, or add a photo or video.",
        ErrorCode.TOO_LARGE: TOO_LARGE_MESSAGE,
        ErrorCode.UNSUPPORTED_MEDIA: "Choose a JPEG, PNG or WebP photo, or an MP4 or MOV video.",
        ErrorCode.FEATURE_DISABLED: "Messages are switched off in your center settings.",
    }

    def get_title(self) -> str:
        return self.object.name

    def get_subtitle(self) -> str:
        students = self.object.students.select_related("level")
        return " · ".join(f"{student} ({student.level})" for student in students)

    def get_back_url(self) -> str:
        return get_list_url(Thread)

    def get_header_buttons(self) -> list[HeaderButton]:
        return [HeaderButton("Open family", get_object_url(self.object), "group")]

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        page = _get_last_page(list_messages(account=self.object))
        return super().get_context_data(
            **_build_poll_context(self.object, page, shown_sequence=0),
            is_chat_enabled=self.center.has_feature(Feature.CHAT),
            max_file_bytes=MAX_VIDEO_BYTES,
            too_large_message=TOO_LARGE_MESSAGE,
            **kwargs,
        )

    def call_service(self, form: ReplyForm) -> ServiceResult:
        send_staff_message(account=self.object, sender=self.staff_user, **form.cleaned_data)
        return ServiceResult(message="", url=self.request.path)


class NewMessagesView(ObjectMixin[Account]):
    """Returns the messages after `sequence` and marks them read. Only a visible page polls it."""

    queryset = list_unerased_accounts()

    def post(self, request: HttpRequest, pk: int) -> HttpResponse:
        sequence = _parse_sequence(request.POST)
        messages = list_messages(account=self.object).filter(sequence__gt=sequence)
        page = list(messages.order_by("sequence")[:PAGE_SIZE])
        context = _build_poll_context(self.object, page, shown_sequence=sequence)
        mark_read_by_staff(account=self.object, up_to_sequence=context["last_sequence"])
        return render(request, "office/inbox/new_messages.html", context)


class EarlierMessagesView(ObjectMixin[Account]):
    queryset = list_unerased_accounts()

    def get(self, request: HttpRequest, pk: int) -> HttpResponse:
        messages = list_messages(account=self.object)
        page = _get_last_page(messages.filter(sequence__lt=_parse_sequence(request.GET)))
        context = {"account": self.object, "page": page}
        return render(request, "office/inbox/earlier_messages.html", context)


class AttachmentView(ObjectMixin[Attachment]):
    queryset = Attachment.objects.all()

    def get(self, request: HttpRequest, pk: int) -> HttpResponseBase:
        return build_attachment_response(request, self.object)


def _parse_sequence(data: QueryDict) -> int:
    form = SequenceForm(data)
    if not form.is_valid():
        raise BadRequest("sequence must be a non-negative 32-bit integer.")
    return int(form.cleaned_data["sequence"])


def _get_last_page(messages: QuerySet[Message]) -> list[Message]:
    return list(messages.order_by("-sequence")[:PAGE_SIZE])[::-1]


def _build_poll_context(
    account: Account, page: list[Message], shown_sequence: int
) -> dict[str, Any]:
    read_replies = account.messages.filter(from_staff=True, read_at__isnull=False)
    last_read_reply = read_replies.order_by("sequence").last()
    return {
        "account": account,
        "page": page,
        "last_sequence": page[-1].sequence if page else shown_sequence,
        "read_sequence": last_read_reply.sequence if last_read_reply else 0,
    }
