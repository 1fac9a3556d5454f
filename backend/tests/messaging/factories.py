"""Messages go through the services, which keep the thread's counters right."""

import struct
from io import BytesIO
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from slopeday.messaging.attachments.services import create_photo_attachment
from slopeday.messaging.services import send_account_message, send_staff_message
from tests.accounts.factories import StaffUserFactory


def create_account_message(account, text="Has anyone found a blue glove?", attachment_id=None):
    return send_account_message(
        account=account, client_id=uuid4().hex, text=text, attachment_id=attachment_id
    )


def create_staff_message(account, text="It is at the front desk.", file=None):
    sender = StaffUserFactory.build(center=account.center)
    return send_staff_message(account=account, sender=sender, text=text, file=file)


def create_attachment(account):
    return create_photo_attachment(account=account, file=build_photo_file())


def build_photo_file(size=(60, 40), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return SimpleUploadedFile("photo.jpg", output.getvalue(), "image/jpeg")


def build_box(box_type, payload):
    return struct.pack(">I4s", len(payload) + 8, box_type) + payload


def build_video_file(media=bytes(range(256)), brand=b"isom", track_type=b"vide"):
    """Return a file with the box structure of a video. It has no decodable frames."""
    track = build_box(b"trak", build_box(b"mdia", build_box(b"hdlr", bytes(8) + track_type)))
    header = build_box(b"ftyp", brand + bytes(4)) + build_box(b"moov", track)
    return SimpleUploadedFile("video.mp4", header + build_box(b"mdat", media), "video/mp4")
