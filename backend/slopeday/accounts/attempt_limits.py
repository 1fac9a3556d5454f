from dataclasses import dataclass
from datetime import timedelta

from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac

from slopeday.accounts.models import AttemptCounter
from slopeday.accounts.models.email_user import normalize_email


@dataclass(frozen=True)
class AttemptLimit:
    """Limits attempts per e-mail address, never per IP address, which a whole lodge shares.

    `realm` separates the users who can share an address: a tenant id, or the back office.
    """

    action: str
    max_attempts: int
    window: timedelta

    def consume_attempt(self, *, realm: str, email: str) -> bool:
        """Count one attempt and return whether it is within the limit."""
        key = self._build_key(realm, email)
        now = timezone.now()
        AttemptCounter.objects.get_or_create(key=key, defaults={"expires_at": now + self.window})
        counter = AttemptCounter.objects.filter(key=key)
        counter.filter(expires_at__lte=now).update(attempt_count=0, expires_at=now + self.window)
        below_limit = counter.filter(attempt_count__lt=self.max_attempts)
        return below_limit.update(attempt_count=F("attempt_count") + 1) == 1

    def reset_attempts(self, *, realm: str, email: str) -> None:
        AttemptCounter.objects.filter(key=self._build_key(realm, email)).update(attempt_count=0)

    def _build_key(self, realm: str, email: str) -> str:
        subject = f"{realm}:{normalize_email(email)}"
        return salted_hmac(self.action, subject, algorithm="sha256").hexdigest()


SIGN_IN_LIMIT = AttemptLimit("sign-in", max_attempts=10, window=timedelta(minutes=15))
PASSWORD_RESET_LIMIT = AttemptLimit("password-reset", max_attempts=3, window=timedelta(hours=1))
