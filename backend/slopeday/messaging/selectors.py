from django.db.models import QuerySet
from django.utils.text import Truncator

from slopeday.accounts.models import Account
from slopeday.common.text import collapse_whitespace
from slopeday.messaging.models import Message, Thread

PREVIEW_LENGTH = 140


def list_messages(*, account: Account) -> QuerySet[Message]:
    # MySQL runs a join with a nearly empty table as a hash join, and then sorts the whole thread.
    return account.messages.prefetch_related("attachment")


def list_unread_messages(*, account: Account, from_staff: bool) -> QuerySet[Message]:
    return account.messages.filter(from_staff=from_staff, read_at=None)


def get_unread_count(*, account: Account) -> int:
    thread = Thread.objects.filter(account=account).first()
    return thread.account_unread_count if thread else 0


def get_message_preview(message: Message) -> str:
    """Return the start of the text on one line, or "Photo" or "Video" if there is no text."""
    if message.attachment and not message.text:
        return message.attachment.get_kind_display()
    return Truncator(collapse_whitespace(message.text)).chars(PREVIEW_LENGTH)[:PREVIEW_LENGTH]
