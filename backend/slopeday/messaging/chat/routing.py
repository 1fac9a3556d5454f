from typing import Any

from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import re_path

from slopeday.messaging.chat.consumer import ChatConsumer

# Any, because Django's stubs admit only HTTP views in a URL pattern.
APPLICATIONS: dict[str, Any] = {r"^chat\Z": ChatConsumer.as_asgi(), "": WebsocketDenier.as_asgi()}
ROUTES: list[Any] = [re_path(pattern, application) for pattern, application in APPLICATIONS.items()]

# No Origin check: the token is the only credential, and no browser sends it automatically.
socket_router = URLRouter(ROUTES)
