"""What issuing a punch card and a rental card share: the student, and an invoice for the price."""

from typing import Any

from django import forms
from django.db.models import Model

from slopeday.accounts.models import Account
from slopeday.billing.models import Invoice
from slopeday.billing.services.invoices import InvoiceLineInput, issue_invoice
from slopeday.common.transactions import run_in_transaction
from slopeday.office.base.account_views import AccountQueryMixin
from slopeday.office.base.display import append_payment_link
from slopeday.office.base.fields import MoneyField
from slopeday.office.base.form_views import ServiceFormView, ServiceResult
from slopeday.office.base.forms import CenterForm
from slopeday.office.base.links import get_object_url
from slopeday.office.base.lookups import StudentField


class CardSaleForm(CenterForm):
    student = StudentField()
    price_cents = MoneyField(
        label="Price",
        required=False,
        min_cents=0,
        help_text="With a price, the family also gets an invoice.",
    )

    def offer_family_students(self, account: Account) -> None:
        """Replace the search with a button for each student of `account`."""
        students = account.students.all()
        self.fields["student"] = forms.ModelChoiceField(
            students,
            initial=students[0] if len(students) == 1 else None,
            widget=forms.RadioSelect,
            error_messages={"required": "Choose a student."},
        )


class CardSaleView(AccountQueryMixin, ServiceFormView):
    submit_label = "Issue card"
    history_text = "Issued the card"

    def issue_card(self, **values: Any) -> Model:
        raise NotImplementedError

    def get_subtitle(self) -> str:
        return f"Family of {self.account}" if self.account else ""

    def get_form(self, form_class: Any = None) -> CardSaleForm:
        form: CardSaleForm = super().get_form(form_class)
        if self.account:
            form.offer_family_students(self.account)
        return form

    def call_service(self, form: CardSaleForm) -> ServiceResult:
        card, invoice = self._issue_card_and_invoice(**form.cleaned_data)
        message = "Card issued."
        if invoice:
            message = append_payment_link(f"Card and invoice {invoice} issued.", invoice)
        return ServiceResult(message, get_object_url(card), card)

    @run_in_transaction
    def _issue_card_and_invoice(
        self, *, price_cents: int | None, **values: Any
    ) -> tuple[Model, Invoice | None]:
        card = self.issue_card(**values)
        if not price_cents:
            return card, None
        student = values["student"]
        line = InvoiceLineInput(str(card), student.first_name, price_cents)
        return card, issue_invoice(account=student.account, lines=[line])
