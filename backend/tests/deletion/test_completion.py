import pytest
from django.apps import apps
from django.core.files.storage import default_storage

from slopeday.accounts.models import Account
from slopeday.billing.models import CreditNote, Invoice, InvoiceLine, Payment
from slopeday.centers.tasks import send_queued_emails
from slopeday.deletion.models import DeletionRequest
from slopeday.deletion.services import complete_deletion_request
from slopeday.lessons.models import Slot
from slopeday.rentals.models import WalletPass
from tests.billing.factories import PunchCardFactory
from tests.bookings.factories import BookingFactory
from tests.family import MARKER, create_family
from tests.helpers import get_error

RETAINED_MODELS = {DeletionRequest, Invoice, InvoiceLine, CreditNote, Payment, WalletPass}


def find_dependent_models():
    """Return every model that refers to Account, directly or through another such model."""
    dependent_models = set()
    unvisited_models = [Account]
    while unvisited_models:
        fields = unvisited_models.pop()._meta.get_fields(include_hidden=True)
        referrers = {field.related_model for field in fields if not field.concrete}
        unvisited_models.extend(referrers - dependent_models)
        dependent_models |= referrers
    return dependent_models


def find_populated_models():
    return {model for model in find_dependent_models() if model.objects.exists()}


def find_models_containing(text):
    return {model for model in apps.get_models() if text in str(list(model.objects.values()))}


@pytest.fixture
def family(center):
    return create_family(center)


@pytest.fixture
def only_family(family):
    """The family, once the account that fills its waitlisted lesson is gone."""
    other_account = Account.objects.exclude(pk=family.account.pk).get()
    complete_deletion_request(
        deletion_request=DeletionRequest.objects.create(account=other_account)
    )
    return family


def complete_request(family):
    complete_deletion_request(deletion_request=family.deletion_request)


def test_sample_family_has_a_row_in_every_model_that_holds_account_data(only_family):
    assert find_populated_models() == find_dependent_models()


def test_only_the_retained_models_keep_rows(only_family):
    complete_request(only_family)

    assert find_populated_models() == RETAINED_MODELS


def test_personal_text_remains_only_on_invoices(family):
    complete_request(family)
    send_queued_emails()

    assert find_models_containing(MARKER) == {Invoice}


def test_attachment_files_are_deleted(family, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        complete_request(family)

    assert not default_storage.exists(family.attachment.file.name)


def test_seats_of_past_and_future_lessons_are_released(family):
    slot_ids = list(family.student.bookings.values_list("slot_id", flat=True))

    complete_request(family)

    assert [slot.booked for slot in Slot.objects.filter(pk__in=slot_ids)] == [0, 0]


def test_future_invoiced_lesson_is_credited(family):
    slot_start = family.booking.slot.end
    booking = BookingFactory(student=family.student, slot__start=slot_start, slot__price_cents=6800)

    complete_request(family)

    assert Invoice.objects.get(lines=booking.invoice_line).credited_cents == 6800


def test_wallet_pass_is_scheduled_to_expire(family):
    complete_request(family)

    assert WalletPass.objects.get().is_outdated


def test_signed_in_phone_is_told_that_the_account_is_inactive(family):
    complete_request(family)

    assert get_error(family.api_client.get("/me")) == (403, "inactive")


def test_repeated_completion_sends_one_confirmation(family, mailoutbox):
    complete_request(family)
    complete_request(family)
    send_queued_emails()

    [email] = mailoutbox
    assert (email.to, email.subject) == ([family.account.email], "Your data has been deleted")


def test_another_account_keeps_its_data(family, student):
    punch_card = PunchCardFactory(student=student)

    complete_request(family)

    assert list(student.punch_cards.all()) == [punch_card]
