"""Helpers for the OpenAPI file."""

from collections.abc import Iterable
from functools import cache
from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import inline_serializer
from rest_framework import serializers
from rest_framework.views import APIView

from slopeday.common.serializers import ErrorSerializer

SerializerClass = type[serializers.Serializer[Any]]


@cache
def describe_page(row_serializer: SerializerClass) -> serializers.Serializer[Any]:
    """Return the schema of a page of rows: `SlotPage` for `SlotSerializer`."""
    return inline_serializer(
        name=f"{row_serializer.__name__.removesuffix('Serializer')}Page",
        fields={
            "results": row_serializer(many=True),
            "next": serializers.CharField(allow_null=True),
        },
    )


def register_components(
    generator: SchemaGenerator, serializer_classes: Iterable[SerializerClass]
) -> None:
    """Add schema components that no view declares. Call it from a postprocessing hook."""
    inspector = AutoSchema()
    inspector.registry = generator.registry
    inspector.view = APIView(request=None)
    inspector.method = "GET"
    for serializer_class in serializer_classes:
        inspector.resolve_serializer(serializer_class, "response")


def add_error_responses(
    result: dict[str, Any], generator: SchemaGenerator, **kwargs: Any
) -> dict[str, Any]:
    """Declare `{code, detail}` as the default response of every operation."""
    register_components(generator, [ErrorSerializer])
    for operations in result["paths"].values():
        for operation in operations.values():
            schema = {"$ref": "#/components/schemas/Error"}
            operation["responses"].setdefault(
                "default",
                {"description": "An error", "content": {"application/json": {"schema": schema}}},
            )
    return result
