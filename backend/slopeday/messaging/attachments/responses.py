"""Serves an attachment with byte ranges, which iOS needs for video and Django does not support."""

import re
from collections.abc import Iterator
from http import HTTPStatus

from django.db.models.fields.files import FieldFile
from django.http import FileResponse, HttpRequest, JsonResponse, StreamingHttpResponse
from django.http.response import HttpResponseBase

from slopeday.common.errors import ErrorCode
from slopeday.messaging.models import Attachment

RANGE_PATTERN = re.compile(
    r"bytes=(?:(?P<first>\d{1,19})-(?P<last>\d{0,19})|-(?P<suffix_length>\d{1,19}))", re.ASCII
)
CHUNK_BYTES = 256 * 1024


def build_attachment_response(request: HttpRequest, attachment: Attachment) -> HttpResponseBase:
    """Return the file, or the part that the Range header names. The caller checks access."""
    file_size = attachment.file.size
    byte_range = _parse_byte_range(request.headers.get("Range", ""), file_size)
    # No HTTP cache may keep a copy that outlives the sign-in.
    headers = {"Accept-Ranges": "bytes", "Cache-Control": "private, no-store"}

    if byte_range is None:
        return FileResponse(
            attachment.file.open("rb"),
            content_type=attachment.content_type,
            filename=attachment.download_name,
            headers=headers,
        )
    if not byte_range:
        return JsonResponse(
            {"code": ErrorCode.INVALID, "detail": f"Range: The file has {file_size} bytes."},
            status=HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
            headers={"Content-Range": f"bytes */{file_size}"},
        )
    return StreamingHttpResponse(
        _read_chunks(attachment.file, byte_range),
        status=HTTPStatus.PARTIAL_CONTENT,
        content_type=attachment.content_type,
        headers={
            **headers,
            "Content-Length": str(len(byte_range)),
            "Content-Range": f"bytes {byte_range[0]}-{byte_range[-1]}/{file_size}",
        },
    )


def _parse_byte_range(header: str, file_size: int) -> range | None:
    """Return None for an absent, malformed or multiple range, which RFC 9110 lets us ignore."""
    match = RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    if match["suffix_length"]:
        return range(max(file_size - int(match["suffix_length"]), 0), file_size)
    stop = int(match["last"]) + 1 if match["last"] else file_size
    return range(int(match["first"]), min(stop, file_size))


def _read_chunks(file: FieldFile, byte_range: range) -> Iterator[bytes]:
    with file.open("rb"):
        file.seek(byte_range.start)
        for offset in byte_range[::CHUNK_BYTES]:
            yield file.read(min(CHUNK_BYTES, byte_range.stop - offset))
