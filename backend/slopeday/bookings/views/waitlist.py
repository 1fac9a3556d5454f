from http import HTTPStatus

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from slopeday.bookings.models import WaitlistEntry
from slopeday.bookings.selectors.waitlist import list_detailed_entries, list_student_entries
from slopeday.bookings.serializers.common import (
    OptionalStudentQuerySerializer,
    StudentSlotInputSerializer,
)
from slopeday.bookings.serializers.waitlist import WaitlistEntrySerializer
from slopeday.bookings.services.waitlist import join_waitlist, leave_waitlist
from slopeday.bookings.views.base import BookingsAPIView
from slopeday.centers.models import Feature


class WaitlistView(BookingsAPIView):
    enabling_features = (Feature.BOOKING,)

    def get_entry(self, entry_id: int) -> WaitlistEntry:
        entries = list_detailed_entries()
        return get_object_or_404(entries, pk=entry_id, student__account=self.account)


class WaitlistListView(WaitlistView):
    @extend_schema(
        operation_id="listWaitlistEntries",
        parameters=[OptionalStudentQuerySerializer],
        responses=WaitlistEntrySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """The entries for future slots, except Accepted and Left ones, by start."""
        student_id = self.parse_query(OptionalStudentQuerySerializer).get("student_id")
        entries = list_student_entries(self.get_student_ids(student_id))
        return self.build_response(WaitlistEntrySerializer, entries)

    @extend_schema(
        operation_id="joinWaitlist",
        request=StudentSlotInputSerializer,
        responses={201: WaitlistEntrySerializer},
    )
    def post(self, request: Request) -> Response:
        """Queues for a full slot. An offered seat is accepted by booking the slot."""
        entry = join_waitlist(account=self.account, **self.parse_body(StudentSlotInputSerializer))
        return self.build_response(
            WaitlistEntrySerializer, self.get_entry(entry.pk), status=HTTPStatus.CREATED
        )


class WaitlistLeaveView(WaitlistView):
    @extend_schema(operation_id="leaveWaitlist", request=None, responses=WaitlistEntrySerializer)
    def post(self, request: Request, id: int) -> Response:
        leave_waitlist(entry=self.get_entry(id))
        return self.build_response(WaitlistEntrySerializer, self.get_entry(id))
