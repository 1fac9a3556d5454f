from collections.abc import Sequence
from dataclasses import asdict

from slopeday.accounts.models import Account, Student
from slopeday.billing.services.credits import charge_credits
from slopeday.billing.services.invoices import InvoiceLineInput, issue_invoice
from slopeday.bookings.models import Booking, Charge, WaitlistState
from slopeday.bookings.reminders.services import schedule_reminders
from slopeday.bookings.services.idempotency import create_rows_once
from slopeday.bookings.services.notifications import notify_bookings_created
from slopeday.bookings.services.quotes import BookingLine, Quote, QuoteLine, quote_bookings
from slopeday.bookings.services.waitlist_offers import set_entry_state
from slopeday.bookings.services.wording import format_invoice_detail, format_lesson_label
from slopeday.common.errors import ErrorCode
from slopeday.common.transactions import run_in_transaction
from slopeday.lessons.models import Slot


@run_in_transaction
def create_bookings(
    *,
    account: Account,
    lines: Sequence[BookingLine],
    idempotency_key: str | None = None,
    notify: bool = True,
) -> list[Booking]:
    """Book all of `lines` or none, with at most one invoice. The result has their order."""
    quote = quote_bookings(account=account, lines=lines, lock=True)

    def create_rows() -> list[Booking]:
        bookings = _book_quote(account, lines, quote)
        if notify:
            notify_bookings_created(bookings)
        return bookings

    return create_rows_once(
        model=Booking,
        account=account,
        key=idempotency_key,
        payload=[asdict(line) for line in lines],
        create_rows=create_rows,
    )


def create_booking(
    *, student: Student, slot: Slot, expected_charge: Charge | None = None, notify: bool = True
) -> Booking:
    """Book one lesson. Staff book under the same rules as the app."""
    line = BookingLine(student.pk, slot.pk, expected_charge)
    [booking] = create_bookings(account=student.account, lines=[line], notify=notify)
    return booking


def _book_quote(account: Account, lines: Sequence[BookingLine], quote: Quote) -> list[Booking]:
    bookings = [
        _build_booking(quote_line, line.expected_charge)
        for line, quote_line in zip(lines, quote.lines, strict=True)
    ]
    for quote_line in quote.lines:
        _take_seat(quote_line)
    _invoice_bookings(account, [booking for booking in bookings if booking.charged_cents])
    for booking in bookings:
        if booking.punch_card:
            charge_credits(
                punch_card=booking.punch_card,
                credits=booking.charged_credits,
                description=format_lesson_label(booking.slot),
            )
        booking.save()
    schedule_reminders(bookings=bookings)
    return bookings


def _build_booking(line: QuoteLine, expected_charge: Charge | None) -> Booking:
    if line.refusal:
        raise line.build_error(line.refusal)
    assert line.charge is not None
    if expected_charge and not line.charge.matches_expected(expected_charge):
        raise line.build_error(ErrorCode.PRICE_CHANGED)
    return Booking(
        student=line.student,
        slot=line.slot,
        punch_card=line.punch_card,
        charged_credits=line.charge.credits,
        charged_cents=line.charge.amount_cents,
    )


def _take_seat(line: QuoteLine) -> None:
    if line.waitlist_entry:
        set_entry_state(entry=line.waitlist_entry, slot=line.slot, state=WaitlistState.ACCEPTED)
    line.slot.booked += 1
    line.slot.save(update_fields=["booked"])


def _invoice_bookings(account: Account, bookings: list[Booking]) -> None:
    if not bookings:
        return
    lines = [
        InvoiceLineInput(
            text=booking.slot.title,
            detail=format_invoice_detail(booking),
            amount_cents=booking.charged_cents,
        )
        for booking in bookings
    ]
    invoice = issue_invoice(account=account, lines=lines)
    for booking, invoice_line in zip(bookings, invoice.lines.order_by("pk"), strict=True):
        booking.invoice_line = invoice_line
