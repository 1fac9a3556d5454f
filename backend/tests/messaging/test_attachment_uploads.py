import struct
import zlib
from datetime import timedelta
from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import ExifTags, Image, TiffTags

from slopeday.common.errors import ServiceError
from slopeday.messaging.models import Attachment
from slopeday.messaging.tasks import delete_unused_attachments
from slopeday.messaging.views import UploadRateThrottle
from tests.messaging.factories import (
    build_photo_file,
    build_video_file,
    create_account_message,
    create_attachment,
    create_staff_message,
)

MEGABYTE = 1024 * 1024
ROTATED_90_DEGREES = 6


def upload_content(client, content):
    file = SimpleUploadedFile("photo.jpg", content, "image/jpeg")
    return client.post("/attachments", {"file": file}, format="multipart")


def read_stored_content():
    with Attachment.objects.get().file.open("rb") as file:
        return file.read()


def build_padded_photo(size_bytes):
    return build_photo_file().read().ljust(size_bytes, b"\0")


def build_exif(*entries):
    """Pack `(tag, type, count, value)` entries, with no check that they are valid."""
    directory = b"".join(struct.pack("<HHII", *entry) for entry in entries)
    return b"Exif\0\0II*\0" + struct.pack("<IH", 8, len(entries)) + directory + bytes(4)


def build_png_header(side_length):
    """Return a small PNG whose header declares `side_length` squared pixels."""
    png = build_photo_file(image_format="PNG").read()
    header_chunk = b"IHDR" + struct.pack(">II", side_length, side_length) + png[24:29]
    return png[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + png[33:]


@pytest.mark.parametrize(
    "options",
    [
        {"image_format": "JPEG"},
        {"image_format": "JPEG", "mode": "CMYK"},
        {"image_format": "PNG", "mode": "P"},
        {"image_format": "PNG", "mode": "I;16"},
        {"image_format": "WEBP"},
        {"image_format": "MPO", "save_all": True, "append_images": [Image.new("RGB", (6, 4))]},
    ],
)
def test_stores_a_photo_as_jpeg(api_client, options):
    response = upload_content(api_client, build_photo_file(**options).read())

    assert response.status_code == 201
    assert Image.open(BytesIO(read_stored_content())).format == "JPEG"


def test_stores_a_rotated_photo_upright(api_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_90_DEGREES

    attachment = upload_content(api_client, build_photo_file((60, 40), exif=exif).read()).json()

    assert Image.open(BytesIO(read_stored_content())).size == (40, 60)
    assert (attachment["width"], attachment["height"]) == (40, 60)


def test_rotates_a_photo_with_a_malformed_exif_tag(api_client):
    exif = build_exif(
        (ExifTags.Base.ImageWidth, TiffTags.ASCII, 2, ord("x")),
        (ExifTags.Base.Orientation, TiffTags.SHORT, 1, ROTATED_90_DEGREES),
    )

    attachment = upload_content(api_client, build_photo_file((60, 40), exif=exif).read()).json()

    assert (attachment["width"], attachment["height"]) == (40, 60)


# Pillow warns about the offset, which lies outside the EXIF data.
@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
def test_stores_a_photo_whose_orientation_has_no_value(api_client):
    exif = build_exif((ExifTags.Base.Orientation, TiffTags.RATIONAL, 1, MEGABYTE))

    assert upload_content(api_client, build_photo_file(exif=exif).read()).status_code == 201


def test_removes_the_location(api_client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (46.0, 58.0, 0.0)}
    photo = build_photo_file(exif=exif, comment="Giggijoch", xmp=b"<city>Giggijoch</city>")

    upload_content(api_client, photo.read())

    assert dict(Image.open(BytesIO(read_stored_content())).getexif()) == {}
    assert b"Giggijoch" not in read_stored_content()


def test_downscales_a_large_photo(api_client):
    attachment = upload_content(api_client, build_photo_file((4096, 1024)).read()).json()

    assert (attachment["width"], attachment["height"]) == (2048, 512)


def test_fills_transparency_with_white(api_client):
    upload_content(api_client, build_photo_file(image_format="PNG", mode="RGBA").read())

    assert Image.open(BytesIO(read_stored_content())).getpixel((0, 0)) == (255, 255, 255)


def test_accepts_a_photo_of_exactly_10_megabytes(api_client):
    assert upload_content(api_client, build_padded_photo(10 * MEGABYTE)).status_code == 201


@pytest.mark.parametrize("size_bytes", [10 * MEGABYTE + 1, 11 * MEGABYTE])
def test_refuses_a_photo_above_10_megabytes(api_client, size_bytes):
    response = upload_content(api_client, build_padded_photo(size_bytes))

    assert response.status_code == 413
    assert response.json() == {"code": "too_large", "detail": "file: Must be at most 10 MB."}


@pytest.mark.parametrize("side_length", [7_500, 10_000, 60_000])
def test_refuses_huge_dimensions_from_the_header_alone(api_client, side_length):
    response = upload_content(api_client, build_png_header(side_length))

    assert response.status_code == 413
    assert response.json()["detail"] == "file: The image has more than 52000000 pixels."


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"A text file with a new name", id="text"),
        pytest.param(build_photo_file((600, 400)).read()[:-500], id="truncated"),
        pytest.param(build_photo_file(image_format="TIFF").read(), id="TIFF"),
        pytest.param(build_video_file().read(), id="video"),
    ],
)
def test_refuses_content_that_is_not_a_photo(api_client, content):
    response = upload_content(api_client, content)

    assert (response.status_code, response.json()["code"]) == (400, "unsupported_media")
    assert not Attachment.objects.exists()


