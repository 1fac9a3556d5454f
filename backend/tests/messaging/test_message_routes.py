import pytest
from django.db import connection

from slopeday.centers.models import Feature
from slopeday.messaging.models import Message
from tests.accounts.factories import AccountFactory
from tests.helpers import count_queries, create_api_client, disable_features
from tests.messaging.factories import build_photo_file, create_account_message, create_staff_message


def create_history(message_count):
    """Return a client whose account has `message_count` messages."""
    account = AccountFactory()
    Message.objects.bulk_create(
        Message(account=account, sequence=index + 1, from_staff=True, text="Hello")
        for index in range(message_count)
    )
    return create_api_client(account)


def get_row_read_count():
    with connection.cursor() as cursor:
        cursor.execute("SHOW SESSION STATUS LIKE 'Handler_read_%%'")
        return sum(int(value) for _, value in cursor.fetchall())


def count_row_reads(client, path):
    count_before = get_row_read_count()
    client.get(path)
    return get_row_read_count() - count_before


def test_describes_a_staff_message_in_the_centers_zone(api_client, account):
    message = create_staff_message(account, "Found it!", build_photo_file(size=(60, 40)))
    Message.objects.update(sent_at="2027-01-11T08:10:00Z")
    url = f"/attachments/{message.attachment_id}"

    assert api_client.get("/messages").json()["results"] == [
        {
            "id": str(message.pk),
            "accountId": str(account.pk),
            "clientId": None,
            "sequence": 1,
            "fromStaff": True,
            "senderName": "Marta",
            "text": "Found it!",
            "attachmentUrl": url,
            "attachment": {
                "url": url,
                "kind": "photo",
                "contentType": "image/jpeg",
                "fileName": f"photo-{message.attachment_id}.jpg",
                "width": 60,
                "height": 40,
            },
            "sentAt": "2027-01-11T09:10:00+01:00",
            "readAt": None,
        }
    ]


def test_a_new_message_does_not_shift_the_next_page(api_client, account):
    create_account_message(account, "First")
    create_account_message(account, "Second")
    cursor = api_client.get("/messages", {"limit": 1}).json()["next"]
    create_staff_message(account, "Third")

    page = api_client.get("/messages", {"cursor": cursor}).json()

    assert [message["text"] for message in page["results"]] == ["First"]


def test_query_count_does_not_grow_with_the_attachments(api_client, account):
    create_staff_message(account, file=build_photo_file())
    expected_count = count_queries(lambda: api_client.get("/messages"))
    create_staff_message(account, file=build_photo_file())

    assert count_queries(lambda: api_client.get("/messages")) == expected_count


@pytest.mark.parametrize("path", ["/messages", "/messages/unread"])
def test_a_thread_of_5000_messages_reads_about_as_many_rows_as_one_of_50(db, path):
    short_thread_client = create_history(50)
    long_thread_client = create_history(5000)

    short_thread_reads = count_row_reads(short_thread_client, path)

    assert count_row_reads(long_thread_client, path) <= short_thread_reads + 5


def test_an_account_with_no_thread_has_nothing_unread(api_client):
    assert api_client.get("/messages/unread").json() == {"unreadCount": 0}


def test_counts_only_staff_messages_as_unread(api_client, account):
    create_account_message(account)
    create_staff_message(account)

    assert api_client.get("/messages/unread").json() == {"unreadCount": 1}


def test_marking_read_spares_a_reply_that_the_user_has_not_seen(api_client, account):
    create_staff_message(account, "Seen")
    create_staff_message(account, "Not seen")

    response = api_client.post("/messages/read", {"upToSequence": 1})

    assert response.json() == {"unreadCount": 1}
    assert Message.objects.get(read_at=None).text == "Not seen"


def test_marking_read_accepts_a_sequence_beyond_any_integer_column(api_client, account):
    create_staff_message(account)

    assert api_client.post("/messages/read", {"upToSequence": 10**30}).json() == {"unreadCount": 0}


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/messages"),
        ("GET", "/messages/unread"),
        ("POST", "/messages/read"),
        ("POST", "/attachments"),
        ("GET", "/attachments/1"),
    ],
)
def test_refuses_every_route_while_chat_is_off(api_client, center, method, path):
    disable_features(center, Feature.CHAT)

    response = api_client.generic(method, path)

    assert (response.status_code, response.json()["code"]) == (403, "feature_disabled")
