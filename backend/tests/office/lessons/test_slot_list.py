import pytest

from slopeday.bookings.services.slot_cancellation import cancel_slots
from tests.bookings.factories import FullSlotFactory
from tests.bookings.helpers import DAY, NOW, START, create_daily_slots
from tests.lessons.factories import SlotFactory
from tests.office.helpers import get_listed_rows

URL = "/office/lessons/"


@pytest.fixture
def create_slot_per_status(center, clock):
    clock.move_to(NOW - 2 * DAY)
    FullSlotFactory(center=center, title="Past", start=NOW - DAY)
    clock.move_to(NOW)
    SlotFactory(center=center, title="Open", start=START)
    FullSlotFactory(center=center, title="Full", start=START + DAY)
    cancelled_slot = SlotFactory(center=center, title="Cancelled", start=START + 2 * DAY)
    cancel_slots(slots=[cancelled_slot], reason="Wind", refund=True)


@pytest.mark.usefixtures("create_slot_per_status")
@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ({}, ["Open", "Full", "Cancelled"]),
        ({"status": "open"}, ["Open"]),
        ({"status": "full"}, ["Full"]),
        ({"status": "cancelled"}, ["Cancelled"]),
        ({"status": "attendance-missing"}, ["Past"]),
        ({"from": "2027-01-13", "to": "2027-01-13"}, ["Full"]),
        ({"from": "", "to": "2027-01-12"}, ["Past", "Open"]),
        ({"to": "9999-12-31"}, ["Open", "Full", "Cancelled"]),
    ],
)
def test_filters_by_status_and_date(office_client, query, expected_titles):
    assert list(map(str, get_listed_rows(office_client.get(URL, query)))) == expected_titles


@pytest.mark.parametrize("field_name", ["level", "instructor"])
def test_filters_by_related_row(office_client, center, field_name):
    slot, _ = create_daily_slots(center, 2)

    response = office_client.get(URL, {f"{field_name}__id__exact": getattr(slot, field_name).pk})

    assert get_listed_rows(response) == [slot]


def test_selection_opens_the_cancellation_page(office_client, center):
    first, second, _ = create_daily_slots(center, 3)
    data = {"action": "open_cancellation", "index": 0, "_selected_action": [first.pk, second.pk]}

    response = office_client.post(URL, data, follow=True)

    assert response.context["form"].list_selected_values() == [str(first.pk), str(second.pk)]
