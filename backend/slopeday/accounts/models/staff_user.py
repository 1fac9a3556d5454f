from typing import ClassVar

from django.contrib.auth.base_user import BaseUserManager
from django.db import models

from slopeday.accounts.models.email_user import EmailUser, normalize_email
from slopeday.centers.models import Center


class StaffUserManager(BaseUserManager["StaffUser"]):
    def get_by_natural_key(self, username: str | None) -> "StaffUser":
        return self.get(email=normalize_email(username or ""))

    def create_superuser(self, email: str, first_name: str, password: str) -> "StaffUser":
        """Create an operator. `manage.py createsuperuser` calls this."""
        operator = self.model(email=email, first_name=first_name)
        operator.set_password(password)
        operator.save()
        return operator


class StaffUser(EmailUser):
    """A user of the back office: a center's staff member, or an operator if `center` is null."""

    email = models.EmailField("e-mail", db_collation="utf8mb4_bin", unique=True)
    first_name = models.CharField(max_length=60)
    last_name = models.CharField(max_length=90, blank=True)
    center = models.ForeignKey(
        Center, models.PROTECT, null=True, blank=True, related_name="staff_users"
    )
    is_active = models.BooleanField("active", default=True)

    objects: ClassVar[StaffUserManager] = StaffUserManager()

    REQUIRED_FIELDS = ["first_name"]

    # Django admin admits users by this attribute.
    is_staff = True

    class Meta:
        verbose_name = "staff member"

    def __str__(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()

    @property
    def is_operator(self) -> bool:
        return self.center_id is None
