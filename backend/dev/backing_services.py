"""Reaches MySQL and Redis before anything else does, to fail with one clear line."""

from urllib.parse import urlsplit

import redis
from django.conf import settings
from django.core.management import CommandError
from django.db import OperationalError, connection
from django.db.backends.mysql.base import DatabaseWrapper


def check_redis() -> None:
    try:
        with redis.Redis.from_url(settings.REDIS_URL, socket_timeout=3) as client:
            client.ping()
    except redis.RedisError as error:
        url = urlsplit(settings.REDIS_URL)
        raise CommandError(
            f"REDIS_URL: cannot use Redis at {url.hostname}:{url.port or 6379}: {error}"
        ) from error


def create_database(*, drop_existing: bool) -> None:
    database = connection.settings_dict
    quoted_name = connection.ops.quote_name(database["NAME"])
    server_connection = DatabaseWrapper({**database, "NAME": ""})
    try:
        with server_connection.cursor() as cursor:
            if drop_existing:
                cursor.execute(f"DROP DATABASE IF EXISTS {quoted_name}")
            cursor.execute(f"CREATE DATABASE IF NOT EXISTS {quoted_name} CHARACTER SET utf8mb4")
    except OperationalError as error:
        address = f"{database['HOST']}:{database['PORT'] or 3306}"
        raise CommandError(
            f"DATABASE_URL: cannot use MySQL at {address}: {error.args[-1]}"
        ) from error
    finally:
        server_connection.close()
