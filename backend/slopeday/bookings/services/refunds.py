from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta

from slopeday.billing.models import Invoice, PunchCard
from slopeday.billing.services.credits import refund_credits
from slopeday.billing.services.invoices import issue_credit_note
from slopeday.bookings.models import Booking, CancelledBy
from slopeday.bookings.services.wording import format_cancellation_title, format_lesson_label
from slopeday.common.transactions import lock_rows

MIN_VALIDITY_AFTER_CENTER_REFUND = timedelta(days=14)


def refund_charges(*, bookings: Sequence[Booking]) -> None:
    """Refund cancelled bookings: credits to their cards, money as one credit note per invoice."""
    _refund_credit_charges(bookings)
    _refund_money_charges(bookings)


def _refund_credit_charges(bookings: Sequence[Booking]) -> None:
    card_ids = {booking: booking.punch_card_id for booking in bookings if booking.punch_card_id}
    cards = lock_rows(PunchCard, card_ids.values())
    for booking, card_id in card_ids.items():
        min_expiry = booking.slot.center.get_local_date() + MIN_VALIDITY_AFTER_CENTER_REFUND
        refund_credits(
            punch_card=cards[card_id],
            credits=booking.charged_credits,
            description=format_lesson_label(booking.slot),
            valid_until_at_least=min_expiry if booking.cancelled_by == CancelledBy.CENTER else None,
        )


def _refund_money_charges(bookings: Sequence[Booking]) -> None:
    lines_by_invoice_id = defaultdict(list)
    for booking in bookings:
        if line := booking.invoice_line:
            lines_by_invoice_id[line.invoice_id].append(line)
    # Every invoice is locked before the first credit note locks the invoice counter.
    for invoice in lock_rows(Invoice, lines_by_invoice_id).values():
        lines = lines_by_invoice_id[invoice.pk]
        reason = format_cancellation_title(len(lines))
        issue_credit_note(invoice=invoice, lines=lines, reason=reason)
