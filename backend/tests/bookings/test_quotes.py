from datetime import date

import pytest

from slopeday.bookings.models import Booking
from tests.accounts.factories import StudentFactory
from tests.billing.factories import PunchCardFactory
from tests.bookings.factories import FullSlotFactory
from tests.bookings.helpers import (
    DAY,
    NOW,
    SECOND,
    START,
    create_daily_slots,
    get_quote,
    get_quote_line,
    get_values,
    reload_row,
)
from tests.helpers import disable_features
from tests.lessons.factories import SlotFactory

pytestmark = pytest.mark.usefixtures("clock")


@pytest.mark.parametrize(
    ("price_credits", "price_cents", "expected_charge"),
    [
        (7, None, ("credits", 7, 0)),
        (7, 4500, ("credits", 7, 0)),
        (8, 4500, ("invoice", 0, 4500)),
        (None, 4500, ("invoice", 0, 4500)),
        (None, None, ("free", 0, 0)),
    ],
)
def test_charge_with_seven_credits_left(
    student, card, center, price_credits, price_cents, expected_charge
):
    slot = SlotFactory(center=center, price_credits=price_credits, price_cents=price_cents)
    charge = get_quote_line(student, slot)["charge"]
    assert (charge["kind"], charge["credits"], charge["amountCents"]) == expected_charge


def test_credit_price_without_a_card_has_no_charge(student, credit_slot):
    line = get_quote_line(student, credit_slot)
    assert (line["refusal"], line["charge"]) == ("insufficient_credits", None)


def test_money_is_paid_at_the_center_when_invoices_are_off(student, center, money_slot):
    disable_features(center, "invoices")
    assert get_quote_line(student, money_slot)["charge"]["kind"] == "pay_at_center"


@pytest.mark.parametrize(
    ("older_expiry", "newer_expiry", "expected_name"),
    [
        (date(2027, 3, 2), date(2027, 3, 1), "newer"),
        (None, date(2027, 3, 1), "newer"),
        (date(2027, 3, 1), date(2027, 3, 1), "older"),
        (None, None, "older"),
        (date(2027, 1, 7), None, "newer"),
        (date(2027, 1, 8), None, "older"),
    ],
)
def test_selects_the_active_card_that_expires_first(
    student, credit_slot, older_expiry, newer_expiry, expected_name
):
    PunchCardFactory(student=student, name="older", expires_on=older_expiry)
    PunchCardFactory(student=student, name="newer", expires_on=newer_expiry)
    assert get_quote_line(student, credit_slot)["punchCard"]["name"] == expected_name


def test_does_not_split_a_price_over_two_cards(student, center):
    PunchCardFactory.create_batch(2, student=student, total=1)
    slot = SlotFactory(center=center, price_credits=2)
    assert get_quote_line(student, slot)["refusal"] == "insufficient_credits"


def test_does_not_use_the_card_of_a_sibling(student, card, credit_slot):
    quote = get_quote([student, StudentFactory(account=student.account)], [credit_slot])
    assert get_values(quote["lines"], "refusal") == [None, "insufficient_credits"]


def test_spends_credits_cumulatively(student, card, center):
    lines = get_quote([student], create_daily_slots(center, 2, price_credits=2))["lines"]
    assert get_values(lines, "creditsBefore") == [7, 5]
    assert get_values(lines, "creditsAfter") == [5, 3]


def test_moves_to_the_next_card_and_then_to_money(student, center):
    PunchCardFactory.create_batch(2, student=student, total=1)
    quote = get_quote([student], create_daily_slots(center, 4, price_credits=1, price_cents=4500))
    assert (quote["totalCredits"], quote["totalAmountCents"]) == (2, 9000)


def test_refused_line_spends_nothing(student, card, center, credit_slot):
    full_slot = FullSlotFactory(center=center, start=START, price_credits=2, price_cents=4500)
    quote = get_quote([student], [full_slot, credit_slot])
    assert get_values(quote["lines"], "refusal") == ["slot_full", None]
    assert (quote["lines"][1]["creditsBefore"], quote["totalCredits"]) == (7, 1)


def test_two_lines_cannot_share_the_last_seat(account, center):
    students = StudentFactory.create_batch(2, account=account)
    quote = get_quote(students, [SlotFactory(center=center, capacity=1)])
    assert get_values(quote["lines"], "refusal") == [None, "slot_full"]


def test_repeated_line_clashes_with_the_first(student, slot):
    quote = get_quote([student], [slot, slot])
    assert get_values(quote["lines"], "refusal") == [None, "time_clash"]


def test_flags_another_level_without_refusing_it(student, slot):
    line = get_quote_line(student, slot)
    assert (line["levelMismatch"], line["refusal"]) == (True, None)


def test_does_not_flag_the_level_of_the_student(student, center):
    slot = SlotFactory(center=center, level=student.level)
    assert get_quote_line(student, slot)["levelMismatch"] is False


@pytest.mark.parametrize(("start", "expected"), [(NOW + DAY, False), (NOW + DAY - SECOND, True)])
def test_reports_whether_the_cancel_deadline_has_passed(student, center, start, expected):
    slot = SlotFactory(center=center, start=start)
    assert get_quote_line(student, slot)["cancelDeadlinePassed"] is expected


def test_quote_writes_nothing(student, card, credit_slot):
    get_quote_line(student, credit_slot)
    assert (Booking.objects.count(), reload_row(card).used, reload_row(credit_slot).booked) == (
        0,
        3,
        0,
    )
