from datetime import timedelta
from functools import partial
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.core.cache import cache
from django.utils import timezone

from slopeday.office.models import FormSubmission
from slopeday.office.tasks import prune_form_submissions
from tests.billing.factories import create_invoice, pay_invoice
from tests.helpers import run_concurrently
from tests.office.helpers import build_formset_data, create_office_client


@pytest.fixture
def invoice(account):
    return create_invoice(account, [6800])


@pytest.fixture
def post_transfer(invoice, center):
    """Every call posts the same submission."""
    data = {
        "amount_cents": "10",
        "method": "cash",
        "paid_on": center.get_local_date(),
        "submission_id": uuid4(),
    }
    return lambda client, page: client.post(f"/office/invoices/{invoice.pk}/{page}/", data)


def test_repeat_records_one_payment_without_the_cache(office_client, invoice, post_transfer):
    post_transfer(office_client, "payment")
    cache.clear()

    post_transfer(office_client, "payment")

    assert invoice.payments.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_record_one_payment(staff_user, invoice, post_transfer):
    clients = [create_office_client(staff_user) for _ in range(4)]

    run_concurrently([partial(post_transfer, client, "payment") for client in clients])

    assert invoice.payments.count() == 1


def test_repeat_leads_to_the_first_result(office_client, account):
    lines = build_formset_data([{"text": "Wax", "amount_cents": "9"}])
    data = {"account": account.pk, "submission_id": uuid4(), **lines}
    office_client.post("/office/invoices/add/", data)

    response = office_client.post("/office/invoices/add/", data)

    assert response.url == f"/office/invoices/{account.invoices.get().pk}/"


def test_refused_submission_can_be_repeated(office_client, invoice, post_transfer):
    post_transfer(office_client, "refund")
    pay_invoice(invoice, 7800)

    post_transfer(office_client, "refund")

    assert invoice.payments.filter(is_refund=True).count() == 1


def test_submission_that_crashed_can_be_repeated(office_client, invoice, post_transfer):
    service = "slopeday.office.sections.invoices.payment_views.record_payment"
    with patch(service, side_effect=RuntimeError), pytest.raises(RuntimeError):
        post_transfer(office_client, "payment")

    post_transfer(office_client, "payment")

    assert invoice.payments.count() == 1


def test_only_old_submissions_are_pruned(db):
    FormSubmission.objects.create(pk=uuid4(), created_at=timezone.now() - timedelta(days=31))
    recent_submission = FormSubmission.objects.create(pk=uuid4())

    prune_form_submissions()

    assert list(FormSubmission.objects.all()) == [recent_submission]
