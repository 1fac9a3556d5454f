from datetime import timedelta
from uuid import uuid4

from django.core.files.base import ContentFile, File
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from slopeday.accounts.models import Account
from slopeday.common.errors import ErrorCode, InvalidInputError, TooLargeError
from slopeday.common.transactions import run_in_transaction
from slopeday.messaging.attachments.photos import encode_photo
from slopeday.messaging.attachments.videos import detect_video_type
from slopeday.messaging.models import Attachment, AttachmentKind

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_VIDEO_BYTES = 100 * 1024 * 1024
UNUSED_ATTACHMENT_LIFETIME = timedelta(days=1)
EXTENSIONS_BY_CONTENT_TYPE = {"image/jpeg": "jpg", "video/mp4": "mp4", "video/quicktime": "mov"}


def create_photo_attachment(*, account: Account, file: "File[bytes]") -> Attachment:
    require_size_limit(size_bytes=file.size, max_bytes=MAX_PHOTO_BYTES)
    photo = encode_photo(file)
    attachment = Attachment(
        account=account,
        kind=AttachmentKind.PHOTO,
        content_type="image/jpeg",
        width=photo.width,
        height=photo.height,
    )
    return _store_attachment(attachment, ContentFile(photo.content))


def create_staff_attachment(*, account: Account, file: "File[bytes]") -> Attachment:
    """Store a photo or a video. Its content decides which, whatever its name says."""
    video_type = detect_video_type(file)
    if video_type is None:
        return create_photo_attachment(account=account, file=file)
    require_size_limit(size_bytes=file.size, max_bytes=MAX_VIDEO_BYTES)
    attachment = Attachment(account=account, kind=AttachmentKind.VIDEO, content_type=video_type)
    return _store_attachment(attachment, file)


def require_size_limit(*, size_bytes: int, max_bytes: int) -> None:
    if size_bytes > max_bytes:
        raise TooLargeError(
            ErrorCode.TOO_LARGE, f"file: Must be at most {max_bytes // 1024 // 1024} MB."
        )


def retain_attachment(*, account: Account, attachment_id: int) -> Attachment:
    """Exempt an attachment of `account` from the clean-up. Call it in the message's transaction."""
    attachments = account.attachments.filter(pk=attachment_id)
    if not attachments.update(expires_at=None):
        raise InvalidInputError(
            ErrorCode.NOT_FOUND, f"Account {account.pk} has no attachment {attachment_id}."
        )
    return attachments.get()


@run_in_transaction
def delete_attachments(*, attachments: QuerySet[Attachment]) -> None:
    """Delete the rows, and their files once the transaction commits."""
    # The lock makes a concurrent retain_attachment either win or find no row.
    files = {attachment.pk: attachment.file for attachment in attachments.select_for_update()}
    Attachment.objects.filter(pk__in=files).delete()

    def delete_files() -> None:
        for file in files.values():
            file.delete(save=False)

    transaction.on_commit(delete_files)


def _store_attachment(attachment: Attachment, content: "File[bytes]") -> Attachment:
    attachment.expires_at = timezone.now() + UNUSED_ATTACHMENT_LIFETIME
    extension = EXTENSIONS_BY_CONTENT_TYPE[attachment.content_type]
    attachment.file.save(f"{uuid4().hex}.{extension}", content)
    return attachment
