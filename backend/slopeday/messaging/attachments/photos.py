"""Checks a photo by decoding it, and re-encodes it as an upright JPEG with no metadata."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps

from slopeday.common.errors import ErrorCode, InvalidInputError, TooLargeError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
# Admits the 50-megapixel cameras of phones.
MAX_PIXEL_COUNT = 52_000_000
MAX_STORED_SIZE = (2048, 2048)
JPEG_QUALITY = 85


@dataclass(frozen=True)
class EncodedPhoto:
    content: bytes
    width: int
    height: int


def encode_photo(file: IO[bytes]) -> EncodedPhoto:
    try:
        image = _decode_image(file)
    except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
        raise TooLargeError(
            ErrorCode.TOO_LARGE, f"file: The image has more than {MAX_PIXEL_COUNT} pixels."
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            ErrorCode.UNSUPPORTED_MEDIA, "file: Must be a complete JPEG, PNG or WebP image."
        ) from error

    # A new image inherits no EXIF data, XMP data or comment, any of which can hold a location.
    canvas = Image.new("RGB", image.size, "white")
    pixels = image.convert("RGBA")
    canvas.paste(pixels, mask=pixels)
    color_profile = image.info.get("icc_profile") if image.mode.startswith("RGB") else None
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=color_profile)
    return EncodedPhoto(output.getvalue(), *canvas.size)


def _decode_image(file: IO[bytes]) -> Image.Image:
    # Opening reads only the header, so an oversized image is refused before it is decoded.
    image = Image.open(file, formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError(f"The image has {image.width} x {image.height} pixels.")
    image.thumbnail(MAX_STORED_SIZE, reducing_gap=1.0)
    _apply_orientation(image)
    return image


def _apply_orientation(image: Image.Image) -> None:
    # exif_transpose serializes the other tags, and a malformed one raises an arbitrary exception.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    # IndexError means that the orientation tag has no value, so the photo needs no rotation.
    with suppress(IndexError):
        ImageOps.exif_transpose(image, in_place=True)
