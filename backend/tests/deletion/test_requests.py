from functools import partial

from slopeday.deletion.models import DeletionRequest
from tests.helpers import count_queries, create_api_client, run_concurrently


def test_request_is_stored_as_open(api_client, account):
    response = api_client.post("/deletion-requests")

    assert response.status_code == 201
    assert DeletionRequest.objects.get(account=account).state == "Open"


def test_repeat_returns_the_same_request(api_client):
    first_request = api_client.post("/deletion-requests").json()

    assert api_client.post("/deletion-requests").json() == first_request


def test_concurrent_requests_create_one(transactional_db, account):
    send_request = partial(create_api_client(account).post, "/deletion-requests")

    responses = run_concurrently([send_request] * 3)

    assert sorted(response.status_code for response in responses) == [200, 200, 201]


def test_request_is_listed_on_a_later_visit(api_client):
    deletion_request = api_client.post("/deletion-requests").json()

    assert api_client.get("/deletion-requests").json() == [deletion_request]


def test_list_takes_two_queries(api_client):
    api_client.post("/deletion-requests")

    assert count_queries(lambda: api_client.get("/deletion-requests")) == 2
