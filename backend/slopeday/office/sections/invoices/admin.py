from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.timezone import localdate

from slopeday.billing.models import Invoice, InvoiceStatus
from slopeday.common.dates import format_date
from slopeday.common.money import format_money
from slopeday.office.base.badges import render_invoice_badge
from slopeday.office.base.display import render_two_lines
from slopeday.office.base.filters import ChipFilter
from slopeday.office.base.links import HeaderButton, get_list_url
from slopeday.office.base.model_admin import CenterModelAdmin
from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.sections.invoices import payment_views, views
from slopeday.office.sections.invoices.export import InvoiceExportView
from slopeday.office.site import office_site


class InvoiceStatusFilter(ChipFilter):
    labels = {
        "all": "All",
        "open": "Open",
        "overdue": "Overdue",
        "refund-due": "Refund due",
        "paid": "Paid",
        "cancelled": "Cancelled",
    }

    def queryset(self, request: HttpRequest, queryset: QuerySet[Invoice]) -> QuerySet[Invoice]:
        if self.value() == "all":
            return queryset
        if self.value() == "refund-due":
            return queryset & Invoice.objects.filter_refund_due()
        status = InvoiceStatus[self.value().upper()]
        return queryset & Invoice.objects.filter_by_status(status, localdate())


@admin.register(Invoice, site=office_site)
class InvoiceAdmin(CenterModelAdmin):
    title = "Invoices"
    url_prefix = "invoices"
    empty_title = "No invoices yet"
    empty_message = "Booking a lesson with a price issues one. You can also issue your own."
    list_pages = {"add": views.InvoiceIssueView, "export": InvoiceExportView}
    object_pages = {
        "change": views.InvoiceDetailView,
        "pdf": views.InvoicePdfView,
        "credit": views.CreditNoteIssueView,
        "payment": payment_views.PaymentRecordView,
        "refund": payment_views.RefundRecordView,
        "remove-payment": payment_views.PaymentRemoveView,
    }
    list_display = [
        "render_number",
        "get_customer",
        "format_total",
        "render_balance",
        "render_status",
    ]
    list_filter = [InvoiceStatusFilter]
    ordering = ["-issued_on", "-pk"]
    search_fields = ["number", "customer_name", "account__email"]
    search_help_text = "Search by number or family"

    def get_header_buttons(self, request: HttpRequest) -> list[HeaderButton]:
        return [
            HeaderButton("Export", get_list_url(Invoice, "export"), "download"),
            HeaderButton("Issue an invoice", get_list_url(Invoice, "add"), "add", is_primary=True),
        ]

    @admin.display(description="Invoice")
    def render_number(self, invoice: Invoice) -> str:
        return render_two_lines(invoice.number, format_date(invoice.issued_on))

    @admin.display(description="Family")
    def get_customer(self, invoice: Invoice) -> str:
        return invoice.customer_name

    @admin.display(description="Total")
    def format_total(self, invoice: Invoice) -> str:
        return format_money(invoice.amount_cents, invoice.currency)

    @admin.display(description="Left to pay")
    def render_balance(self, invoice: Invoice) -> str | None:
        amount = format_money(abs(invoice.balance_cents), invoice.currency)
        if invoice.refund_due_cents:
            return render_two_lines(amount, "to pay back")
        return amount if invoice.due_cents else None

    @admin.display(description="Status")
    def render_status(self, invoice: Invoice) -> str:
        return render_invoice_badge(invoice, localdate())


office_site.register_navigation_item(
    NavigationItem(
        "Invoices", "receipt_long", "billing_invoice_changelist", NavigationGroup.BILLING, 20
    )
)