def test_refuses_a_form_with_no_file(api_client):
    response = api_client.post("/attachments", {"file": "text"}, format="multipart")

    assert (response.status_code, response.json()["code"]) == (400, "invalid")


def test_limits_the_upload_rate(api_client, monkeypatch):
    monkeypatch.setitem(UploadRateThrottle.THROTTLE_RATES, "upload", "1/hour")
    upload_content(api_client, build_photo_file().read())

    assert upload_content(api_client, build_photo_file().read()).json()["code"] == "throttled"


@pytest.mark.parametrize(
    ("brand", "expected_type"), [(b"isom", "video/mp4"), (b"qt  ", "video/quicktime")]
)
def test_staff_can_send_a_video_above_the_photo_limit(account, brand, expected_type):
    video = build_video_file(media=bytes(11 * MEGABYTE), brand=brand)

    attachment = create_staff_message(account, file=video).attachment

    assert (attachment.kind, attachment.content_type) == ("video", expected_type)
    assert attachment.file.size == video.size


def test_refuses_a_video_above_100_megabytes(account):
    with pytest.raises(ServiceError, match="at most 100 MB"):
        create_staff_message(account, file=build_video_file(media=bytes(100 * MEGABYTE)))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"A text file with a new name", id="text"),
        pytest.param(build_video_file().read()[:-1], id="truncated"),
        pytest.param(build_video_file(track_type=b"soun").read(), id="audio"),
        pytest.param(struct.pack(">I4sQ", 1, b"ftyp", 0), id="box of no size"),
    ],
)
def test_refuses_a_staff_file_that_only_has_the_name_of_a_video(account, content):
    with pytest.raises(ServiceError, match="unsupported_media"):
        create_staff_message(account, file=SimpleUploadedFile("video.mp4", content, "video/mp4"))


def test_deletes_only_uploads_that_stayed_unused_for_a_day(
    account, settings, time_machine, django_capture_on_commit_callbacks
):
    create_attachment(account)
    used_attachment = create_attachment(account)
    create_account_message(account, attachment_id=used_attachment.pk)
    time_machine.move_to(timezone.now() + timedelta(days=1))
    recent_attachment = create_attachment(account)

    with django_capture_on_commit_callbacks(execute=True):
        delete_unused_attachments()

    assert set(Attachment.objects.all()) == {used_attachment, recent_attachment}
    assert len(list(settings.MEDIA_ROOT.rglob("*.jpg"))) == 2
