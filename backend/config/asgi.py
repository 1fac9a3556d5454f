import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from slopeday.common.log_filter import install_log_filter

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()

from slopeday.messaging.chat.routing import socket_router  # noqa: E402 (needs the loaded models)

install_log_filter()

application = ProtocolTypeRouter({"http": http_application, "websocket": socket_router})
