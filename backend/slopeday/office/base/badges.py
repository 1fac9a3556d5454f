"""The status badge of each kind of row, the same in lists, headers and a family's overview."""

from datetime import date

from django.utils.safestring import SafeString

from slopeday.accounts.models import Account, AccountStatus
from slopeday.billing.models import Invoice, InvoiceStatus, PunchCard, PunchCardState
from slopeday.office.base.display import Tone, render_badge
from slopeday.rentals.models import RentalCard, RentalCardState

INVOICE_TONES: dict[InvoiceStatus, Tone] = {
    InvoiceStatus.OPEN: "warning",
    InvoiceStatus.PAID: "success",
    InvoiceStatus.OVERDUE: "danger",
    InvoiceStatus.CANCELLED: "neutral",
}
RENTAL_CARD_BADGES: dict[RentalCardState, tuple[str, Tone]] = {
    RentalCardState.UPCOMING: ("Upcoming", "info"),
    RentalCardState.ACTIVE: ("Active", "success"),
    RentalCardState.EXPIRED: ("Due back", "danger"),
    RentalCardState.RETURNED: ("Returned", "neutral"),
}


def render_account_badge(account: Account) -> SafeString:
    if account.status == AccountStatus.INACTIVE:
        return render_badge("Inactive", "neutral")
    if not account.has_usable_password():
        return render_badge("No password yet", "info")
    return render_badge("Active", "success")


def render_invoice_badge(invoice: Invoice, local_date: date) -> SafeString:
    if invoice.refund_due_cents:
        return render_badge("Refund due", "info")
    status = invoice.get_status(local_date)
    return render_badge(status, INVOICE_TONES[status])


def render_punch_card_badge(punch_card: PunchCard, local_date: date) -> SafeString:
    state = punch_card.get_state(local_date)
    return render_badge(state, "success" if state == PunchCardState.ACTIVE else "neutral")


def render_rental_card_badge(rental_card: RentalCard, local_date: date) -> SafeString:
    return render_badge(*RENTAL_CARD_BADGES[rental_card.get_state(local_date)])
