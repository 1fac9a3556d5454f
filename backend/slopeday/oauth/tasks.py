from celery import shared_task
from django.contrib.sessions.backends.db import SessionStore
from django.utils import timezone

from slopeday.accounts.models import AttemptCounter, DeviceSession
from slopeday.oauth.models import AuthorizationCode


@shared_task
def prune_sign_in_data() -> None:
    now = timezone.now()
    AttemptCounter.objects.filter(expires_at__lt=now).delete()
    AuthorizationCode.objects.filter(expires_at__lt=now).delete()
    DeviceSession.objects.filter(expires_at__lt=now).delete()
    SessionStore.clear_expired()
