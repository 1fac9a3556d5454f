from typing import Any

from django.http import HttpRequest, HttpResponse

from slopeday.billing.models import Invoice
from slopeday.billing.pdf.rendering import build_pdf_response
from slopeday.billing.services.invoices import InvoiceLineInput, issue_credit_note, issue_invoice
from slopeday.office.base.account_views import AccountQueryMixin
from slopeday.office.base.form_views import ObjectFormView, ServiceResult
from slopeday.office.base.formset_views import ServiceFormSetView
from slopeday.office.base.links import HeaderButton, get_object_url
from slopeday.office.base.views import ObjectMixin, ObjectPageView
from slopeday.office.sections.invoices.forms import CreditNoteForm, InvoiceForm, InvoiceLineFormSet


class InvoiceIssueView(AccountQueryMixin, ServiceFormSetView):
    list_model = Invoice
    title = "Issue an invoice"
    description = "Amounts include tax. An issued invoice can be credited, but not edited."
    form_class = InvoiceForm
    formset_class = InvoiceLineFormSet
    formset_heading = "Lines"
    add_row_label = "Add another line"
    submit_label = "Issue invoice"
    history_text = "Issued the invoice"
    prefilled_fields = ["account"]

    def call_service(self, form: InvoiceForm) -> ServiceResult:
        lines = [InvoiceLineInput(**row.cleaned_data) for row in self.list_filled_rows()]
        invoice = issue_invoice(account=form.cleaned_data["account"], lines=lines)
        return ServiceResult(f"Invoice {invoice} issued.", get_object_url(invoice), invoice)


class InvoiceDetailView(ObjectPageView[Invoice]):
    queryset = Invoice.objects.prefetch_related("lines", "credit_notes", "payments")
    template_name = "office/invoices/detail.html"

    def get_title(self) -> str:
        return f"Invoice {self.object}"

    def get_subtitle(self) -> str:
        return self.object.customer_name

    def get_header_buttons(self) -> list[HeaderButton]:
        invoice = self.object
        buttons = [HeaderButton("PDF", get_object_url(invoice, "pdf"), "description")]
        if invoice.credited_cents < invoice.amount_cents:
            buttons.append(HeaderButton("Credit note", get_object_url(invoice, "credit"), "undo"))
        if invoice.refund_due_cents:
            url = get_object_url(invoice, "refund")
            buttons.append(HeaderButton("Record a refund", url, "payments", is_primary=True))
        else:
            url = get_object_url(invoice, "payment")
            is_due = invoice.due_cents > 0
            buttons.append(HeaderButton("Record a payment", url, "payments", is_primary=is_due))
        return buttons

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        tax_cents = self.object.calculate_included_tax(self.object.amount_cents)
        return super().get_context_data(invoice=self.object, tax_cents=tax_cents, **kwargs)


class InvoicePdfView(ObjectMixin[Invoice]):
    queryset = Invoice.objects.all()

    def get(self, request: HttpRequest, pk: int) -> HttpResponse:
        return build_pdf_response(invoice=self.object)


class InvoiceFormView(ObjectFormView[Invoice]):
    queryset = Invoice.objects.all()

    def get_subtitle(self) -> str:
        return f"Invoice {self.object} · {self.object.customer_name}"


class CreditNoteIssueView(InvoiceFormView):
    title = "Issue a credit note"
    description = (
        "A credit note can’t be undone, and cancels no booking. "
        "Money already paid for these lines becomes a refund due."
    )
    form_class = CreditNoteForm
    submit_label = "Issue credit note"
    history_text = "Issued a credit note"

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "invoice": self.object}

    def call_service(self, form: CreditNoteForm) -> ServiceResult:
        issue_credit_note(invoice=self.object, **form.cleaned_data)
        return self.build_result("Credit note issued.")
