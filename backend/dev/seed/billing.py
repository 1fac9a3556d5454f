from datetime import date, timedelta

import time_machine
from django.utils import timezone

from dev.seed.families import get_student
from slopeday.billing.models import Invoice, PaymentMethod, PunchCard
from slopeday.billing.services.credits import adjust_credits, charge_credits, issue_punch_card
from slopeday.billing.services.invoices import InvoiceLineInput, issue_credit_note, issue_invoice
from slopeday.billing.services.notifications import notify_overdue_invoices
from slopeday.billing.services.payments import record_payment, record_refund
from slopeday.centers.models import Center
from slopeday.rentals.models import RentalCard
from slopeday.rentals.services import issue_rental_card, return_rental_card


def seed_billing(center: Center) -> None:
    _seed_punch_cards(center)
    _seed_invoices(center)
    _seed_rental_cards(center)


def _seed_punch_cards(center: Center) -> None:
    with _backdate_clock(days=70):
        expired_card = _issue_card(center, "Anna", "Autumn glacier card", total=3, valid_days=31)
        charge_credits(punch_card=expired_card, credits=1, description="Glacier warm-up")
    with _backdate_clock(days=40):
        empty_card = _issue_card(center, "Mia", "Taster voucher", total=1, valid_days=None)
        charge_credits(punch_card=empty_card, credits=1, description="Taster lesson")
    with _backdate_clock(days=21):
        expiring_card = _issue_card(center, "Theo", "Holiday card", total=8, valid_days=30)
        charge_credits(punch_card=expiring_card, credits=2, description="Snow garden weekend")
    with _backdate_clock(days=18):
        adjust_credits(punch_card=expiring_card, credits_delta=1, description="Lift closed by wind")


def _seed_invoices(center: Center) -> None:
    with _backdate_clock(days=49):
        paid = _issue_invoice(center, ("10-lesson card", "Mia", 39000))
        _pay_invoice(paid, 39000, PaymentMethod.CARD)
    with _backdate_clock(days=44):
        cancelled = _issue_invoice(center, ("Avalanche course", "Anna", 12000))
        _pay_invoice(cancelled, 12000, PaymentMethod.CASH)
    with _backdate_clock(days=41):
        issue_credit_note(invoice=cancelled, lines=cancelled.lines.all(), reason="Too little snow")
        record_refund(
            invoice=cancelled,
            amount_cents=12000,
            method=PaymentMethod.CASH,
            paid_on=center.get_local_date(),
        )
    with _backdate_clock(days=37):
        _issue_invoice(center, ("Private lesson", "Mia", 6800))
        _issue_invoice(center, ("Race training", "Łucja", 14500))
    with _backdate_clock(days=12):
        refund_due = _issue_invoice(
            center, ("Guided ski tour", "Anna", 8500), ("Helmet rental", "Theo", 1500)
        )
        _pay_invoice(refund_due, 10000, PaymentMethod.CARD)
    with _backdate_clock(days=7):
        notify_overdue_invoices(center=center)
        issue_credit_note(invoice=refund_due, lines=refund_due.lines.all()[:1], reason="Storm")
        _issue_invoice(center, ("Season rental", "Дарина", 9500))
        _issue_invoice(center, ("Race training", "さくら", 14500))
    with _backdate_clock(days=3):
        part_paid = _issue_invoice(
            center, ("Private lesson", "Theo", 6800), ("Season rental", "Mia", 9500)
        )
    with _backdate_clock(days=1):
        _pay_invoice(part_paid, 10000, PaymentMethod.BANK_TRANSFER)


def _seed_rental_cards(center: Center) -> None:
    _issue_rental(center, "Anna", "Touring skis and skins", day_offsets=(8, 9))
    _issue_rental(center, "Mia", "Junior skis and boots", day_offsets=(-3, 79))
    _issue_rental(center, "Theo", "Kids’ helmet", day_offsets=(-12, -5))
    _issue_rental(center, "Дарина", "Junior skis and boots", day_offsets=(-7, 79))
    with _backdate_clock(days=18):
        returned = _issue_rental(center, "Anna", "Slalom test skis", day_offsets=(-2, 0))
        return_rental_card(rental_card=returned)


def _backdate_clock(*, days: int) -> time_machine.travel:
    return time_machine.travel(timezone.now().timestamp() - timedelta(days=days).total_seconds())


def _get_date(center: Center, day_offset: int) -> date:
    return center.get_local_date() + timedelta(days=day_offset)


def _issue_card(
    center: Center, first_name: str, name: str, *, total: int, valid_days: int | None
) -> PunchCard:
    return issue_punch_card(
        student=get_student(center, first_name),
        name=name,
        total=total,
        expires_on=_get_date(center, valid_days) if valid_days else None,
    )


def _issue_invoice(center: Center, *lines: tuple[str, str, int]) -> Invoice:
    """Each line is a text, a student's first name and an amount."""
    line_inputs = [InvoiceLineInput(*line) for line in lines]
    account = get_student(center, line_inputs[0].detail).account
    return issue_invoice(account=account, lines=line_inputs)


def _pay_invoice(invoice: Invoice, amount_cents: int, method: PaymentMethod) -> None:
    paid_on = invoice.center.get_local_date()
    record_payment(invoice=invoice, amount_cents=amount_cents, method=method, paid_on=paid_on)


def _issue_rental(
    center: Center, first_name: str, item: str, *, day_offsets: tuple[int, int]
) -> RentalCard:
    valid_from, valid_to = (_get_date(center, offset) for offset in day_offsets)
    student = get_student(center, first_name)
    return issue_rental_card(student=student, item=item, valid_from=valid_from, valid_to=valid_to)
