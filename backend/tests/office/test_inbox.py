from datetime import UTC, datetime

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from slopeday.centers.models import Feature
from slopeday.messaging.models import Thread
from slopeday.office.sections.inbox import views
from tests.accounts.factories import AccountFactory
from tests.helpers import disable_features
from tests.messaging.factories import (
    build_photo_file,
    build_video_file,
    create_account_message,
    create_staff_message,
)
from tests.office.helpers import get_listed_rows


@pytest.fixture
def thread_url(account):
    return f"/office/inbox/{account.pk}/"


def test_threads_are_listed_unread_first_and_then_by_recency(office_client, center):
    unread_account, older_account, newer_account = AccountFactory.create_batch(3, center=center)
    create_account_message(unread_account)
    create_staff_message(older_account)
    create_staff_message(newer_account)

    threads = get_listed_rows(office_client.get("/office/inbox/"))

    assert [thread.account for thread in threads] == [unread_account, newer_account, older_account]


def test_poll_returns_only_later_messages(office_client, account, thread_url):
    create_account_message(account)
    second_message = create_account_message(account)

    response = office_client.post(f"{thread_url}new-messages/", {"sequence": 1})

    assert response.context["page"] == [second_message]


def test_poll_marks_the_shown_messages_as_read(office_client, account, thread_url):
    create_account_message(account)

    office_client.post(f"{thread_url}new-messages/", {"sequence": 1})

    assert Thread.objects.get().staff_unread_count == 0


def test_malformed_sequence_is_a_bad_request(office_client, thread_url):
    assert office_client.post(f"{thread_url}new-messages/", {"sequence": "x"}).status_code == 400


def test_earlier_messages_are_paged(office_client, account, thread_url, monkeypatch):
    monkeypatch.setattr(views, "PAGE_SIZE", 2)
    messages = [create_account_message(account) for _ in range(4)]

    response = office_client.get(f"{thread_url}earlier-messages/", {"sequence": 4})

    assert response.context["page"] == messages[1:3]
    assert "?sequence=2" in response.text


def test_times_are_in_the_zone_of_the_center(office_client, account, thread_url):
    create_account_message(account)
    account.messages.update(sent_at=datetime(2027, 2, 15, 9, tzinfo=UTC))

    assert "Mon 15 Feb, 10:00" in office_client.get(thread_url).text


def test_message_stays_text(office_client, account, thread_url):
    create_account_message(account, text="<b>Hi</b>")

    assert "&lt;b&gt;Hi" in office_client.get(thread_url).text
    assert "&lt;b&gt;Hi" in office_client.get("/office/inbox/").text


@pytest.mark.parametrize(
    ("build_file", "kind"), [(build_photo_file, "photo"), (build_video_file, "video")]
)
def test_reply_carries_a_file(office_client, account, thread_url, build_file, kind):
    office_client.post(thread_url, {"file": build_file()})

    assert account.messages.get().attachment.kind == kind


def test_refused_file_keeps_the_text(office_client, thread_url):
    file = SimpleUploadedFile("notes.jpg", b"not a photo")

    response = office_client.post(thread_url, {"text": "See this", "file": file})

    assert "Choose a JPEG, PNG or WebP photo" in response.text
    assert "See this</textarea>" in response.text


def test_line_break_counts_as_one_character(office_client, account, thread_url):
    office_client.post(thread_url, {"text": "a\r\n" * 1999 + "ab"})

    assert len(account.messages.get().text) == 4000


def test_reply_is_refused_while_chat_is_off(office_client, center, thread_url):
    disable_features(center, Feature.CHAT)

    assert "switched off" in office_client.post(thread_url, {"text": "Hello"}).text
