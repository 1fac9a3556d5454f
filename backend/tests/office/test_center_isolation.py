import pytest
from django.urls import get_resolver

from tests.centers.factories import CenterFactory
from tests.family import MARKER
from tests.office.pages import (
    CENTER_PAGES,
    OPERATOR_PAGES,
    PERSONAL_PAGES,
    POST_ONLY_PAGES,
    PUBLIC_PAGES,
    create_center_rows,
    get_page_url,
)

OBJECT_PAGES = [name for name, row_path in CENTER_PAGES.items() if row_path]
READABLE_PAGES = [name for name in CENTER_PAGES if name not in POST_ONLY_PAGES]
OVERVIEW_PAGES = [name for name in READABLE_PAGES if name not in OBJECT_PAGES]


@pytest.fixture
def other_rows(db):
    return create_center_rows(CenterFactory(name=MARKER))


def get_status_codes(client, url):
    return {client.get(url).status_code, client.post(url).status_code}


def test_every_url_is_classified():
    _, resolver = get_resolver().namespace_dict["admin"]
    names = {key for key in resolver.reverse_dict if isinstance(key, str)}

    assert names == {*PUBLIC_PAGES, *PERSONAL_PAGES, *OPERATOR_PAGES, *CENTER_PAGES}


@pytest.mark.parametrize("name", OVERVIEW_PAGES)
def test_page_shows_nothing_of_another_center(office_client, other_rows, name):
    response = office_client.get(get_page_url(name, other_rows), follow=True)

    assert response.status_code == 200
    assert MARKER.encode() not in response.getvalue()


@pytest.mark.parametrize("name", OBJECT_PAGES)
def test_row_is_not_found_from_outside_its_center(office_client, operator_client, other_rows, name):
    url = get_page_url(name, other_rows)

    assert get_status_codes(office_client, url) == {404}
    assert get_status_codes(operator_client, url) == {404}


@pytest.mark.parametrize("name", sorted({*READABLE_PAGES} & {*OBJECT_PAGES}))
def test_row_opens_for_its_own_center(office_client, center, name):
    url = get_page_url(name, create_center_rows(center))

    response = office_client.get(url, {"sequence": 9}, follow=True)

    assert response.status_code == 200
    assert response.getvalue()


@pytest.mark.parametrize("name", sorted({*CENTER_PAGES} - {*OBJECT_PAGES}))
def test_center_page_is_not_found_for_an_operator(operator_client, name):
    assert get_status_codes(operator_client, get_page_url(name, None)) == {404}


@pytest.mark.parametrize("name", sorted({*CENTER_PAGES, *PERSONAL_PAGES} - {*OBJECT_PAGES}))
def test_page_sends_a_visitor_to_sign_in(client, name):
    assert client.get(get_page_url(name, None)).url.startswith("/office/sign-in/?next=")


@pytest.mark.parametrize("name", OPERATOR_PAGES)
def test_operator_page_is_not_found_for_staff(office_client, other_rows, name):
    assert get_status_codes(office_client, get_page_url(name, other_rows)) == {404}


@pytest.mark.parametrize("url", ["/office/invoices/add/", "/office/punch-cards/add/"])
def test_link_cannot_prefill_a_family_of_another_center(office_client, other_rows, url):
    response = office_client.get(url, {"account": other_rows.account.pk})

    assert response.status_code == 200
    assert MARKER not in response.text


def test_list_refuses_a_lookup_on_a_hidden_column(office_client):
    response = office_client.get("/office/staff/", {"password__startswith": "m"})

    assert response.status_code == 400
