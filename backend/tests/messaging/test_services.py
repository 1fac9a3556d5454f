from functools import partial

import pytest

from slopeday.centers.models import Feature
from slopeday.common.errors import ServiceError
from slopeday.messaging.models import Attachment, Message, Thread
from slopeday.messaging.selectors import get_unread_count
from slopeday.messaging.services import (
    delete_thread,
    mark_read_by_account,
    mark_read_by_staff,
    send_account_message,
)
from tests.accounts.factories import AccountFactory
from tests.helpers import disable_features, run_concurrently
from tests.messaging.factories import (
    build_photo_file,
    create_account_message,
    create_staff_message,
)


def test_two_accounts_can_use_one_client_id(account):
    send_account_message(account=account, client_id="1", text="First account")

    message = send_account_message(account=AccountFactory(), client_id="1", text="Second account")

    assert message.text == "Second account"


def test_client_ids_that_differ_by_case_are_distinct(account):
    send_account_message(account=account, client_id="a", text="Lower case")

    message = send_account_message(account=account, client_id="A", text="Upper case")

    assert message.text == "Upper case"


def test_concurrent_repeats_store_one_message(transactional_db, account):
    send_repeat = partial(send_account_message, account=account, client_id="1", text="Hello")

    messages = run_concurrently([send_repeat] * 8)

    assert set(messages) == {Message.objects.get()}
    assert Thread.objects.get().staff_unread_count == 1


def test_concurrent_messages_get_consecutive_sequences(transactional_db, account):
    senders = [partial(create_account_message, account), partial(create_staff_message, account)]

    messages = run_concurrently(senders * 5)

    assert sorted(message.sequence for message in messages) == list(range(1, 11))
    assert get_unread_count(account=account) == 5


def test_concurrent_reads_subtract_each_message_once(transactional_db, account):
    create_staff_message(account)
    create_staff_message(account)

    run_concurrently([partial(mark_read_by_account, account=account, up_to_sequence=1)] * 6)

    assert get_unread_count(account=account) == 1


def test_reading_by_staff_leaves_their_own_reply_unread(account):
    create_account_message(account)
    create_staff_message(account)

    mark_read_by_staff(account=account, up_to_sequence=2)

    thread = Thread.objects.get()
    assert (thread.staff_unread_count, thread.account_unread_count) == (0, 1)
    assert Message.objects.get(read_at=None).from_staff


@pytest.mark.parametrize("text", ["  ", "a" * 4001], ids=["blank", "too long"])
def test_refuses_a_reply_with_invalid_text(account, text):
    with pytest.raises(ServiceError, match="invalid: text"):
        create_staff_message(account, text)


def test_refuses_a_reply_while_chat_is_off(account):
    disable_features(account.center, Feature.CHAT)

    with pytest.raises(ServiceError, match="feature_disabled"):
        create_staff_message(account)


def test_deleting_a_thread_erases_its_rows_and_files(transactional_db, account, settings):
    create_staff_message(account, file=build_photo_file())
    other_message = create_account_message(AccountFactory())

    delete_thread(account=account)

    assert Thread.objects.get().last_message == Message.objects.get() == other_message
    assert not Attachment.objects.exists()
    assert list(settings.MEDIA_ROOT.rglob("*.jpg")) == []
