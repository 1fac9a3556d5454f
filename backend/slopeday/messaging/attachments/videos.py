"""Recognizes MP4 and QuickTime video, the containers that both iOS and Android play.

Both consist of boxes: a 32-bit size that includes the header, a four-letter type, and a payload.
"""

import os
import re
import struct
from typing import IO

BOX_HEADER = struct.Struct(">I4s")
SIZE_TO_END_OF_FILE = 0
SIZE_IN_64_BITS = 1
MAX_BOX_COUNT = 20_000
MAX_METADATA_BYTES = 16 * 1024 * 1024
VIDEO_TRACK_PATTERN = re.compile(rb"hdlr.{8}vide", re.DOTALL)
QUICKTIME_BRAND = b"qt  "


def detect_video_type(file: IO[bytes]) -> str | None:
    """Return the media type, or None unless `file` is complete and has a video track."""
    payloads = _find_box_payloads(file)
    if not {b"ftyp", b"moov", b"mdat"} <= payloads.keys():
        return None
    if not VIDEO_TRACK_PATTERN.search(_read_payload(file, payloads[b"moov"])):
        return None
    is_quicktime = _read_payload(file, payloads[b"ftyp"]).startswith(QUICKTIME_BRAND)
    return "video/quicktime" if is_quicktime else "video/mp4"


def _find_box_payloads(file: IO[bytes]) -> dict[bytes, range]:
    """Return each top-level payload's offsets by box type, or {} unless boxes fill the file."""
    file_size = file.seek(0, os.SEEK_END)
    payloads: dict[bytes, range] = {}
    offset = 0
    for _ in range(MAX_BOX_COUNT):
        if offset + BOX_HEADER.size > file_size:
            break
        file.seek(offset)
        box_size, box_type = BOX_HEADER.unpack(file.read(BOX_HEADER.size))
        if box_size == SIZE_IN_64_BITS:
            box_size = int.from_bytes(file.read(8))
        elif box_size == SIZE_TO_END_OF_FILE:
            box_size = file_size - offset
        offset += box_size
        payloads[box_type] = range(file.tell(), offset)
    return payloads if offset == file_size else {}


def _read_payload(file: IO[bytes], payload: range) -> bytes:
    file.seek(payload.start)
    return file.read(min(len(payload), MAX_METADATA_BYTES))
