import pytest

from tests.billing.factories import PunchCardFactory
from tests.bookings.factories import BookingFactory
from tests.bookings.helpers import DAY, END, NOW, START, create_daily_slots
from tests.centers.factories import LevelFactory
from tests.lessons.factories import SlotFactory


@pytest.fixture
def clock(time_machine):
    """A clock that stands still at NOW until a test calls `move_to`."""
    time_machine.move_to(NOW, tick=False)
    return time_machine


@pytest.fixture
def card(student):
    return PunchCardFactory(student=student, total=10, used=3)


@pytest.fixture
def slot(center):
    return SlotFactory(center=center, start=START)


@pytest.fixture
def credit_slot(center):
    return SlotFactory(center=center, start=START, price_credits=1)


@pytest.fixture
def money_slot(center):
    return SlotFactory(center=center, start=START, price_cents=6800)


@pytest.fixture
def levels(center, student):
    return [student.level, *LevelFactory.create_batch(2, center=center)]


@pytest.fixture
def past_bookings(student, center, clock):
    bookings = [
        BookingFactory(student=student, slot=slot)
        for slot in create_daily_slots(center, 3, level=student.level)
    ]
    clock.move_to(END + 3 * DAY)
    return bookings
