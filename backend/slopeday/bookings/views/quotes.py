from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from slopeday.accounts.api import AccountAPIView
from slopeday.bookings.serializers.quotes import QuoteInputSerializer, QuoteSerializer
from slopeday.bookings.services.quotes import BookingLine, quote_bookings
from slopeday.centers.models import Feature


class QuoteView(AccountAPIView):
    enabling_features = (Feature.BOOKING,)

    @extend_schema(
        operation_id="createQuote", request=QuoteInputSerializer, responses=QuoteSerializer
    )
    def post(self, request: Request) -> Response:
        """What booking the lines in this order would charge. The totals omit refused lines."""
        lines = [BookingLine(**line) for line in self.parse_body(QuoteInputSerializer)["lines"]]
        quote = quote_bookings(account=self.account, lines=lines)
        return self.build_response(QuoteSerializer, quote)
