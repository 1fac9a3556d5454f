from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from slopeday.accounts.models import StaffUser
from slopeday.office.models import FormSubmission
from slopeday.office.sections.sign_in.emails import send_password_link

SUBMISSION_RETENTION = timedelta(days=30)


@shared_task(autoretry_for=(OSError,), retry_backoff=10)
def send_staff_password_reset(email: str) -> None:
    """Looks the address up here, so that the page's response time does not reveal who is staff."""
    if staff_user := StaffUser.objects.filter(email=email, is_active=True).first():
        send_password_link(staff_user=staff_user)


@shared_task
def prune_form_submissions() -> None:
    FormSubmission.objects.filter(created_at__lt=timezone.now() - SUBMISSION_RETENTION).delete()
