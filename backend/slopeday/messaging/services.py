"""Writes to a thread. Each locks the thread's row first, which serializes them per account."""

from typing import Any

from django.core.files.base import File
from django.utils import timezone

from slopeday.accounts.events import publish_event
from slopeday.accounts.models import Account, StaffUser
from slopeday.centers.models import Feature
from slopeday.common.errors import ErrorCode, ForbiddenError, InvalidInputError
from slopeday.common.schema import SerializerClass
from slopeday.common.transactions import run_in_transaction
from slopeday.messaging.attachments.services import (
    create_staff_attachment,
    delete_attachments,
    retain_attachment,
)
from slopeday.messaging.chat.serializers import (
    MessageNewEventSerializer,
    MessageReadEventSerializer,
)
from slopeday.messaging.models import MAX_TEXT_LENGTH, Message, Thread
from slopeday.messaging.selectors import get_message_preview, list_messages, list_unread_messages
from slopeday.notifications.models import NotificationKind
from slopeday.notifications.services import create_notification, mark_notifications_read


@run_in_transaction
def send_account_message(
    *, account: Account, client_id: str, text: str, attachment_id: int | None = None
) -> Message:
    """Store a message from the app. A repeated `client_id` returns the stored message."""
    _validate_message(account, text, has_attachment=attachment_id is not None)
    thread = _lock_thread(account)
    stored_message = list_messages(account=account).filter(client_id=client_id).first()
    return stored_message or _append_message(
        thread, Message(from_staff=False, client_id=client_id, text=text), attachment_id
    )


def send_staff_message(
    *, account: Account, sender: StaffUser, text: str, file: "File[bytes] | None" = None
) -> Message:
    """Store a reply, with an optional photo or video, and notify the account."""
    _validate_message(account, text, has_attachment=file is not None)
    # Storing a video takes seconds, so it happens before the thread is locked.
    attachment_id = None if file is None else create_staff_attachment(account=account, file=file).pk
    return _append_staff_message(account, sender, text, attachment_id)


@run_in_transaction
def mark_read_by_account(*, account: Account, up_to_sequence: int) -> None:
    thread = _mark_messages_read(account, from_staff=True, up_to_sequence=up_to_sequence)
    if thread and thread.account_unread_count == 0:
        mark_notifications_read(account=account, kind=NotificationKind.MESSAGE_RECEIVED)


@run_in_transaction
def mark_read_by_staff(*, account: Account, up_to_sequence: int) -> None:
    _mark_messages_read(account, from_staff=False, up_to_sequence=up_to_sequence)


@run_in_transaction
def delete_thread(*, account: Account) -> None:
    """Erase the account's messages, attachments and their files."""
    Thread.objects.filter(account=account).delete()
    account.messages.all().delete()
    delete_attachments(attachments=account.attachments.all())


def _validate_message(account: Account, text: str, *, has_attachment: bool) -> None:
    if not account.center.has_feature(Feature.CHAT):
        raise ForbiddenError(
            ErrorCode.FEATURE_DISABLED, f"Center {account.center_id} has disabled: chat."
        )
    if len(text) > MAX_TEXT_LENGTH:
        raise InvalidInputError(
            ErrorCode.INVALID, f"text: Must have at most {MAX_TEXT_LENGTH} characters."
        )
    if not (text.strip() or has_attachment):
        raise InvalidInputError(ErrorCode.INVALID, "text: Must not be blank without an attachment.")


def _lock_thread(account: Account) -> Thread:
    thread, _ = Thread.objects.select_for_update().get_or_create(
        account=account, defaults={"center_id": account.center_id}
    )
    thread.account = account
    return thread


@run_in_transaction
def _append_staff_message(
    account: Account, sender: StaffUser, text: str, attachment_id: int | None
) -> Message:
    message = Message(from_staff=True, sender_name=sender.first_name, text=text)
    thread = _lock_thread(account)
    _append_message(thread, message, attachment_id)
    title = f"Message from {sender.first_name}"
    if thread.account_unread_count > 1:
        title += f" ({thread.account_unread_count} unread)"
    create_notification(
        account=account,
        kind=NotificationKind.MESSAGE_RECEIVED,
        title=title,
        body=get_message_preview(message),
        # The thread has one inbox entry, so its unread messages share one e-mail.
        key="thread",
    )
    return message


def _append_message(thread: Thread, message: Message, attachment_id: int | None) -> Message:
    if attachment_id is not None:
        message.attachment = retain_attachment(account=thread.account, attachment_id=attachment_id)
    message.account = thread.account
    message.sequence = thread.message_count + 1
    message.save()

    thread.message_count = message.sequence
    thread.last_message = message
    thread.last_message_at = message.sent_at
    if message.from_staff:
        thread.account_unread_count += 1
    else:
        thread.staff_unread_count += 1
    thread.save()
    _publish_thread_event(thread, MessageNewEventSerializer, {"message": message})
    return message


def _mark_messages_read(
    account: Account, *, from_staff: bool, up_to_sequence: int
) -> Thread | None:
    """Return the updated thread, or None if none of the messages was unread."""
    unread_messages = list_unread_messages(account=account, from_staff=from_staff).filter(
        sequence__lte=up_to_sequence
    )
    if not unread_messages.exists():
        return None

    thread = _lock_thread(account)
    read_at = timezone.now()
    read_count = unread_messages.update(read_at=read_at)
    if from_staff:
        thread.account_unread_count -= read_count
    else:
        thread.staff_unread_count -= read_count
    thread.save()
    event = {
        "from_staff": from_staff,
        "up_to_sequence": min(up_to_sequence, thread.message_count),
        "read_at": read_at,
    }
    _publish_thread_event(thread, MessageReadEventSerializer, event)
    return thread


def _publish_thread_event(
    thread: Thread, serializer_class: SerializerClass, event: dict[str, Any]
) -> None:
    serializer = serializer_class(
        {**event, "unread_count": thread.account_unread_count},
        context={"center": thread.account.center},
    )
    publish_event(account_id=thread.account_id, event=dict(serializer.data))
