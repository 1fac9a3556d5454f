from dataclasses import dataclass

from django.db.models import Prefetch, QuerySet
from stdnum import iban

from slopeday.accounts.models import Account, Student
from slopeday.billing.models import CHARGE_ORDER, Invoice, PunchCard, PunchCardState
from slopeday.centers.models import Center


@dataclass(frozen=True)
class PaymentDetails:
    recipient: str
    iban: str
    reference: str
    instructions: str


def list_punch_cards(*, student: Student) -> list[PunchCard]:
    """Return Active cards in the order in which they are charged, then the others, newest first."""
    local_date = student.account.center.get_local_date()
    cards = student.punch_cards.order_by(*CHARGE_ORDER)
    active_cards = [card for card in cards if card.get_state(local_date) == PunchCardState.ACTIVE]
    other_cards = set(cards).difference(active_cards)
    return [*active_cards, *sorted(other_cards, key=lambda card: card.pk, reverse=True)]


def get_account_punch_cards(*, account: Account) -> QuerySet[PunchCard]:
    return PunchCard.objects.filter(student__account=account)


def get_account_invoices(*, account: Account) -> QuerySet[Invoice]:
    # Without `to_attr`, Django builds three querysets for each invoice.
    return account.invoices.prefetch_related(
        Prefetch("lines", to_attr="line_list"),
        Prefetch("credit_notes", to_attr="credit_note_list"),
        Prefetch("payments", to_attr="payment_list"),
    )


def get_payment_details(*, invoice: Invoice, center: Center) -> PaymentDetails | None:
    """Return how to pay, or None if nothing is due.

    These are the center's current details, so that nobody pays into a closed bank account.
    """
    if not invoice.due_cents:
        return None
    return PaymentDetails(
        recipient=center.name,
        iban=iban.format(center.iban),
        reference=invoice.number,
        instructions=center.payment_instructions,
    )
