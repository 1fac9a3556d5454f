"""Each check of the fault run must fail on the damage that it describes."""

import pytest

from benchmarks.faults.invariants import check_bookings, check_notifications, compare_values
from slopeday.billing.models import CreditTransaction, InvoiceCounter
from slopeday.bookings.models import Booking, BookingState
from slopeday.bookings.services.cancellation import cancel_booking_as_staff
from slopeday.lessons.models import Slot
from slopeday.notifications.models import Notification, NotificationKind
from tests.billing.factories import PunchCardFactory, create_invoice
from tests.bookings.factories import BookingFactory


@pytest.fixture(autouse=True)
def credit_booking(student):
    PunchCardFactory(student=student)
    return BookingFactory(student=student, slot__price_credits=1)


@pytest.fixture(autouse=True)
def invoiced_booking(center, credit_booking):
    return BookingFactory(student__account__center=center, slot__price_cents=6500)


def get_booking_states():
    return dict(Booking.objects.values_list("pk", "state"))


def list_booking_failures(acknowledged_states):
    results = check_bookings(Slot.objects.values_list("pk"), acknowledged_states)
    return [result.description for result in results if not result.has_passed]


@pytest.mark.parametrize("actual_ids", [[1], [1, 2, 2]], ids=["lost", "duplicated"])
def test_row_that_does_not_exist_once_is_a_mismatch(actual_ids):
    assert compare_values("Rows", expected=[1, 2], actual=actual_ids).mismatches == [2]


def test_check_of_no_rows_fails():
    assert not compare_values("Rows", expected=[], actual=[]).has_passed


def test_intact_bookings_pass():
    assert list_booking_failures(get_booking_states()) == []


def test_lost_cancellation_fails(credit_booking):
    acknowledged_states = get_booking_states() | {credit_booking.pk: BookingState.CANCELLED}

    [failure] = list_booking_failures(acknowledged_states)

    assert "acknowledged state" in failure


def test_seat_that_was_taken_twice_fails():
    Slot.objects.update(booked=2)

    [failure] = list_booking_failures(get_booking_states())

    assert "booked seats" in failure


def test_lost_credit_transaction_fails():
    CreditTransaction.objects.all().delete()

    [failure] = list_booking_failures(get_booking_states())

    assert "its transactions" in failure


def test_cancellation_that_returns_no_credit_fails(credit_booking):
    cancel_booking_as_staff(booking=credit_booking, reason="Storm", refund=False)

    [failure] = list_booking_failures(get_booking_states())

    assert "charges of its bookings" in failure


def test_cancellation_without_a_credit_note_fails(invoiced_booking):
    cancel_booking_as_staff(booking=invoiced_booking, reason="Storm", refund=False)

    [failure] = list_booking_failures(get_booking_states())

    assert "Each new invoice" in failure


def test_invoice_without_a_booking_fails(account):
    create_invoice(account)

    [failure] = list_booking_failures(get_booking_states())

    assert "Each new invoice" in failure


def test_skipped_invoice_number_fails():
    InvoiceCounter.objects.update(last_number=2)

    [failure] = list_booking_failures(get_booking_states())

    assert "no gap" in failure


def test_lost_confirmation_fails(credit_booking):
    confirmations = Notification.objects.filter(kind=NotificationKind.BOOKING_CREATED)
    confirmations.filter(target_id=credit_booking.pk).delete()

    results = check_notifications(
        started_at=credit_booking.created_at,
        booking_ids=list(get_booking_states()),
        reminded_booking_ids=[],
        relayed_ids=set(Notification.objects.values_list("pk", flat=True)),
    )

    assert [result.mismatches for result in results if result.mismatches] == [[credit_booking.pk]]
