from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from slopeday.accounts.models import Account
from slopeday.bookings.models import Booking, BookingState
from slopeday.bookings.reminders.tasks import send_due_reminders
from slopeday.bookings.services.cancellation import cancel_booking, cancel_booking_as_staff
from slopeday.bookings.services.slot_cancellation import cancel_slots
from slopeday.bookings.services.slot_changes import update_slot
from slopeday.lessons.models import Slot
from slopeday.notifications import batches
from slopeday.notifications.models import Notification, NotificationKind
from slopeday.notifications.tasks import dispatch_notifications
from tests.accounts.factories import StudentFactory
from tests.bookings.factories import BookingFactory, book_seats
from tests.centers.factories import CenterFactory
from tests.helpers import count_queries
from tests.notifications.factories import create_push_device
from tests.notifications.helpers import list_reminder_titles, run_delivery_tasks

pytestmark = pytest.mark.usefixtures("clock")

ZURICH = ZoneInfo("Europe/Zurich")
HOUR = timedelta(hours=1)
LESSON_START = datetime.fromisoformat("2027-01-12T13:00+01:00")
LATER_TIMES = {"start": LESSON_START + 3 * HOUR, "end": LESSON_START + 4 * HOUR}

LESSON_CHANGES = {
    "account_cancels": lambda booking: cancel_booking(booking=booking),
    "staff_cancel_booking": lambda booking: cancel_booking_as_staff(
        booking=booking, reason="Ill", refund=True
    ),
    "staff_cancel_slot": lambda booking: cancel_slots(
        slots=[booking.slot], reason="Wind", refund=True
    ),
    "staff_move_slot": lambda booking: update_slot(slot=booking.slot, **LATER_TIMES),
    "sql_changes_state": lambda booking: Booking.objects.update(state=BookingState.NO_SHOW),
    "sql_cancels_slot": lambda booking: Slot.objects.update(cancelled_at=LESSON_START),
    "sql_moves_slot": lambda booking: Slot.objects.update(**LATER_TIMES),
}


@pytest.fixture
def center(db):
    return CenterFactory(cancel_window_hours=2)


@pytest.fixture
def booking(clock, student):
    return BookingFactory(student=student, slot__start=LESSON_START)


def run_delivery_at(clock, instant):
    clock.move_to(instant.timestamp())
    run_delivery_tasks()


def test_no_reminder_is_sent_early(booking, account, clock):
    run_delivery_at(clock, LESSON_START - 24 * HOUR - timedelta(seconds=1))

    assert list_reminder_titles(account) == []


def test_reminders_are_sent_24_and_2_hours_before(booking, account, clock):
    run_delivery_at(clock, LESSON_START - 24 * HOUR)
    run_delivery_at(clock, LESSON_START - 2 * HOUR)

    assert list_reminder_titles(account) == [
        "Mia’s lesson is tomorrow at 13:00",
        "Mia’s lesson is today at 13:00",
    ]


def test_reminder_names_the_lesson_and_targets_the_booking(booking, account, clock):
    run_delivery_at(clock, LESSON_START - 24 * HOUR)

    reminder = account.notifications.get(kind=NotificationKind.REMINDER)
    assert reminder.body == "Parallel turns, Tue 12 Jan, 13:00. Meeting point: Gondola base"
    assert (reminder.student, reminder.target_id) == (booking.student, booking.pk)


def test_account_holder_is_addressed_directly(account, clock):
    BookingFactory(student=StudentFactory(account=account, is_self=True), slot__start=LESSON_START)

    run_delivery_at(clock, LESSON_START - 24 * HOUR)

    assert list_reminder_titles(account) == ["Your lesson is tomorrow at 13:00"]


def test_reminder_counts_elapsed_hours_across_a_clock_change(student):
    booking = BookingFactory(student=student, slot__start=datetime(2027, 3, 28, 10, tzinfo=ZURICH))

    assert booking.reminders.get(lead_hours=24).due_at == datetime(2027, 3, 27, 9, tzinfo=ZURICH)


def test_reminder_whose_time_had_passed_at_booking_is_skipped(student, account, clock):
    clock.move_to((LESSON_START - 5 * HOUR).timestamp())
    BookingFactory(student=student, slot__start=LESSON_START)

    run_delivery_tasks()
    run_delivery_at(clock, LESSON_START - 2 * HOUR)

    assert list_reminder_titles(account) == ["Mia’s lesson is today at 13:00"]


def test_preference_is_rechecked_when_the_reminder_is_due(booking, account, clock):
    Account.objects.update(notify_lessons=False)

    run_delivery_at(clock, LESSON_START - 24 * HOUR)

    assert list_reminder_titles(account) == []


@pytest.mark.parametrize("change_name", LESSON_CHANGES)
def test_changed_lesson_gets_no_reminder_for_the_old_time(booking, account, clock, change_name):
    run_delivery_at(clock, datetime(2027, 1, 12, 8, 10, tzinfo=ZURICH))
    account.notifications.all().delete()
    LESSON_CHANGES[change_name](booking)

    run_delivery_at(clock, LESSON_START - 2 * HOUR)

    assert list_reminder_titles(account) == []


def test_moved_lesson_keeps_only_a_reminder_for_the_new_time(booking, account, clock):
    run_delivery_at(clock, LESSON_START - 5 * HOUR)
    update_slot(slot=booking.slot, **LATER_TIMES)

    run_delivery_at(clock, LATER_TIMES["start"] - 2 * HOUR)

    assert list_reminder_titles(account) == ["Mia’s lesson is today at 16:00"]


def test_cancellation_stops_a_reminder_that_awaits_a_relay_retry(booking, account, clock, relay):
    run_delivery_tasks()
    create_push_device(account)
    relay.expect_oneshot_request("/push").respond_with_data(status=503)
    run_delivery_at(clock, LESSON_START - 24 * HOUR)
    cancel_booking(booking=booking)

    run_delivery_at(clock, LESSON_START - 23.5 * HOUR)

    assert [response.status_code for _, response in relay.log] == [503]


def test_only_the_later_of_two_overdue_reminders_is_sent(booking, account, clock):
    run_delivery_at(clock, LESSON_START - HOUR)

    assert list_reminder_titles(account) == ["Mia’s lesson is today at 13:00"]


def test_no_reminder_is_sent_once_the_lesson_has_started(booking, account, clock):
    run_delivery_at(clock, LESSON_START)

    assert list_reminder_titles(account) == []


def test_one_run_sends_every_batch(booking, clock, monkeypatch):
    monkeypatch.setattr(batches, "BATCH_SIZE", 2)
    book_seats(booking.slot, 4)

    run_delivery_at(clock, LESSON_START - 24 * HOUR)

    reminders = Notification.objects.filter(kind=NotificationKind.REMINDER, is_dispatched=True)
    assert reminders.count() == 5


def test_query_count_is_independent_of_the_reminder_count(booking, clock):
    def send_and_dispatch():
        send_due_reminders()
        dispatch_notifications()

    clock.move_to((LESSON_START - 23 * HOUR).timestamp())
    expected_count = count_queries(send_and_dispatch)
    book_seats(booking.slot, 3)
    clock.move_to((LESSON_START - 2 * HOUR).timestamp())

    assert count_queries(send_and_dispatch) == expected_count
