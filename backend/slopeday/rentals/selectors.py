from django.db.models import QuerySet

from slopeday.accounts.models import Account, Student
from slopeday.rentals.models import RentalCard


def get_account_rental_cards(*, account: Account) -> QuerySet[RentalCard]:
    return RentalCard.objects.filter(student__account=account).select_related("wallet_pass")


def list_rental_cards(*, student: Student) -> list[RentalCard]:
    """Return current and upcoming rentals by start date, then ended ones, latest first."""
    local_date = student.account.center.get_local_date()
    cards = student.rental_cards.select_related("wallet_pass").order_by("valid_from", "pk")
    usable_cards = [card for card in cards if not card.has_ended(local_date)]
    ended_cards = [card for card in cards if card.has_ended(local_date)]
    return [*usable_cards, *reversed(ended_cards)]
