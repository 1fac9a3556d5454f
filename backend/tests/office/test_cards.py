from datetime import timedelta

import pytest

from slopeday.billing.models import PunchCard
from tests.accounts.factories import StudentFactory
from tests.billing.factories import PunchCardFactory
from tests.office.helpers import get_form_errors, get_last_message, get_listed_rows
from tests.rentals.factories import RentalCardFactory

RENTAL_DATA = {"item": "Skis", "valid_from": "2027-01-09", "valid_to": "2027-03-28"}


def issue_punch_card(client, student_id, **values):
    data = {"student": student_id, "name": "10-lesson card", "total": 10, **values}
    return client.post("/office/punch-cards/add/", data)


def adjust_credits(client, card, sign, credits):
    data = {"sign": sign, "credits": credits, "description": "Lift closed"}
    return client.post(f"/office/punch-cards/{card.pk}/adjust/", data)


def test_punch_card_without_a_price_has_no_invoice(office_client, account, student):
    issue_punch_card(office_client, student.pk)

    assert student.punch_cards.get().credits_left == 10
    assert not account.invoices.exists()


def test_punch_card_with_a_price_is_invoiced(office_client, account, student):
    issue_punch_card(office_client, student.pk, price_cents="390")

    line = account.invoices.get().lines.get()
    assert (line.text, line.detail, line.amount_cents) == ("10-lesson card", "Mia", 39000)


def test_student_of_another_center_gets_no_card(office_client):
    response = issue_punch_card(office_client, StudentFactory().pk)

    assert list(get_form_errors(response)) == ["student"]


def test_malformed_student_id_is_a_field_error(office_client):
    assert list(get_form_errors(issue_punch_card(office_client, "abc"))) == ["student"]


@pytest.mark.parametrize(("sign", "expected_credits"), [(1, 9), (-1, 5)])
def test_credits_are_adjusted(office_client, student, sign, expected_credits):
    adjust_credits(office_client, PunchCardFactory(student=student, used=3), sign, 2)

    assert PunchCard.objects.get().credits_left == expected_credits


def test_refused_adjustment_keeps_the_input(office_client, student):
    response = adjust_credits(office_client, PunchCardFactory(student=student, used=9), -1, 2)

    assert "The card doesn’t have that many credits left." in response.text
    assert 'value="Lift closed"' in response.text


def test_editing_a_card_cannot_change_its_credits(office_client, student):
    card = PunchCardFactory(student=student, used=3)

    office_client.post(f"/office/punch-cards/{card.pk}/edit/", {"name": "Gift", "used": 0})

    assert PunchCard.objects.values_list("name", "used").get() == ("Gift", 3)


@pytest.mark.parametrize("status", ["active", "empty", "expired"])
def test_punch_cards_are_filtered_by_state(office_client, center, student, status):
    yesterday = center.get_local_date() - timedelta(days=1)
    cards = {
        "active": PunchCardFactory(student=student),
        "empty": PunchCardFactory(student=student, used=10, expires_on=center.get_local_date()),
        "expired": PunchCardFactory(student=student, expires_on=yesterday),
    }

    response = office_client.get("/office/punch-cards/", {"status": status})

    assert get_listed_rows(response) == [cards[status]]


def test_rental_card_is_issued_from_a_family_page(office_client, account, student):
    url = f"/office/rental-cards/add/?account={account.pk}"

    office_client.post(url, {"student": student.pk, **RENTAL_DATA})

    assert student.rental_cards.get().item == "Skis"


def test_rental_cannot_end_before_it_starts(office_client, student):
    url = f"/office/rental-cards/{RentalCardFactory(student=student).pk}/edit/"

    response = office_client.post(url, {**RENTAL_DATA, "valid_to": "2027-01-08"})

    assert list(get_form_errors(response)) == ["valid_to"]


def test_rental_is_marked_as_returned(office_client, center, student):
    office_client.post(f"/office/rental-cards/{RentalCardFactory(student=student).pk}/return/")

    assert student.rental_cards.get().returned_on == center.get_local_date()


def test_rental_card_is_found_by_its_code(office_client, student):
    card, _ = RentalCardFactory.create_batch(2, student=student)

    assert get_listed_rows(office_client.get("/office/rental-cards/", {"q": card.code})) == [card]


def test_card_sale_links_to_the_payment_form(office_client, account, student):
    response = issue_punch_card(office_client, student.pk, price_cents="390")

    assert f"/office/invoices/{account.invoices.get().pk}/payment/" in get_last_message(response)


@pytest.mark.parametrize("section", ["punch-cards", "rental-cards", "invoices"])
def test_form_opened_from_a_family_leads_back_to_it(office_client, account, section):
    response = office_client.get(f"/office/{section}/add/?account={account.pk}")

    assert response.context["back_url"] == f"/office/families/{account.pk}/"


def test_only_student_of_a_family_is_preselected(office_client, account, student):
    response = office_client.get(f"/office/punch-cards/add/?account={account.pk}")

    assert response.context["form"]["student"].value() == student.pk
