from datetime import date
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.http import HttpResponse
from django.views.generic import FormView

from slopeday.billing.models import Invoice
from slopeday.common.money import convert_to_major_units
from slopeday.office.base.csv_files import build_csv_response
from slopeday.office.base.fields import DateField
from slopeday.office.base.links import get_list_url
from slopeday.office.base.views import PageView

DETAIL_HEADINGS = [
    "Number",
    "Issued",
    "Due",
    "Customer",
    "E-mail",
    "Status",
    "Tax rate",
    "Currency",
]
AMOUNT_HEADINGS = ["Total", "Tax included", "Credited", "Paid", "Balance"]


class InvoiceExportForm(forms.Form):
    first_date = DateField(label="Issued from")
    last_date = DateField(label="Issued until")

    def clean_last_date(self) -> date:
        last_date: date = self.cleaned_data["last_date"]
        if last_date < self.cleaned_data.get("first_date", date.min):
            raise ValidationError("The period can’t end before it starts.")
        return last_date


class InvoiceExportView(PageView, FormView[InvoiceExportForm]):
    title = "Export invoices"
    template_name = "office/form.html"
    form_class = InvoiceExportForm
    submit_label = "Download CSV"

    def get_description(self) -> str:
        return "One row for each invoice, with its tax and what has been credited and paid so far."

    def get_back_url(self) -> str:
        return get_list_url(Invoice)

    def get_initial(self) -> dict[str, Any]:
        local_date = self.center.get_local_date()
        return {"first_date": local_date.replace(month=1, day=1), "last_date": local_date}

    def form_valid(self, form: InvoiceExportForm) -> HttpResponse:
        first_date, last_date = form.cleaned_data["first_date"], form.cleaned_data["last_date"]
        invoices = self.center.invoices.filter(issued_on__range=(first_date, last_date))
        local_date = self.center.get_local_date()
        return build_csv_response(
            filename=f"invoices-{first_date}-to-{last_date}.csv",
            headings=[*DETAIL_HEADINGS, *AMOUNT_HEADINGS],
            rows=(
                _build_row(invoice, local_date)
                for invoice in invoices.order_by("issued_on", "pk").iterator()
            ),
        )


def _build_row(invoice: Invoice, local_date: date) -> list[object]:
    amounts_cents = [
        invoice.amount_cents,
        invoice.calculate_included_tax(invoice.amount_cents),
        invoice.credited_cents,
        invoice.paid_cents,
        invoice.balance_cents,
    ]
    return [
        invoice.number,
        invoice.issued_on,
        invoice.due_on,
        invoice.customer_name,
        invoice.customer_email,
        invoice.get_status(local_date),
        f"{invoice.tax_rate.normalize():f}",
        invoice.currency,
        *(convert_to_major_units(amount, invoice.currency) for amount in amounts_cents),
    ]
