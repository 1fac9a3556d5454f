from datetime import datetime

import pytest

from slopeday.bookings.services.slot_cancellation import cancel_slots
from tests.billing.factories import create_invoice, credit_invoice, pay_invoice
from tests.bookings.factories import FullSlotFactory
from tests.bookings.helpers import DAY, NOW, START
from tests.centers.factories import CenterFactory
from tests.family import create_family
from tests.lessons.factories import SlotFactory
from tests.messaging.factories import create_account_message
from tests.office.lessons.helpers import count_page_queries

URL = "/office/today/"
TUESDAY_URL = f"{URL}?date=2027-01-12"


def create_waiting_rows(center, clock):
    account = create_family(center).account
    create_account_message(account)
    refundable_invoice = create_invoice(account)
    pay_invoice(refundable_invoice, 6800)
    credit_invoice(refundable_invoice)
    clock.move_to(NOW - 40 * DAY)
    create_invoice(account)
    create_invoice(account)
    clock.move_to(NOW)


def get_queue_counts(client):
    return {queue.url: queue.row_count for queue in client.get(URL).context["work_queues"]}


def test_is_the_start_page(office_client):
    assert office_client.get("/office/").url == URL


def test_day_runs_between_local_midnights(office_client, center):
    midnight = datetime.fromisoformat("2027-01-12T00:00+01:00")
    first_slot = SlotFactory(center=center, start=midnight)
    SlotFactory(center=center, start=midnight + DAY)

    assert list(office_client.get(TUESDAY_URL).context["slots"]) == [first_slot]


def test_omits_slots_of_another_center(office_client):
    SlotFactory(start=START)

    assert "No lessons on this day" in office_client.get(TUESDAY_URL).text


def test_totals_omit_cancelled_slots(office_client, center, booking):
    cancel_slots(slots=[SlotFactory(center=center, start=START)], reason="Wind", refund=True)

    context = office_client.get(TUESDAY_URL).context

    assert (context["booked_seat_count"], context["seat_count"]) == (1, 8)


def test_links_to_the_adjacent_days(office_client):
    context = office_client.get(URL, {"date": "2027-01-09"}).context

    assert (context["previous_url"], context["next_url"]) == (URL, f"{URL}?date=2027-01-10")


@pytest.mark.parametrize("value", ["", "tomorrow", "9999-12-31", "0001-01-01", "x\0"])
def test_invalid_date_shows_today(office_client, value):
    assert "Friday 8 January 2027" in office_client.get(URL, {"date": value}).text


def test_counts_each_work_queue(office_client, center, clock):
    create_waiting_rows(center, clock)

    assert get_queue_counts(office_client) == {
        "/office/requests/": 1,
        "/office/inbox/": 1,
        "/office/invoices/?status=overdue": 2,
        "/office/invoices/?status=refund-due": 1,
        "/office/deletion-requests/": 1,
    }


def test_counts_nothing_of_another_center(office_client, clock):
    create_waiting_rows(CenterFactory(), clock)

    assert set(get_queue_counts(office_client).values()) == {0}


def test_flags_missing_attendance(office_client, past_booking):
    assert "Take attendance" in office_client.get(URL).text


def test_new_center_sees_the_setup_steps(office_client):
    assert "Get started · 0 of 5 done" in office_client.get(URL).text


def test_query_count_is_constant(office_client, center, booking):
    expected_count = count_page_queries(office_client, TUESDAY_URL)
    FullSlotFactory.create_batch(3, center=center, start=START)

    assert count_page_queries(office_client, TUESDAY_URL) == expected_count
