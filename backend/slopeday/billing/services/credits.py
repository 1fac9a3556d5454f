from datetime import date

from slopeday.accounts.models import Student
from slopeday.billing.models import CreditTransaction, CreditTransactionKind, PunchCard
from slopeday.billing.services.validation import MAX_CREDITS, truncate_text, validate_range
from slopeday.common.errors import ErrorCode, ServiceError
from slopeday.common.transactions import lock_row, run_in_transaction


def issue_punch_card(
    *, student: Student, name: str, total: int, expires_on: date | None
) -> PunchCard:
    validate_range("total", total, maximum=MAX_CREDITS)
    return PunchCard.objects.create(student=student, name=name, total=total, expires_on=expires_on)


@run_in_transaction
def change_punch_card(*, punch_card: PunchCard, name: str, expires_on: date | None) -> PunchCard:
    punch_card = lock_row(PunchCard, punch_card.pk)
    punch_card.name = name
    punch_card.expires_on = expires_on
    punch_card.save(update_fields=["name", "expires_on"])
    return punch_card


def charge_credits(*, punch_card: PunchCard, credits: int, description: str) -> CreditTransaction:
    """The caller's transaction must hold the lock on `punch_card`, which is updated in place."""
    return _record_transaction(punch_card, CreditTransactionKind.CHARGE, -credits, description)


def refund_credits(
    *,
    punch_card: PunchCard,
    credits: int,
    description: str,
    valid_until_at_least: date | None = None,
) -> CreditTransaction:
    """The caller's transaction must hold the lock on `punch_card`, which is updated in place."""
    if valid_until_at_least and punch_card.expires_on:
        punch_card.expires_on = max(punch_card.expires_on, valid_until_at_least)
        punch_card.save(update_fields=["expires_on"])
    return _record_transaction(punch_card, CreditTransactionKind.REFUND, credits, description)


@run_in_transaction
def adjust_credits(
    *, punch_card: PunchCard, credits_delta: int, description: str
) -> CreditTransaction:
    """Add credits to the card, or remove them if `credits_delta` is negative."""
    punch_card = lock_row(PunchCard, punch_card.pk)
    validate_range("abs(credits_delta)", abs(credits_delta), maximum=MAX_CREDITS)
    if credits_delta > 0:
        validate_range("credits_left", punch_card.credits_left + credits_delta, maximum=MAX_CREDITS)
    return _record_transaction(
        punch_card, CreditTransactionKind.ADJUSTMENT, credits_delta, description
    )


def _record_transaction(
    punch_card: PunchCard, kind: CreditTransactionKind, credits_delta: int, description: str
) -> CreditTransaction:
    if punch_card.credits_left + credits_delta < 0:
        raise ServiceError(
            ErrorCode.INSUFFICIENT_CREDITS,
            f"Punch card {punch_card.pk} has {punch_card.credits_left} credits left, "
            f"{-credits_delta} are required.",
        )
    used_delta = max(-credits_delta, -punch_card.used)
    total_delta = credits_delta + used_delta
    punch_card.used += used_delta
    punch_card.total += total_delta
    punch_card.save(update_fields=["used", "total"])
    return punch_card.transactions.create(
        kind=kind,
        used_delta=used_delta,
        total_delta=total_delta,
        description=truncate_text(description),
    )
