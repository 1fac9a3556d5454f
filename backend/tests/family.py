"""An account with a row in every model that can hold account data."""

from datetime import timedelta
from types import SimpleNamespace

import time_machine
from django.utils import timezone

from slopeday.bookings.services.evaluations import record_evaluation
from slopeday.deletion.services import create_deletion_request
from slopeday.notifications.models import RelayRequest
from slopeday.oauth.codes import create_authorization_code
from slopeday.oauth.invitations import invite_accounts
from slopeday.rentals.models import WalletPass
from tests.accounts.factories import AccountFactory, StudentFactory
from tests.billing.factories import PunchCardFactory, create_invoice, credit_invoice, pay_invoice
from tests.bookings.factories import BookingFactory, LessonRequestFactory, WaitlistEntryFactory
from tests.helpers import create_api_client
from tests.lessons.factories import SlotFactory
from tests.messaging.factories import (
    create_account_message,
    create_attachment,
    create_staff_message,
)
from tests.rentals.factories import RentalCardFactory

# Part of every free-text value of the family, so that a test can search for leaks.
MARKER = "zugspitz"


def create_family(center):
    account = AccountFactory(
        center=center, name=MARKER, email=f"{MARKER}@example.com", phone=MARKER
    )
    student = StudentFactory(account=account, first_name=MARKER)
    api_client = create_api_client(account)
    invite_accounts(accounts=[account])
    create_authorization_code(account=account, redirect_uri="app:/", code_challenge="challenge")
    create_evaluated_lesson(student)
    return SimpleNamespace(
        account=account,
        student=student,
        api_client=api_client,
        punch_card=PunchCardFactory(student=student, name=MARKER),
        booking=create_idempotent_booking(api_client, student),
        lesson_request=LessonRequestFactory(student=student, note=MARKER),
        waitlist_entry=WaitlistEntryFactory(
            student=student, slot__start=timezone.now() + timedelta(days=5)
        ),
        invoice=create_settled_invoice(account),
        rental_card=create_rental_card_with_pass(student),
        attachment=create_conversation(account),
        notification=create_relayed_notification(account),
        deletion_request=create_deletion_request(account=account)[0],
    )


def create_evaluated_lesson(student):
    with time_machine.travel(timezone.now() - timedelta(days=10)):
        booking = BookingFactory(student=student)
    record_evaluation(booking=booking, skills=[{"name": "Balance", "score": 4}], comment=MARKER)


def create_idempotent_booking(api_client, student):
    slot = SlotFactory(center=student.account.center, price_credits=1)
    body = {"studentId": str(student.pk), "slotId": str(slot.pk)}
    api_client.post("/bookings", body, headers={"Idempotency-Key": "key-1"})
    return slot.bookings.get()


def create_settled_invoice(account):
    invoice = create_invoice(account, amounts_cents=(1000, 2000))
    credit_invoice(invoice, line_count=1)
    pay_invoice(invoice, 2000)
    return invoice


def create_rental_card_with_pass(student):
    rental_card = RentalCardFactory(student=student, item=MARKER)
    WalletPass.objects.create(rental_card=rental_card)
    return rental_card


def create_conversation(account):
    """Return the attachment that the account sent."""
    attachment = create_attachment(account)
    create_account_message(account, text=MARKER, attachment_id=attachment.pk)
    create_staff_message(account, text=MARKER)
    return attachment


def create_relayed_notification(account):
    notification = account.notifications.first()
    device_session = account.device_sessions.get()
    RelayRequest.objects.create(notification=notification, device_session_id=device_session.pk)
    return notification
