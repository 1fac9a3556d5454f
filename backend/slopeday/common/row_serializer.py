from collections.abc import Callable
from functools import cached_property
from operator import attrgetter
from typing import Any, TypeVar

from rest_framework.serializers import Field, Serializer

RowT = TypeVar("RowT")
Converter = Callable[[Any], Any]


# For the objects of a long list: resolves each field's source once, where Serializer does so for
# every row. A docstring would end up in the OpenAPI file.
class RowSerializer(Serializer[RowT]):
    @cached_property
    def field_readers(self) -> list[tuple[str, Converter, Converter]]:
        return [
            (name, _build_getter(field), field.to_representation)
            for name, field in self.fields.items()
        ]

    def to_representation(self, instance: RowT) -> dict[str, Any]:
        return {
            name: None if (value := get_value(instance)) is None else represent_value(value)
            for name, get_value, represent_value in self.field_readers
        }


def _build_getter(field: Field[Any, Any, Any, Any]) -> Converter:
    has_custom_getter = type(field).get_attribute is not Field.get_attribute
    # `get_attribute` turns a missing relation into None for a nullable field.
    if has_custom_getter or field.allow_null or not field.source_attrs:
        return field.get_attribute
    return attrgetter(".".join(field.source_attrs))
