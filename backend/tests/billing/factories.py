import factory

from slopeday.billing.models import CreditTransactionKind, PaymentMethod, PunchCard
from slopeday.billing.services.invoices import InvoiceLineInput, issue_credit_note, issue_invoice
from slopeday.billing.services.payments import record_payment, record_refund
from tests.accounts.factories import StudentFactory


class PunchCardFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PunchCard
        skip_postgeneration_save = True

    student = factory.SubFactory(StudentFactory)
    name = "10-lesson card"
    total = 10

    @factory.post_generation
    def record_used_credits(self, create, extracted):
        if create and self.used:
            self.transactions.create(
                kind=CreditTransactionKind.CHARGE, used_delta=self.used, description="Lessons"
            )


def create_invoice(account, amounts_cents=(6800,)):
    lines = [InvoiceLineInput("Private lesson", "Mia", amount) for amount in amounts_cents]
    return issue_invoice(account=account, lines=lines)


def pay_invoice(invoice, amount_cents):
    return _record_transfer(record_payment, invoice, amount_cents)


def refund_invoice(invoice, amount_cents):
    return _record_transfer(record_refund, invoice, amount_cents)


def credit_invoice(invoice, line_count=None):
    """Credit the first `line_count` lines, or all of them."""
    lines = invoice.lines.all()[:line_count]
    credit_note = issue_credit_note(invoice=invoice, lines=lines, reason="Lesson cancelled")
    invoice.refresh_from_db()
    return credit_note


def _record_transfer(service, invoice, amount_cents):
    payment = service(
        invoice=invoice,
        amount_cents=amount_cents,
        method=PaymentMethod.BANK_TRANSFER,
        paid_on=invoice.center.get_local_date(),
    )
    invoice.refresh_from_db()
    return payment
