from slopeday.accounts.models import StaffUser
from slopeday.centers.models import Center
from slopeday.common.errors import ErrorCode, ServiceError
from slopeday.common.transactions import run_in_transaction
from slopeday.office.base.slugs import build_unique_slug
from slopeday.office.sections.staff.services import invite_staff_user


@run_in_transaction
def create_center(*, center: Center, first_staff_user: StaffUser) -> None:
    center.tenant_id = build_unique_slug(
        center.name, queryset=Center.objects.all(), field_name="tenant_id"
    )
    center.save()
    first_staff_user.center = center
    invite_staff_user(staff_user=first_staff_user)


def reinvite_first_staff_user(*, center: Center, staff_user: StaffUser) -> None:
    """Refuses once staff have signed in, so that an operator cannot invite themselves in."""
    if center.staff_users.filter(last_login__isnull=False).exists():
        raise ServiceError(ErrorCode.INVALID_STATE, f"Staff of center {center.pk} have signed in.")
    invite_staff_user(staff_user=staff_user)
