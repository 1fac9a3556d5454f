from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from slopeday.accounts.api import AccountAPIView
from slopeday.accounts.serializers import StudentQuerySerializer
from slopeday.billing.pdf.rendering import build_pdf_response
from slopeday.billing.selectors import (
    get_account_invoices,
    get_account_punch_cards,
    list_punch_cards,
)
from slopeday.billing.serializers import (
    CreditTransactionSerializer,
    InvoiceSerializer,
    PunchCardSerializer,
)
from slopeday.centers.models import Feature
from slopeday.common.schema import describe_page
from slopeday.common.serializers import PageQuerySerializer


class PunchCardListView(AccountAPIView):
    enabling_features = (Feature.PUNCH_CARDS,)

    @extend_schema(
        operation_id="listPunchCards",
        parameters=[StudentQuerySerializer],
        responses=PunchCardSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        student = self.get_student(self.parse_query(StudentQuerySerializer)["student_id"])
        return self.build_response(PunchCardSerializer, list_punch_cards(student=student))


class PunchCardDetailView(AccountAPIView):
    enabling_features = (Feature.PUNCH_CARDS,)

    @extend_schema(operation_id="getPunchCard", responses=PunchCardSerializer)
    def get(self, request: Request, id: int) -> Response:
        punch_card = get_object_or_404(get_account_punch_cards(account=self.account), pk=id)
        return self.build_response(PunchCardSerializer, punch_card)


class CreditTransactionListView(AccountAPIView):
    enabling_features = (Feature.PUNCH_CARDS,)

    @extend_schema(
        operation_id="listCreditTransactions",
        parameters=[PageQuerySerializer],
        responses=describe_page(CreditTransactionSerializer),
    )
    def get(self, request: Request, id: int) -> Response:
        punch_card = get_object_or_404(get_account_punch_cards(account=self.account), pk=id)
        return self.build_page_response(
            CreditTransactionSerializer, punch_card.transactions.all(), ordering="-id"
        )


class InvoiceListView(AccountAPIView):
    enabling_features = (Feature.INVOICES,)

    @extend_schema(
        operation_id="listInvoices",
        parameters=[PageQuerySerializer],
        responses=describe_page(InvoiceSerializer),
    )
    def get(self, request: Request) -> Response:
        invoices = get_account_invoices(account=self.account)
        return self.build_page_response(InvoiceSerializer, invoices, ordering="-issued_on")


class InvoiceDetailView(AccountAPIView):
    enabling_features = (Feature.INVOICES,)

    @extend_schema(operation_id="getInvoice", responses=InvoiceSerializer)
    def get(self, request: Request, id: int) -> Response:
        invoice = get_object_or_404(get_account_invoices(account=self.account), pk=id)
        return self.build_response(InvoiceSerializer, invoice)


class InvoicePdfView(AccountAPIView):
    enabling_features = (Feature.INVOICES,)

    @extend_schema(
        operation_id="getInvoicePdf", responses={(200, "application/pdf"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, id: int) -> HttpResponse:
        invoice = get_object_or_404(self.account.invoices, pk=id)
        return build_pdf_response(invoice=invoice)
