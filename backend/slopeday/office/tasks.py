from celery import shared_task

from slopeday.accounts.models import StaffUser
from slopeday.office.sections.sign_in.emails import send_password_link


@shared_task(autoretry_for=(OSError,), retry_backoff=10)
def send_staff_password_reset(email: str) -> None:
    """Looks the address up here, so that the page's response time does not reveal who is staff."""
    if staff_user := StaffUser.objects.filter(email=email, is_active=True).first():
        send_password_link(staff_user=staff_user)
