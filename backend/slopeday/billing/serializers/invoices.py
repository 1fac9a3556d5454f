from typing import Any

from django.urls import reverse
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from slopeday.billing.models import CreditNote, Invoice, InvoiceLine, InvoiceStatus, Payment
from slopeday.billing.selectors import PaymentDetails, get_payment_details
from slopeday.common.money import get_currency_exponent
from slopeday.common.row_serializer import RowSerializer
from slopeday.common.serializers import IdField


class InvoiceLineSerializer(RowSerializer[InvoiceLine]):
    id = IdField()
    text = serializers.CharField()
    detail = serializers.CharField()
    amountCents = serializers.IntegerField(source="amount_cents")
    creditNoteId = IdField(source="credit_note_id", allow_null=True)


class CreditNoteSerializer(RowSerializer[CreditNote]):
    id = IdField()
    number = serializers.CharField()
    issuedOn = serializers.DateField(source="issued_on")
    reason = serializers.CharField()
    amountCents = serializers.IntegerField(source="amount_cents")


class PaymentSerializer(serializers.Serializer[Payment]):
    id = IdField()
    invoiceId = IdField(source="invoice_id")
    isRefund = serializers.BooleanField(source="is_refund")
    paidOn = serializers.DateField(source="paid_on")
    amountCents = serializers.IntegerField(source="amount_cents")
    method = serializers.CharField(source="get_method_display")


class PaymentDetailsSerializer(serializers.Serializer[PaymentDetails]):
    recipient = serializers.CharField()
    iban = serializers.CharField(help_text="In groups of four. Empty if the center has none.")
    reference = serializers.CharField()
    instructions = serializers.CharField()


class InvoiceSerializer(RowSerializer[Invoice]):
    id = IdField()
    accountId = IdField(source="account_id")
    number = serializers.CharField()
    issuedOn = serializers.DateField(source="issued_on")
    dueOn = serializers.DateField(source="due_on")
    status = serializers.SerializerMethodField()
    currency = serializers.CharField()
    currencyExponent = serializers.SerializerMethodField("get_currency_exponent")
    amountCents = serializers.IntegerField(source="amount_cents")
    creditedCents = serializers.IntegerField(source="credited_cents")
    paidCents = serializers.IntegerField(source="paid_cents", help_text="Payments minus refunds.")
    dueCents = serializers.IntegerField(source="due_cents")
    refundDueCents = serializers.IntegerField(source="refund_due_cents")
    pdfUrl = serializers.SerializerMethodField("get_pdf_url")
    lines = InvoiceLineSerializer(source="line_list", many=True)
    creditNotes = CreditNoteSerializer(source="credit_note_list", many=True)
    payments = PaymentSerializer(source="payment_list", many=True)
    paymentDetails = serializers.SerializerMethodField("get_payment_details")

    @extend_schema_field(serializers.ChoiceField(InvoiceStatus.choices))
    def get_status(self, invoice: Invoice) -> str:
        return invoice.get_status(self.context["center"].get_local_date())

    def get_currency_exponent(self, invoice: Invoice) -> int:
        return get_currency_exponent(invoice.currency)

    def get_pdf_url(self, invoice: Invoice) -> str:
        return reverse("invoice-pdf", args=[invoice.pk])

    @extend_schema_field(PaymentDetailsSerializer(allow_null=True))
    def get_payment_details(self, invoice: Invoice) -> dict[str, Any] | None:
        payment_details = get_payment_details(invoice=invoice, center=self.context["center"])
        return PaymentDetailsSerializer(payment_details).data if payment_details else None
