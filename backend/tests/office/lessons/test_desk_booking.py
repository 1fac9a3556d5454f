import pytest

from slopeday.bookings.models import Booking
from slopeday.office.base.links import get_object_url
from tests.accounts.factories import StudentFactory
from tests.billing.factories import PunchCardFactory
from tests.bookings.factories import book_seats
from tests.bookings.helpers import HOUR, START, reload_row, update_row
from tests.office.helpers import get_listed_rows

INVOICE_CHARGE = {"credits": 0, "amount_cents": 4500}


def get_book_url(slot, student):
    return f"{get_object_url(slot, 'book')}?student={student.pk}"


def test_shows_the_card_before_booking(office_client, slot, student):
    PunchCardFactory(student=student, used=3)

    response = office_client.get(get_book_url(slot, student))

    assert "7 credits now, 6 after this booking" in response.text
    assert not Booking.objects.exists()


def test_books_at_the_shown_charge(office_client, slot, student):
    office_client.post(get_book_url(slot, student), INVOICE_CHARGE)

    assert student.bookings.get(slot=slot).charged_cents == 4500


def test_invoiced_booking_links_to_the_payment_form(office_client, slot, student, account):
    update_row(student, first_name="<Mia>")

    response = office_client.post(get_book_url(slot, student), INVOICE_CHARGE, follow=True)

    url = get_object_url(account.invoices.get(), "payment")
    assert f'&lt;Mia&gt; is booked. <a class="text-link" href="{url}">' in response.text


def test_changed_charge_needs_a_new_confirmation(office_client, slot, student):
    update_row(slot, price_cents=5000)

    response = office_client.post(get_book_url(slot, student), INVOICE_CHARGE)

    assert "Book · €50.00" in response.text
    assert not Booking.objects.exists()


def test_full_slot_is_refused(office_client, slot, student):
    update_row(slot, capacity=1)
    book_seats(slot, 1)

    response = office_client.post(get_book_url(slot, student), INVOICE_CHARGE)

    assert "The lesson is full." in response.text
    assert not student.bookings.exists()


def test_missing_credits_lead_to_a_new_card(office_client, slot, student):
    update_row(slot, price_cents=None)

    assert "Issue a punch card" in office_client.get(get_book_url(slot, student)).text


def test_student_of_another_center_is_refused(office_client, slot):
    other_student = StudentFactory(first_name="Zita")

    response = office_client.post(get_book_url(slot, other_student), INVOICE_CHARGE)

    assert "Zita" not in response.text
    assert not Booking.objects.exists()


def test_late_cancel_shows_the_charge_and_the_deadline(office_client, booking, clock):
    clock.move_to(START - HOUR)

    response = office_client.get(get_object_url(booking, "cancel"))

    assert "€45.00" in response.text
    assert "Free cancellation ended Mon 11 Jan, 10:00" in response.text


@pytest.mark.parametrize(("refund", "is_refunded"), [("yes", True), ("no", False)])
def test_cancels_with_the_chosen_refund(office_client, booking, refund, is_refunded):
    office_client.post(get_object_url(booking, "cancel"), {"reason": "Ill", "refund": refund})

    booking = reload_row(booking)
    assert (booking.cancel_reason, booking.is_refunded) == ("Ill", is_refunded)


def test_lists_the_bookings_of_one_family(office_client, booking, account):
    book_seats(booking.slot, 1)

    response = office_client.get("/office/bookings/", {"q": account.email})

    assert get_listed_rows(response) == [booking]


def test_family_page_links_to_its_bookings(office_client, booking, account):
    assert "/office/bookings/?q=account" in office_client.get(get_object_url(account)).text
