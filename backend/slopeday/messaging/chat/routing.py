from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from slopeday.messaging.chat.consumer import ChatConsumer

# No Origin check: the token is the only credential, and no browser sends it unasked.
socket_router = URLRouter(
    [path("chat", ChatConsumer.as_asgi()), re_path("", WebsocketDenier.as_asgi())]
)
