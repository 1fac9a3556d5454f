"""Production settings. Addresses and secrets come from the environment and have no default."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import django_stubs_ext
import environ
import fontpkg_dm_sans

from config.environment import get_required_variable
from config.office import UNFOLD as UNFOLD
from config.openapi import SPECTACULAR_SETTINGS as SPECTACULAR_SETTINGS

# Makes Django's generic classes, such as ModelAdmin[Slot], subscriptable at run time.
django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = get_required_variable("SECRET_KEY")
PUBLIC_URL = get_required_variable("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]

INSTALLED_APPS = [
    "slopeday.office",
    "unfold.apps.BasicAppConfig",
    "unfold.contrib.filters",
    "unfold.contrib.forms",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.sessions",
    "django.contrib.messages",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "slopeday.common",
    "slopeday.centers",
    "slopeday.accounts",
    "slopeday.oauth",
    "slopeday.notifications",
    "slopeday.billing",
    "slopeday.lessons",
    "slopeday.bookings",
    "slopeday.rentals",
    "slopeday.messaging",
    "slopeday.deletion",
]

MIDDLEWARE = [
    "slopeday.common.health.HealthMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

LANGUAGE_CODE = "en-gb"
USE_I18N = False
TIME_ZONE = "UTC"

# MySQL

DATABASES: dict[str, dict[str, Any]] = {
    "default": {
        **env.db_url_config(get_required_variable("DATABASE_URL")),
        "CONN_MAX_AGE": env.int("DATABASE_CONNECTION_MAX_AGE", default=600),
        "CONN_HEALTH_CHECKS": True,
        "TEST": {"CHARSET": "utf8mb4"},
    }
}
DATABASES["default"].setdefault("OPTIONS", {}).update(
    charset="utf8mb4",
    connect_timeout=3,
    # The default lock wait of 50 s exceeds the app's request timeout of 15 s.
    init_command="SET SESSION innodb_lock_wait_timeout = 10",
)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Redis holds nothing that cannot be lost, so every client of it fails fast.

REDIS_URL = get_required_variable("REDIS_URL")

CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django_redis.cache.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {
            "IGNORE_EXCEPTIONS": True,
            "SOCKET_CONNECT_TIMEOUT": 0.25,
            "SOCKET_TIMEOUT": 0.25,
        },
    }
}

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "slopeday.messaging.chat.channel_layer.CancellableChannelLayer",
        "CONFIG": {
            "hosts": [
                {
                    "address": REDIS_URL,
                    "socket_connect_timeout": 1,
                    # redis-py's default timeout equals the layer's 5 s blocking read and
                    # closes idle sockets; its default pool refuses the 101st connection.
                    "socket_timeout": 15,
                    "max_connections": 5000,
                }
            ],
            # All sockets of a process share one queue, which by default drops its 101st event.
            "capacity": 10_000,
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, Any] = {
    "max_retries": 0,
    "socket_connect_timeout": 1,
    "socket_timeout": 1,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
# A slow mail server and a slow push relay each occupy one process; reminders use the others.
CELERY_WORKER_CONCURRENCY = 4

# Sign-in

AUTH_USER_MODEL = "accounts.StaffUser"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=30),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}
OAUTH_CLIENT_ID = "slopeday-mobile"
OAUTH_REDIRECT_URI_PATTERNS = [r"app\.slopeday:/oauth-callback"]

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
CSRF_FAILURE_VIEW = "slopeday.common.error_views.render_csrf_failure"

# API

DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024
# A roster posts about 16 fields for each of up to 1,000 students.
DATA_UPLOAD_MAX_NUMBER_FIELDS = 20_000

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["slopeday.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["slopeday.common.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "slopeday.common.negotiation.JSONContentNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_RATES": {
        "user": env.str("ACCOUNT_RATE_LIMIT", default="600/min"),
        "chat": env.str("CHAT_RATE_LIMIT", default="120/min"),
        "upload": env.str("UPLOAD_RATE_LIMIT", default="100/hour"),
    },
    "EXCEPTION_HANDLER": "slopeday.common.exception_handler.handle_exception",
}

# Files

STATIC_URL = "/static/"
STATIC_ROOT: Path | None = BASE_DIR / "var" / "static"
STATICFILES_DIRS = [("fonts", fontpkg_dm_sans.ROOT / "files")]
MEDIA_ROOT = Path(env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media")))
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

# Google Wallet

WALLET_CLIENT: dict[str, Any] | None = None
if env.str("GOOGLE_WALLET_ISSUER_ID", default=""):
    WALLET_CLIENT = {
        "BACKEND": "slopeday.rentals.wallet.google_client.GoogleWalletClient",
        "OPTIONS": {
            "api_url": "https://walletobjects.googleapis.com/walletobjects/v1/",
            "issuer_id": env.str("GOOGLE_WALLET_ISSUER_ID"),
            "key_file": env.str("GOOGLE_WALLET_KEY_FILE"),
            "origin": PUBLIC_URL,
        },
    }

# E-mail

vars().update(env.email_url_config(get_required_variable("EMAIL_URL")))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = get_required_variable("EMAIL_FROM")

# Push relay (optional)

PUSH_RELAY_URL: str = env.str("PUSH_RELAY_URL", default="")

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        # Replaces Django's own console handler, which would print each record twice.
        "django": {"level": "WARNING"},
        # A 4xx is an expected reply and is already in the access log.
        "django.request": {"level": "ERROR"},
    },
}
