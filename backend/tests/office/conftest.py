import pytest

from tests.accounts.factories import StaffUserFactory
from tests.office.helpers import create_office_client, sign_in_browser


@pytest.fixture
def staff_user(center):
    return StaffUserFactory(center=center)


@pytest.fixture
def office_client(staff_user):
    return create_office_client(staff_user)


@pytest.fixture
def operator_client(db):
    return create_office_client(StaffUserFactory(center=None))


@pytest.fixture
def office_page(page, staff_user):
    sign_in_browser(page, staff_user.email)
    return page
