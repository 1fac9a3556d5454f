from pathlib import PurePath

from django.db import models
from django.utils import timezone

from slopeday.accounts.models import Account
from slopeday.centers.models import Center

MAX_TEXT_LENGTH = 4000


class AttachmentKind(models.TextChoices):
    PHOTO = "photo"
    VIDEO = "video"


class Attachment(models.Model):
    """A file in one account's thread, uploaded by the account or by staff."""

    account = models.ForeignKey(Account, models.PROTECT, related_name="attachments")
    kind = models.CharField(max_length=5, choices=AttachmentKind)
    file = models.FileField(upload_to="attachments/%Y/%m")
    content_type = models.CharField(max_length=20)
    width = models.PositiveSmallIntegerField(null=True)
    height = models.PositiveSmallIntegerField(null=True)
    # Null once a message carries the attachment.
    expires_at = models.DateTimeField(null=True, db_index=True)

    def __str__(self) -> str:
        return f"Attachment {self.pk}"

    @property
    def download_name(self) -> str:
        return f"{self.kind}-{self.pk}{PurePath(str(self.file)).suffix}"


class Message(models.Model):
    account = models.ForeignKey(Account, models.PROTECT, related_name="messages", db_index=False)
    # Consecutive within the account and in commit order, so a client can detect a missed message.
    sequence = models.PositiveIntegerField()
    client_id = models.CharField(  # noqa: DJ001 (the unique constraint must skip staff messages)
        max_length=64, null=True, db_collation="utf8mb4_bin"
    )
    from_staff = models.BooleanField()
    sender_name = models.CharField(max_length=60, blank=True)
    text = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    attachment = models.ForeignKey(Attachment, models.PROTECT, null=True, related_name="messages")
    sent_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["account", "client_id"], name="unique_message_client_id"
            ),
            models.UniqueConstraint(fields=["account", "sequence"], name="unique_message_sequence"),
        ]
        indexes = [
            # Pages sort by sequence and id, which MariaDB cannot read from the unique index.
            models.Index(fields=["account", "sequence", "id"], name="message_history"),
            models.Index(fields=["account", "from_staff", "read_at"], name="message_unread"),
        ]

    def __str__(self) -> str:
        return f"Message {self.pk}"


class Thread(models.Model):
    """The summary of an account's messages, so that no list or badge has to count them."""

    account = models.OneToOneField(Account, models.PROTECT, primary_key=True, related_name="thread")
    center = models.ForeignKey(Center, models.PROTECT, related_name="threads", db_index=False)
    message_count = models.PositiveIntegerField(default=0)
    last_message = models.ForeignKey(Message, models.PROTECT, null=True, related_name="+")
    last_message_at = models.DateTimeField(default=timezone.now)
    # The staff messages that the account has not read, and the reverse.
    account_unread_count = models.PositiveIntegerField(default=0)
    staff_unread_count = models.PositiveIntegerField(default=0)
    is_unread_by_staff = models.GeneratedField(
        expression=models.Q(staff_unread_count__gt=0),
        output_field=models.BooleanField(),
        db_persist=True,
    )

    class Meta:
        ordering = ["-is_unread_by_staff", "-last_message_at", "-account_id"]
        indexes = [
            models.Index(
                fields=["center", "is_unread_by_staff", "last_message_at"], name="thread_inbox"
            )
        ]

    def __str__(self) -> str:
        return f"Thread of account {self.pk}"
