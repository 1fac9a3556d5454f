import os

from dev.settings import *  # noqa: F403 (a settings module extends another by star import)
from dev.settings import CACHES, CELERY_BROKER_TRANSPORT_OPTIONS, CHANNEL_LAYERS, LOGGING

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

# pytest-httpserver logs a delayed reply after its test has ended.
LOGGING["loggers"]["werkzeug"] = {"level": "WARNING"}

# Keeps each test process's keys apart from the others' and from a development server's.
WORKER_ID = os.environ.get("PYTEST_XDIST_WORKER", "main")
REDIS_KEY_PREFIX = os.environ.get("REDIS_KEY_PREFIX", f"test-{WORKER_ID}")
CACHES["default"]["KEY_PREFIX"] = REDIS_KEY_PREFIX
CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = f"{REDIS_KEY_PREFIX}-asgi"
CELERY_BROKER_TRANSPORT_OPTIONS["global_keyprefix"] = f"{REDIS_KEY_PREFIX}-celery:"
