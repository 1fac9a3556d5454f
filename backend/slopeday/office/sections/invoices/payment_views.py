from typing import Any

from slopeday.billing.services.payments import delete_payment, record_payment, record_refund
from slopeday.common.errors import ErrorCode
from slopeday.office.base.form_views import ServiceResult
from slopeday.office.sections.invoices.forms import PaymentForm, PaymentRemovalForm
from slopeday.office.sections.invoices.views import InvoiceFormView


class PaymentRecordView(InvoiceFormView):
    title = "Record a payment"
    description = "Enter all or part of what is left to pay. Anything extra becomes a refund due."
    form_class = PaymentForm
    submit_label = "Record payment"
    history_text = "Recorded a payment"

    def get_initial(self) -> dict[str, Any]:
        return {"amount_cents": self.object.due_cents}

    def call_service(self, form: PaymentForm) -> ServiceResult:
        record_payment(invoice=self.object, **form.cleaned_data)
        return self.build_result("Payment recorded.")


class RefundRecordView(InvoiceFormView):
    title = "Record a refund"
    description = "Pay the money back first. This only records that you did."
    form_class = PaymentForm
    submit_label = "Record refund"
    history_text = "Recorded a refund"
    error_messages = {
        ErrorCode.INVALID_STATE: "This is more than the refund due. Issue a credit note first."
    }

    def get_initial(self) -> dict[str, Any]:
        return {"amount_cents": self.object.refund_due_cents}

    def call_service(self, form: PaymentForm) -> ServiceResult:
        record_refund(invoice=self.object, **form.cleaned_data)
        return self.build_result("Refund recorded.")


class PaymentRemoveView(InvoiceFormView):
    title = "Remove an entry"
    description = "Use this only for a mistake. For money that you pay back, record a refund."
    form_class = PaymentRemovalForm
    submit_label = "Remove entry"
    is_destructive = True
    history_text = "Removed a payment or refund"
    error_messages = {
        ErrorCode.INVALID_STATE: "This payment was refunded. Remove the refund first."
    }

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "invoice": self.object}

    def call_service(self, form: PaymentRemovalForm) -> ServiceResult:
        delete_payment(**form.cleaned_data)
        return self.build_result("Entry removed.")
