from django.db import models

from slopeday.accounts.models import Account

MAX_REDIRECT_URI_LENGTH = 200


class AuthorizationCode(models.Model):
    code_hash = models.CharField(max_length=43, primary_key=True, db_collation="utf8mb4_bin")
    account = models.ForeignKey(Account, models.CASCADE, related_name="authorization_codes")
    redirect_uri = models.CharField(max_length=MAX_REDIRECT_URI_LENGTH)
    code_challenge = models.CharField(max_length=43)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"Authorization code of account {self.account_id}"
