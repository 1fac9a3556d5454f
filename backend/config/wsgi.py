import os

from django.core.wsgi import get_wsgi_application

from slopeday.common.log_filter import install_log_filter

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = get_wsgi_application()

install_log_filter()
