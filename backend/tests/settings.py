import os

from dev.settings import *  # noqa: F403 (a settings module extends another by star import)
from dev.settings import CACHES, CELERY_BROKER_TRANSPORT_OPTIONS, CHANNEL_LAYERS

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

# Keeps the tests' keys apart from those of a development server on the same Redis.
REDIS_KEY_PREFIX = os.environ.get("REDIS_KEY_PREFIX", "test")
CACHES["default"]["KEY_PREFIX"] = REDIS_KEY_PREFIX
CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = f"{REDIS_KEY_PREFIX}-asgi"
CELERY_BROKER_TRANSPORT_OPTIONS["global_keyprefix"] = f"{REDIS_KEY_PREFIX}-celery:"
