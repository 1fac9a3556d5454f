import pytest

from slopeday.bookings.services.evaluations import record_evaluation
from tests.bookings.factories import BookingFactory, LessonRequestFactory, WaitlistEntryFactory
from tests.bookings.helpers import DAY, END, START, build_line, build_lines, create_daily_slots
from tests.helpers import count_queries, create_api_client

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def history(student, card, center, clock):
    """Several rows in every list, paid with credits and by invoice, past and upcoming."""
    slots = create_daily_slots(center, 6, price_credits=2, price_cents=4500)
    bookings = [BookingFactory(student=student, slot=slot) for slot in slots]
    LessonRequestFactory.create_batch(3, student=student)
    WaitlistEntryFactory.create_batch(3, student=student, slot__start=START + 10 * DAY)
    clock.move_to(END + DAY)
    for booking in bookings[:2]:
        record_evaluation(
            booking=booking, skills=[{"name": "Balance", "score": 3}], new_level=booking.slot.level
        )


@pytest.mark.usefixtures("history")
@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/slots", 3),
        ("/slots/days", 4),
        ("/bookings", 3),
        ("/schedule", 2),
        ("/progress", 6),
        ("/requests", 3),
        ("/waitlist", 3),
    ],
)
def test_list_has_a_fixed_query_count(account, student, path, expected_count):
    api_client = create_api_client(account)
    assert count_queries(lambda: api_client.get(path, {"studentId": student.pk})) == expected_count


@pytest.mark.parametrize("line_count", [1, 10])
def test_quote_has_a_fixed_query_count(api_client, student, card, center, line_count):
    body = {
        "lines": build_lines([student], create_daily_slots(center, line_count, price_credits=1))
    }
    assert count_queries(lambda: api_client.post("/quotes", body)) == 5


def test_booking_has_a_fixed_query_count(api_client, student, card, credit_slot):
    body, headers = build_line(student, credit_slot), {"Idempotency-Key": "key"}
    assert count_queries(lambda: api_client.post("/bookings", body, headers=headers)) == 16
