from datetime import timedelta

import pytest
from django.db import transaction

from slopeday.centers.models import Feature
from slopeday.notifications.models import MAX_TITLE_LENGTH, NotificationKind
from slopeday.notifications.policies import POLICIES
from slopeday.notifications.services import create_notification, mark_notifications_read
from slopeday.notifications.tasks import RETENTION_PERIOD, prune_notifications
from tests.accounts.factories import AccountFactory
from tests.helpers import count_queries, disable_features
from tests.notifications.factories import notify_account
from tests.notifications.helpers import run_delivery_tasks

pytestmark = pytest.mark.usefixtures("clock")


def list_titles(api_client):
    return [row["title"] for row in api_client.get("/notifications").json()["results"]]


def get_unread_count(api_client):
    return api_client.get("/notifications/unread-count").json()["unreadCount"]


def test_every_kind_has_a_policy():
    assert set(POLICIES) == set(NotificationKind)


def test_entry_names_its_student_and_target(api_client, account, student):
    notification = notify_account(account, student=student, target_id=14, body="Für さくら ⛷️")

    assert api_client.get("/notifications").json()["results"] == [
        {
            "id": str(notification.pk),
            "accountId": str(account.pk),
            "kind": "invoice_issued",
            "category": "payments",
            "title": "New invoice",
            "body": "Für さくら ⛷️",
            "studentId": str(student.pk),
            "targetId": "14",
            "createdAt": "2027-01-08T09:12:00+01:00",
            "readAt": None,
        }
    ]


def test_newest_entry_comes_first(api_client, account, clock):
    notify_account(account, title="Older")
    clock.shift(60)
    notify_account(account, title="Newer")

    assert list_titles(api_client) == ["Newer", "Older"]


def test_entries_of_a_disabled_feature_are_hidden(api_client, account, center):
    notify_account(account, NotificationKind.INVOICE_ISSUED)

    disable_features(center, Feature.INVOICES)

    assert (list_titles(api_client), get_unread_count(api_client)) == ([], 0)


def test_query_count_is_independent_of_the_entry_count(api_client, account, student):
    notify_account(account, student=student)
    expected_count = count_queries(lambda: list_titles(api_client))
    notify_account(account, student=student)

    assert count_queries(lambda: list_titles(api_client)) == expected_count


def test_marking_one_entry_leaves_the_other_unread(api_client, account):
    notification = notify_account(account)
    notify_account(account)

    api_client.post(f"/notifications/{notification.pk}/read")

    assert get_unread_count(api_client) == 1


def test_entry_of_another_account_cannot_be_marked(api_client, center):
    notification = notify_account(AccountFactory(center=center))

    assert api_client.post(f"/notifications/{notification.pk}/read").status_code == 404


def test_marking_all_affects_only_the_own_account(api_client, account, center):
    notify_account(account)
    other_notification = notify_account(AccountFactory(center=center))

    api_client.post("/notifications/read-all")

    other_notification.refresh_from_db()
    assert (get_unread_count(api_client), other_notification.read_at) == (0, None)


def test_repeated_key_replaces_the_entry_and_makes_it_unread(api_client, account):
    notify_account(account, title="First reply", key="thread")
    mark_notifications_read(account=account)

    notify_account(account, title="Second reply", key="thread")

    assert (list_titles(api_client), get_unread_count(api_client)) == (["Second reply"], 1)


def test_overlong_title_is_truncated(account):
    notification = notify_account(account, title="e\u0301\u0301" * MAX_TITLE_LENGTH)

    assert len(notification.title) == MAX_TITLE_LENGTH


def test_creating_a_notification_takes_one_query(account, django_assert_num_queries):
    with django_assert_num_queries(1):
        create_notification(
            account=account, kind=NotificationKind.BOOKING_CREATED, title="Booked", body="Mia"
        )


def test_rolled_back_transaction_leaves_no_entry(api_client, account):
    with transaction.atomic():
        notify_account(account)
        transaction.set_rollback(True)

    assert list_titles(api_client) == []


def test_pruning_deletes_only_entries_past_the_retention_period(account, clock):
    notify_account(account, title="Expired")
    clock.shift(timedelta(seconds=1))
    notify_account(account, title="Retained")
    run_delivery_tasks()
    clock.shift(RETENTION_PERIOD)

    prune_notifications()

    assert account.notifications.get().title == "Retained"
