from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient

from slopeday.accounts.tokens import create_device_session, issue_tokens

MAX_THREAD_COUNT = 20


def sign_in_account(account):
    return issue_tokens(device_session=create_device_session(account=account))


def create_token_client(access_token):
    client = APIClient(headers={"Authorization": f"Bearer {access_token}"})
    client.default_format = "json"
    return client


def create_api_client(account):
    return create_token_client(sign_in_account(account).access_token)


def disable_features(center, *features):
    center.features = [feature for feature in center.features if feature not in features]
    center.save()


def count_queries(function):
    with CaptureQueriesContext(connection) as queries:
        function()
    return len(queries)


def run_concurrently(functions):
    """Call each function on its own database connection and return the results in order."""
    thread_count = min(len(functions), MAX_THREAD_COUNT)
    start_barrier = Barrier(thread_count)

    def run_function(index, function):
        try:
            connection.ensure_connection()
            if index < thread_count:
                start_barrier.wait(timeout=30)
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_function, range(len(functions)), functions))


def get_error(response):
    return response.status_code, response.json()["code"]
