from datetime import date
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.utils.timezone import localdate

from slopeday.billing.models import Invoice, InvoiceLine, Payment, PaymentMethod
from slopeday.billing.services.validation import MAX_TEXT_LENGTH
from slopeday.common.dates import format_date
from slopeday.common.money import format_money
from slopeday.office.base.fields import DateField, MoneyField
from slopeday.office.base.forms import CenterForm
from slopeday.office.base.lookups import AccountField

MAX_LINE_ROW_COUNT = 20


class InvoiceForm(CenterForm):
    account = AccountField()


class InvoiceLineForm(CenterForm):
    text = forms.CharField(label="Item", max_length=MAX_TEXT_LENGTH)
    detail = forms.CharField(max_length=MAX_TEXT_LENGTH, required=False)
    amount_cents = MoneyField(label="Amount")


InvoiceLineFormSet = forms.formset_factory(
    InvoiceLineForm,
    min_num=1,
    extra=MAX_LINE_ROW_COUNT,
    max_num=MAX_LINE_ROW_COUNT,
    absolute_max=MAX_LINE_ROW_COUNT,
)


class PaymentForm(CenterForm):
    amount_cents = MoneyField(label="Amount")
    paid_on = DateField(label="Date", initial=localdate)
    method = forms.TypedChoiceField(
        choices=PaymentMethod.choices,
        coerce=PaymentMethod,
        widget=forms.RadioSelect,
        error_messages={"required": "Choose a method."},
    )

    def clean_paid_on(self) -> date:
        paid_on: date = self.cleaned_data["paid_on"]
        if paid_on > self.center.get_local_date():
            raise ValidationError("This day is in the future.")
        return paid_on


class InvoiceLinesField(forms.ModelMultipleChoiceField[InvoiceLine]):
    widget = forms.CheckboxSelectMultiple

    def label_from_instance(self, obj: InvoiceLine) -> str:
        amount = format_money(obj.amount_cents, obj.invoice.currency)
        return " · ".join(filter(None, [obj.text, obj.detail, amount]))


class CreditNoteForm(CenterForm):
    reason = forms.CharField(max_length=MAX_TEXT_LENGTH, help_text="The family sees this.")

    def __init__(self, *, invoice: Invoice, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        lines = invoice.lines.filter(credit_note=None)
        self.fields["lines"] = InvoiceLinesField(
            lines,
            label="Lines to credit",
            error_messages={
                "required": "Choose at least one line.",
                "invalid_choice": "One of these lines has been credited in the meantime.",
            },
        )
        self.order_fields(["lines"])


class PaymentField(forms.ModelChoiceField[Payment]):
    widget = forms.RadioSelect

    def label_from_instance(self, obj: Payment) -> str:
        kind = "Refund" if obj.is_refund else "Payment"
        amount = format_money(obj.amount_cents, obj.invoice.currency)
        return f"{kind} of {amount} · {obj.get_method_display()} · {format_date(obj.paid_on)}"


class PaymentRemovalForm(CenterForm):
    def __init__(self, *, invoice: Invoice, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.fields["payment"] = PaymentField(invoice.payments.all(), label="Recorded by mistake")
