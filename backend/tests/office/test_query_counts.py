import pytest

from slopeday.accounts.models import Account
from tests.accounts.factories import StudentFactory
from tests.billing.factories import PunchCardFactory, create_invoice
from tests.bookings.factories import BookingFactory
from tests.family import create_conversation
from tests.helpers import count_queries
from tests.office.pages import CENTER_PAGES, create_center_rows, get_page_url
from tests.rentals.factories import RentalCardFactory

LIST_PAGES = [name for name in CENTER_PAGES if name.endswith(("_changelist", "_lookup"))]


@pytest.mark.parametrize("name", LIST_PAGES)
def test_list_query_count_is_constant(office_client, center, name):
    rows = create_center_rows(center)
    url = get_page_url(name, rows)
    expected_count = count_queries(lambda: office_client.get(url))
    Account.objects.filter(pk=rows.account.pk).update(email="first@example.com")
    create_center_rows(center)

    assert count_queries(lambda: office_client.get(url)) == expected_count


@pytest.mark.parametrize("name", ["accounts_account_change", "messaging_thread_change"])
def test_family_page_query_count_is_constant(office_client, center, name):
    rows = create_center_rows(center)
    url = get_page_url(name, rows)
    expected_count = count_queries(lambda: office_client.get(url))
    student = StudentFactory(account=rows.account)
    BookingFactory(student=student)
    PunchCardFactory(student=student)
    RentalCardFactory(student=student)
    create_invoice(rows.account)
    create_conversation(rows.account)

    assert count_queries(lambda: office_client.get(url)) == expected_count
