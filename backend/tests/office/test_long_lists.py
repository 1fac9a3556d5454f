from datetime import timedelta

import pytest
from django.utils import timezone

from slopeday.accounts.models import Account
from slopeday.office.sections.roster.admin import BookingAdmin
from tests.accounts.factories import AccountFactory
from tests.bookings.factories import BookingFactory, LessonRequestFactory
from tests.lessons.factories import SlotFactory


@pytest.fixture
def bookings(center):
    """Three bookings in each of three lessons, by start and id."""
    starts = [timezone.now() + timedelta(days=day_offset) for day_offset in [3, 1, 2]]
    slots = [SlotFactory(center=center, start=start, title="Carving") for start in starts]
    rows = [BookingFactory(slot=slot, student__account__center=center) for slot in slots * 3]
    return sorted(rows, key=lambda booking: (booking.slot.start, booking.pk))


def list_bookings(office_client, **query):
    return list(office_client.get("/office/bookings/", query).context["cl"].result_list)


@pytest.mark.parametrize(
    ("account_count", "page_number", "expected_summary"),
    [
        (500, 1, ">500 results · page 1 of 10<"),
        (501, 1, ">More than 500 results · page 1<"),
        (501, 11, ">501 results · page 11 of 11<"),
    ],
)
def test_list_counts_ten_pages_ahead(
    office_client, center, account_count, page_number, expected_summary
):
    Account.objects.bulk_create(AccountFactory.build_batch(account_count, center=center))

    assert expected_summary in office_client.get("/office/families/", {"p": page_number}).text


@pytest.mark.parametrize("page_number", ["-20", "0", "x", "9" * 30])
def test_invalid_page_number_still_lists_the_rows(office_client, account, page_number):
    assert account.email in office_client.get("/office/families/", {"p": page_number}).text


@pytest.mark.parametrize(("status", "step"), [("upcoming", 1), ("all", -1)])
def test_booking_pages_can_split_a_lesson(office_client, bookings, monkeypatch, status, step):
    monkeypatch.setattr(BookingAdmin, "list_per_page", 2)

    assert list_bookings(office_client, status=status, p=2) == bookings[::step][2:4]


def test_booking_search_combines_a_lesson_and_a_family(office_client, bookings):
    search_term = f"carving {bookings[4].student.account.email}"

    assert list_bookings(office_client, q=search_term) == [bookings[4]]


@pytest.mark.parametrize(("request_count", "expected_badge"), [(99, ">99<"), (100, ">99+<")])
def test_sidebar_badge_stops_at_99(office_client, student, request_count, expected_badge):
    LessonRequestFactory.create_batch(request_count, student=student)

    assert expected_badge in office_client.get("/office/sidebar-counts/").text
