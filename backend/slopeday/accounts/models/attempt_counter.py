from django.db import models


class AttemptCounter(models.Model):
    """Counts attempts in MySQL, so that their limit holds while Redis is down."""

    key = models.CharField(max_length=64, primary_key=True)
    attempt_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"Attempt counter {self.key}"
