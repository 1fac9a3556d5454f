"""Development settings: plain HTTP, any host, the browser preview and the stand-ins."""

import dev.environment  # noqa: F401 (sets the variables that config.settings reads)

# isort: split
from config.settings import *  # noqa: F403 (a settings module extends another by star import)
from config.settings import (
    BASE_DIR,
    INSTALLED_APPS,
    MIDDLEWARE,
    OAUTH_REDIRECT_URI_PATTERNS,
    STORAGES,
)

DEBUG = True
ALLOWED_HOSTS = ["*"]
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
ROOT_URLCONF = "dev.urls"

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

STATIC_ROOT = None
STORAGES = {
    **STORAGES,
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True

CELERY_BEAT_SCHEDULE_FILENAME = str(BASE_DIR / "var" / "celerybeat-schedule")

WALLET_CLIENT = {"BACKEND": "dev.google_wallet.client.StandInWalletClient", "OPTIONS": {}}

# Expo Go and the browser preview.
OAUTH_REDIRECT_URI_PATTERNS = [
    *OAUTH_REDIRECT_URI_PATTERNS,
    r"exp://[\w.:-]+/--/oauth-callback",
    r"http://(localhost|127\.0\.0\.1):\d+/oauth-callback",
]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key", "range", "x-center-id"]
SECURE_CROSS_ORIGIN_OPENER_POLICY = None
