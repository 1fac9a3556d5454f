import re

import pytest

from tests.office.pages import CENTER_PAGES, POST_ONLY_PAGES, create_center_rows, get_page_url

MALFORMED_VALUES = ["", "x\0", "-1", "9" * 30, "²", "🎿" * 5000, "9999-12-31"]
LIST_PARAMETERS = ["q", "p", "o", "all", "status", "level__id__exact", "_popup", "_to_field"]
LIST_PAGES = [name for name in CENTER_PAGES if name.endswith("_changelist")]
FORM_PAGES = sorted({*CENTER_PAGES} - {*LIST_PAGES, *POST_ONLY_PAGES})


def post_malformed_values(client, url):
    """Fill every input of the page with each value in turn, and return the status codes."""
    page = client.get(url).getvalue()
    names = {name.decode() for name in re.findall(rb' name="([\w-]+)"', page)}
    return {client.post(url, dict.fromkeys(names, value)).status_code for value in MALFORMED_VALUES}


def query_malformed_values(client, url):
    return {
        client.get(url, {name: value, "e": 1}).status_code
        for name in LIST_PARAMETERS
        for value in ["x\0", "-1", "9" * 30]
    }


@pytest.mark.parametrize("name", FORM_PAGES)
def test_malformed_form_is_no_server_error(office_client, center, name):
    url = get_page_url(name, create_center_rows(center))

    assert max(post_malformed_values(office_client, url)) < 500


@pytest.mark.parametrize("name", LIST_PAGES)
def test_malformed_query_is_no_server_error(office_client, center, name):
    url = get_page_url(name, create_center_rows(center))

    assert max(query_malformed_values(office_client, url)) < 500
