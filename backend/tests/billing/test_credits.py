from datetime import date
from functools import partial

import pytest
from django.db.models import Sum
from hypothesis import HealthCheck, given, settings, strategies

from slopeday.billing.services.credits import (
    adjust_credits,
    change_punch_card,
    charge_credits,
    issue_punch_card,
    refund_credits,
)
from slopeday.common.errors import InvalidInputError, ServiceError
from tests.billing.factories import PunchCardFactory
from tests.helpers import run_concurrently


@pytest.fixture
def card(student):
    return PunchCardFactory(student=student, used=3)


def adjust_card(card, credits_delta):
    return adjust_credits(punch_card=card, credits_delta=credits_delta, description="Correction")


def apply_adjustments(card, deltas):
    for credits_delta in deltas:
        adjust_card(card, credits_delta)


def read_counters(card):
    card.refresh_from_db()
    return card.used, card.total


def test_charge_can_use_the_last_credits(card):
    charge_credits(punch_card=card, credits=7, description="Camp")

    assert read_counters(card) == (10, 10)


def test_charge_above_credits_left_is_refused(card):
    with pytest.raises(ServiceError, match="insufficient_credits"):
        charge_credits(punch_card=card, credits=8, description="Camp")


def test_refund_returns_credits(card):
    refund_credits(punch_card=card, credits=2, description="Camp")

    assert read_counters(card) == (1, 10)


def test_refund_above_used_increases_the_total(card):
    adjust_card(card, 2)
    card.refresh_from_db()

    refund_credits(punch_card=card, credits=3, description="Camp")

    assert read_counters(card) == (0, 12)


@pytest.mark.parametrize(
    ("expires_on", "expected"),
    [(date(2027, 1, 5), date(2027, 1, 22)), (date(2027, 3, 1), date(2027, 3, 1)), (None, None)],
)
def test_refund_only_extends_validity(student, expires_on, expected):
    card = PunchCardFactory(student=student, used=1, expires_on=expires_on)

    refund_credits(
        punch_card=card, credits=1, description="Camp", valid_until_at_least=date(2027, 1, 22)
    )

    card.refresh_from_db()
    assert card.expires_on == expected


@pytest.mark.parametrize("description", ["x" * 300, "e\u0301" * 150])
def test_long_description_is_truncated(card, description):
    transaction = charge_credits(punch_card=card, credits=1, description=description)

    assert len(transaction.description) <= 200


@pytest.mark.parametrize("credits_delta", [0, -8, 994, 100_000])
def test_adjustment_outside_the_limits_is_refused(card, credits_delta):
    with pytest.raises(ServiceError):
        adjust_card(card, credits_delta)


@pytest.mark.parametrize("total", [0, -1, 1001])
def test_total_outside_the_limits_is_refused(student, total):
    with pytest.raises(InvalidInputError, match="total"):
        issue_punch_card(student=student, name="Card", total=total, expires_on=None)


def test_change_through_a_stale_instance_keeps_the_counters(card):
    adjust_card(card, -2)

    changed_card = change_punch_card(punch_card=card, name="Season card", expires_on=None)

    assert (changed_card.name, read_counters(card)) == ("Season card", (5, 10))


@settings(
    max_examples=20,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(deltas=strategies.lists(strategies.integers(-5, 5).filter(bool), min_size=1, max_size=8))
def test_counters_equal_the_sum_of_transactions(student, deltas):
    card = PunchCardFactory(student=student, total=40)

    apply_adjustments(card, deltas)

    card.refresh_from_db()
    assert card.credits_left == 40 + sum(deltas)
    assert card.transactions.aggregate(used=Sum("used_delta")) == {"used": card.used}


@pytest.mark.django_db(transaction=True)
def test_concurrent_adjustments_are_all_applied(card):
    run_concurrently([partial(adjust_card, card, -1)] * 7)

    assert read_counters(card) == (10, 10)
