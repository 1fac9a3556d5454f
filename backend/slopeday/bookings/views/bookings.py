from http import HTTPStatus
from typing import Any

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from slopeday.bookings.models import Booking
from slopeday.bookings.selectors.bookings import (
    BookingPeriod,
    list_bookings,
    list_detailed_bookings,
)
from slopeday.bookings.serializers.booking_inputs import (
    BookingBatchInputSerializer,
    BookingInputSerializer,
    BookingQuerySerializer,
)
from slopeday.bookings.serializers.bookings import BookingSerializer
from slopeday.bookings.services.booking import create_bookings
from slopeday.bookings.services.cancellation import cancel_booking
from slopeday.bookings.services.quotes import BookingLine
from slopeday.bookings.views.base import IDEMPOTENCY_KEY_PARAMETER, BookingsAPIView
from slopeday.centers.models import Feature
from slopeday.common.schema import describe_page
from slopeday.common.serializers import PageQuerySerializer

# Staff and accepted requests create bookings too, so reading and cancelling do not need `booking`.
EXISTING_BOOKING_FEATURES = (Feature.LESSONS, Feature.BOOKING, Feature.REQUESTS)


class BookingCreationView(BookingsAPIView):
    enabling_features: tuple[Feature, ...] = (Feature.BOOKING,)

    def book_lines(self, lines: list[dict[str, Any]]) -> list[Booking]:
        bookings = create_bookings(
            account=self.account,
            lines=[BookingLine(**line) for line in lines],
            idempotency_key=self.get_idempotency_key(),
        )
        booking_ids = [booking.pk for booking in bookings]
        return list(list_detailed_bookings().filter(pk__in=booking_ids).order_by("pk"))


class BookingListView(BookingCreationView):
    def check_permissions(self, request: Request) -> None:
        if request.method != "POST":
            self.enabling_features = EXISTING_BOOKING_FEATURES
        super().check_permissions(request)

    @extend_schema(
        operation_id="listBookings",
        parameters=[BookingQuerySerializer, PageQuerySerializer],
        responses=describe_page(BookingSerializer),
    )
    def get(self, request: Request) -> Response:
        """Upcoming lessons come soonest first, the other periods latest first."""
        query = self.parse_query(BookingQuerySerializer)
        bookings = list_bookings(self.get_student_ids(query.get("student_id")), query["period"])
        ordering = "slot__start" if query["period"] == BookingPeriod.UPCOMING else "-slot__start"
        return self.build_page_response(BookingSerializer, bookings, ordering=ordering)

    @extend_schema(
        operation_id="createBooking",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=BookingInputSerializer,
        responses={201: BookingSerializer},
    )
    def post(self, request: Request) -> Response:
        [booking] = self.book_lines([self.parse_body(BookingInputSerializer)])
        return self.build_response(BookingSerializer, booking, status=HTTPStatus.CREATED)


class BookingBatchView(BookingCreationView):
    @extend_schema(
        operation_id="createBookings",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=BookingBatchInputSerializer,
        responses={201: BookingSerializer(many=True)},
    )
    def post(self, request: Request) -> Response:
        """Books every line or none. After a 409, a new quote marks the lines at fault."""
        bookings = self.book_lines(self.parse_body(BookingBatchInputSerializer)["lines"])
        return self.build_response(BookingSerializer, bookings, status=HTTPStatus.CREATED)


class BookingDetailView(BookingsAPIView):
    enabling_features = EXISTING_BOOKING_FEATURES

    @extend_schema(operation_id="getBooking", responses=BookingSerializer)
    def get(self, request: Request, id: int) -> Response:
        booking = get_object_or_404(list_detailed_bookings(), pk=id, student__account=self.account)
        return self.build_response(BookingSerializer, booking)


class BookingCancelView(BookingsAPIView):
    enabling_features = EXISTING_BOOKING_FEATURES

    @extend_schema(operation_id="cancelBooking", request=None, responses=BookingSerializer)
    def post(self, request: Request, id: int) -> Response:
        cancel_booking(booking=get_object_or_404(Booking, pk=id, student__account=self.account))
        return self.build_response(BookingSerializer, list_detailed_bookings().get(pk=id))
