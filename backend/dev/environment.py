"""Defaults for the variables that production must set. Import before config.settings."""

import os

DEFAULT_VARIABLES = {
    "SECRET_KEY": "insecure-secret-key-for-local-development-only",
    "DATABASE_URL": "mysql://root@127.0.0.1:3306/slopeday",
    "REDIS_URL": "redis://127.0.0.1:6379",
    "PUBLIC_URL": "http://localhost:8000",
    "EMAIL_URL": "consolemail://",
    "EMAIL_FROM": "no-reply@slopeday.example",
    # ASGI runs each request on a new thread, which cannot reuse a connection.
    "DATABASE_CONNECTION_MAX_AGE": "0",
}

for name, value in DEFAULT_VARIABLES.items():
    os.environ.setdefault(name, value)
