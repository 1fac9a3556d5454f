from datetime import date

from django.db.models import F
from django.utils.crypto import get_random_string

from slopeday.accounts.models import Account, Student
from slopeday.common.background import enqueue_after_commit
from slopeday.common.errors import ErrorCode, InvalidInputError
from slopeday.common.transactions import lock_row, lock_rows, run_in_transaction
from slopeday.rentals.models import RentalCard, WalletPass
from slopeday.rentals.tasks import upload_outdated_passes

# Omits 0, 1, I, L and O, which are confused when a code is read aloud or typed.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def issue_rental_card(
    *, student: Student, item: str, valid_from: date, valid_to: date, code: str = ""
) -> RentalCard:
    """An empty `code` is replaced with a random one."""
    _validate_period(valid_from, valid_to)
    return RentalCard.objects.create(
        student=student,
        item=item,
        code=code or _generate_code(),
        valid_from=valid_from,
        valid_to=valid_to,
    )


@run_in_transaction
def change_rental_card(
    *, rental_card: RentalCard, item: str, valid_from: date, valid_to: date, code: str = ""
) -> RentalCard:
    """An empty `code` keeps the current one."""
    _validate_period(valid_from, valid_to)
    rental_card = lock_row(RentalCard, rental_card.pk)
    rental_card.item = item
    rental_card.code = code or rental_card.code
    rental_card.valid_from = valid_from
    rental_card.valid_to = valid_to
    rental_card.save()
    _schedule_pass_uploads([rental_card.pk])
    return rental_card


@run_in_transaction
def return_rental_card(*, rental_card: RentalCard) -> RentalCard:
    """Record that the item came back today. A repeated call keeps the first date."""
    rental_card = lock_row(RentalCard, rental_card.pk)
    if rental_card.returned_on is None:
        rental_card.returned_on = rental_card.student.account.center.get_local_date()
        rental_card.save(update_fields=["returned_on"])
        _schedule_pass_uploads([rental_card.pk])
    return rental_card


@run_in_transaction
def erase_rental_cards(*, account: Account) -> None:
    """Delete the account's rental cards, and expire and blank their passes in the background."""
    rental_cards = RentalCard.objects.filter(student__account=account)
    locked_cards = lock_rows(RentalCard, rental_cards.values_list("pk", flat=True))
    _schedule_pass_uploads(list(locked_cards))
    rental_cards.delete()


def _schedule_pass_uploads(rental_card_ids: list[int]) -> None:
    wallet_passes = WalletPass.objects.filter(rental_card_id__in=rental_card_ids)
    if wallet_passes.update(is_outdated=True, revision=F("revision") + 1):
        enqueue_after_commit(upload_outdated_passes)


def _generate_code() -> str:
    return "-".join(get_random_string(4, CODE_ALPHABET) for _ in range(3))


def _validate_period(valid_from: date, valid_to: date) -> None:
    if valid_to < valid_from:
        raise InvalidInputError(
            ErrorCode.INVALID, f"valid_to {valid_to} is before valid_from {valid_from}."
        )
