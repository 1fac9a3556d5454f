from typing import Any

from drf_spectacular.generators import SchemaGenerator

from slopeday.common.schema import register_components
from slopeday.messaging.chat import serializers
from slopeday.notifications.serializers import NotificationNewEventSerializer


def add_socket_events(
    result: dict[str, Any], generator: SchemaGenerator, **kwargs: Any
) -> dict[str, Any]:
    """Add the socket's frames to the OpenAPI file, from which the app takes their types."""
    register_components(
        generator,
        [
            serializers.MessageSendEventSerializer,
            serializers.PingEventSerializer,
            serializers.MessageAckEventSerializer,
            serializers.MessageNewEventSerializer,
            serializers.MessageReadEventSerializer,
            serializers.PongEventSerializer,
            serializers.SocketErrorEventSerializer,
            NotificationNewEventSerializer,
        ],
    )
    return result
