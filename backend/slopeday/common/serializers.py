from datetime import datetime
from functools import cached_property
from typing import Any, cast
from zoneinfo import ZoneInfo

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from slopeday.common.errors import ErrorCode

MAX_ID_LENGTH = 18


@extend_schema_field({"type": "string", "pattern": f"^[0-9]{{1,{MAX_ID_LENGTH}}}$"})
class IdField(serializers.Field[int, object, str, Any]):
    """A primary key, which the API shows as an opaque string."""

    default_error_messages = {"invalid": "Must be an id string."}

    def to_representation(self, value: int) -> str:
        return str(value)

    def to_internal_value(self, data: object) -> int:
        if not (isinstance(data, str) and data.isdecimal() and len(data) <= MAX_ID_LENGTH):
            self.fail("invalid")
        return int(data)


class CenterDateTimeField(serializers.DateTimeField):
    """An instant with the UTC offset of `context["center"]`, from which the app formats it."""

    @cached_property
    def zone(self) -> ZoneInfo:
        return cast(ZoneInfo, self.context["center"].zone)

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(self.zone).isoformat(timespec="seconds")


class ConstantField(serializers.ChoiceField):
    """A field with one value, such as the `type` of a socket event."""

    def __init__(self, value: str) -> None:
        super().__init__(choices=[value])
        self.constant = value

    def get_attribute(self, instance: object) -> str:
        return self.constant


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(ErrorCode.choices)
    detail = serializers.CharField()


class PageQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.CharField(
        required=False, max_length=500, help_text="The `next` value of the previous page."
    )
    limit = serializers.IntegerField(min_value=1, max_value=100, default=50)
