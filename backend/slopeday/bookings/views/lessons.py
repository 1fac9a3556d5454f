from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from slopeday.accounts.api import AccountAPIView
from slopeday.accounts.serializers import StudentQuerySerializer
from slopeday.bookings.selectors.bookings import list_schedule
from slopeday.bookings.selectors.progress import get_progress
from slopeday.bookings.serializers.bookings import BookingSerializer
from slopeday.bookings.serializers.progress import ProgressSerializer
from slopeday.centers.models import Feature


class ScheduleView(AccountAPIView):
    enabling_features = (Feature.LESSONS,)

    @extend_schema(operation_id="getSchedule", responses=BookingSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The lessons of all the account's students from Monday of this week on, by start."""
        return self.build_response(BookingSerializer, list_schedule(self.account))


class ProgressView(AccountAPIView):
    enabling_features = (Feature.LESSONS,)

    @extend_schema(
        operation_id="getProgress",
        parameters=[StudentQuerySerializer],
        responses=ProgressSerializer,
    )
    def get(self, request: Request) -> Response:
        student = self.get_student(self.parse_query(StudentQuerySerializer)["student_id"])
        return self.build_response(ProgressSerializer, get_progress(self.center, student))
