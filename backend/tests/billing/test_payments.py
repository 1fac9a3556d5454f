from datetime import date
from functools import partial

import pytest

from slopeday.billing.models import Invoice, PaymentMethod
from slopeday.billing.services.payments import delete_payment, record_payment
from slopeday.common.errors import InvalidInputError, ServiceError
from tests.billing.factories import create_invoice, credit_invoice, pay_invoice, refund_invoice
from tests.helpers import run_concurrently


@pytest.fixture
def invoice(account):
    return create_invoice(account, [6800])


def test_partial_payment_reduces_the_amount_due(invoice):
    pay_invoice(invoice, 5000)

    assert (invoice.due_cents, invoice.refund_due_cents) == (1800, 0)


def test_overpayment_is_a_refund_due(invoice):
    pay_invoice(invoice, 7000)

    assert (invoice.due_cents, invoice.refund_due_cents) == (0, 200)


def test_payment_of_a_credited_invoice_is_a_refund_due(invoice):
    pay_invoice(invoice, 5000)

    credit_invoice(invoice)

    assert Invoice.objects.filter_refund_due().get().refund_due_cents == 5000


def test_refund_settles_the_refund_due(invoice):
    pay_invoice(invoice, 7000)

    refund_invoice(invoice, 200)

    assert invoice.balance_cents == 0


def test_refund_above_the_refund_due_is_refused(invoice):
    pay_invoice(invoice, 7000)

    with pytest.raises(ServiceError, match="invalid_state"):
        refund_invoice(invoice, 201)


@pytest.mark.parametrize("amount_cents", [0, -1, 10**9])
def test_amount_outside_the_limits_is_refused(invoice, amount_cents):
    with pytest.raises(InvalidInputError, match="amount_cents"):
        pay_invoice(invoice, amount_cents)


def test_future_payment_date_is_refused(invoice):
    with pytest.raises(InvalidInputError, match="paid_on"):
        record_payment(
            invoice=invoice, amount_cents=100, method=PaymentMethod.CASH, paid_on=date(2027, 1, 9)
        )


def test_deleting_a_payment_twice_reverses_it_once(invoice):
    pay_invoice(invoice, 1000)
    payment = pay_invoice(invoice, 1000)

    delete_payment(payment=payment)
    delete_payment(payment=payment)

    assert Invoice.objects.get().due_cents == 5800


def test_deleting_a_refund_restores_the_refund_due(invoice):
    pay_invoice(invoice, 7000)

    delete_payment(payment=refund_invoice(invoice, 200))

    assert Invoice.objects.get().refund_due_cents == 200


def test_refunded_payment_cannot_be_deleted(invoice):
    payment = pay_invoice(invoice, 7000)
    refund_invoice(invoice, 200)

    with pytest.raises(ServiceError, match="invalid_state"):
        delete_payment(payment=payment)

    assert invoice.payments.count() == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_payments_are_all_counted(invoice):
    run_concurrently([partial(pay_invoice, Invoice.objects.get(), 100) for _ in range(10)])

    assert Invoice.objects.get().paid_cents == 1000
