import pytest

from slopeday.bookings.models import BookingState
from slopeday.office.base.history import list_history
from tests.accounts.factories import StudentFactory
from tests.billing.factories import PunchCardFactory
from tests.bookings.factories import BookingFactory, book_seats
from tests.bookings.helpers import END, START, reload_row
from tests.helpers import count_queries
from tests.lessons.factories import SlotFactory
from tests.office.helpers import get_form_errors, get_last_message

URL = "/office/lessons/cancel/"
TUESDAY_URL = f"{URL}?date=2027-01-12"


@pytest.fixture
def post_cancellation(office_client, slot):
    data = {"slots": [slot.pk], "reason": "Wind", "refund": "yes", "step": "confirm"}
    return lambda **changes: office_client.post(TUESDAY_URL, data | changes)


def test_preview_totals_each_family_and_cancels_nothing(post_cancellation, booking, account):
    card = PunchCardFactory(student=StudentFactory(account=account))
    BookingFactory(student=card.student, slot=booking.slot)

    [family] = post_cancellation(step="").context["families"]

    assert (family.account, family.total_charge) == (account, "1 credit and €45.00")
    assert reload_row(booking).state == BookingState.BOOKED


@pytest.mark.parametrize(("refund", "expected_used"), [("yes", 0), ("no", 1)])
def test_refund_follows_the_choice(post_cancellation, student, slot, refund, expected_used):
    card = PunchCardFactory(student=student)
    BookingFactory(student=student, slot=slot)

    post_cancellation(refund=refund)

    assert reload_row(card).used == expected_used


def test_repeat_changes_nothing(post_cancellation, booking):
    post_cancellation(refund="no")

    response = post_cancellation(refund="yes")

    assert get_last_message(response) == "These lessons were already cancelled."
    assert not reload_row(booking).is_refunded
    assert len(list_history(booking.slot)) == 1


def test_finished_slots_of_a_day_start_unselected(office_client, center, slot, clock):
    later_slot = SlotFactory(center=center, start=END)
    clock.move_to(END)

    form = office_client.get(TUESDAY_URL).context["form"]

    assert form.list_selected_values() == [str(later_slot.pk)]


@pytest.mark.parametrize("changes", [{"reason": " "}, {"slots": []}, {"refund": ""}])
def test_missing_value_is_refused(post_cancellation, changes):
    assert get_form_errors(post_cancellation(**changes)).keys() == changes.keys()


def test_slot_of_another_center_is_not_cancelled(office_client):
    other_slot = SlotFactory(start=START)
    data = {"slots": [other_slot.pk], "reason": "Wind", "refund": "yes", "step": "confirm"}

    response = office_client.post(f"{URL}?slots={other_slot.pk}", data)

    assert "Nothing to cancel" in response.text
    assert reload_row(other_slot).cancelled_at is None


@pytest.mark.parametrize("value", ["", "x\0", "²", "9" * 30])
def test_malformed_selection_offers_nothing(office_client, slot, value):
    assert "Nothing to cancel" in office_client.get(URL, {"slots": value}).text


def test_preview_query_count_is_constant(post_cancellation, booking):
    expected_count = count_queries(lambda: post_cancellation(step=""))
    book_seats(booking.slot, 3)

    assert count_queries(lambda: post_cancellation(step="")) == expected_count


def test_preview_says_that_only_paid_money_is_paid_back(post_cancellation, booking):
    assert "Pay back only what" in post_cancellation(step="").text
