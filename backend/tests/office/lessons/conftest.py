import pytest

from tests.accounts.factories import StudentFactory
from tests.bookings.factories import BookingFactory, LessonRequestFactory
from tests.bookings.helpers import END, NOW, START
from tests.centers.factories import LevelFactory
from tests.lessons.factories import SlotFactory
from tests.office.lessons.helpers import RosterPage


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(NOW)
    return time_machine


@pytest.fixture
def level(center):
    return LevelFactory(center=center, name="Blue 1", skills=["Balance", "Edge control"])


@pytest.fixture
def student(account, level):
    return StudentFactory(account=account, level=level)


@pytest.fixture
def slot(center, level):
    return SlotFactory(center=center, level=level, start=START, price_credits=1, price_cents=4500)


@pytest.fixture
def booking(student, slot):
    return BookingFactory(student=student, slot=slot)


@pytest.fixture
def past_booking(booking, clock):
    clock.move_to(END)
    return booking


@pytest.fixture
def lesson_request(student):
    return LessonRequestFactory(student=student, preferred_dates=["2027-01-12"])


@pytest.fixture
def roster_page(office_client, past_booking):
    return RosterPage(office_client, past_booking.slot)
