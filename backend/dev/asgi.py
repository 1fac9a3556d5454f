import os
import warnings

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")

from config.asgi import application

__all__ = ["application"]

# Only development serves files over ASGI, where Django buffers each one and warns about it.
warnings.filterwarnings("ignore", "StreamingHttpResponse must consume synchronous iterators")
