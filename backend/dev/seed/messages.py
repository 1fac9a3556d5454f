"""The guardian's conversation, with two unread replies, and threads for the staff inbox."""

from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from django.core.files.base import ContentFile
from django.utils import timezone

from dev.seed.families import GUARDIAN_EMAIL
from dev.seed.mountain_photo import draw_mountain_photo
from slopeday.accounts.models import Account
from slopeday.centers.models import Center, Feature
from slopeday.messaging.models import Message, Thread
from slopeday.messaging.services import (
    mark_read_by_account,
    mark_read_by_staff,
    send_account_message,
    send_staff_message,
)


class SampleMessage(NamedTuple):
    age: timedelta
    text: str
    from_staff: bool = False
    has_photo: bool = False


CONVERSATIONS = {
    GUARDIAN_EMAIL: [
        SampleMessage(timedelta(days=3, minutes=40), "Hello! Does Theo need his own helmet?"),
        SampleMessage(
            timedelta(days=3),
            "We lend helmets free of charge. Come ten minutes early and we’ll fit one.",
            from_staff=True,
        ),
        SampleMessage(
            timedelta(minutes=25), "Mia left a blue glove at the gondola. Has anyone handed it in?"
        ),
        SampleMessage(
            timedelta(minutes=7),
            "Found it! It’s at the front desk. And here is today’s view.",
            from_staff=True,
            has_photo=True,
        ),
        SampleMessage(timedelta(minutes=6), "We’re open from 8:30 to 17:00.", from_staff=True),
    ],
    "nowak@example.com": [
        SampleMessage(timedelta(hours=2), "Łucja has a cold. Could she join next week instead?"),
    ],
    "rossi@example.com": [
        SampleMessage(timedelta(days=1, hours=1), "Is there parking near the meeting point?"),
        SampleMessage(timedelta(days=1), "Yes, P2 is a two-minute walk away.", from_staff=True),
    ],
}


def seed_messages(center: Center) -> None:
    if not center.has_feature(Feature.CHAT):
        return
    for email, samples in CONVERSATIONS.items():
        account = center.accounts.get(email=email)
        for sample in samples:
            message = _send_sample(account, sample)
            message.sent_at = timezone.now() - sample.age
            message.save(update_fields=["sent_at"])
            Thread.objects.filter(account=account).update(last_message_at=message.sent_at)


def _send_sample(account: Account, sample: SampleMessage) -> Message:
    """Send `sample`, whose sender has then read the messages before it."""
    if sample.from_staff:
        message = send_staff_message(
            account=account,
            sender=account.center.staff_users.earliest("pk"),
            text=sample.text,
            file=ContentFile(draw_mountain_photo()) if sample.has_photo else None,
        )
        mark_read_by_staff(account=account, up_to_sequence=message.sequence)
    else:
        message = send_account_message(account=account, client_id=str(uuid4()), text=sample.text)
        mark_read_by_account(account=account, up_to_sequence=message.sequence)
    return message
