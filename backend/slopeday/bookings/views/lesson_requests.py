from http import HTTPStatus

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from slopeday.bookings.models import LessonRequest
from slopeday.bookings.serializers.common import OptionalStudentQuerySerializer
from slopeday.bookings.serializers.lesson_requests import (
    LessonRequestInputSerializer,
    LessonRequestSerializer,
)
from slopeday.bookings.services.lesson_requests import create_request, withdraw_request
from slopeday.bookings.views.base import IDEMPOTENCY_KEY_PARAMETER, BookingsAPIView
from slopeday.centers.models import Feature
from slopeday.common.schema import describe_page
from slopeday.common.serializers import PageQuerySerializer


class LessonRequestListView(BookingsAPIView):
    enabling_features = (Feature.REQUESTS,)

    @extend_schema(
        operation_id="listRequests",
        parameters=[OptionalStudentQuerySerializer, PageQuerySerializer],
        responses=describe_page(LessonRequestSerializer),
    )
    def get(self, request: Request) -> Response:
        student_id = self.parse_query(OptionalStudentQuerySerializer).get("student_id")
        lesson_requests = LessonRequest.objects.filter(student__in=self.get_student_ids(student_id))
        return self.build_page_response(
            LessonRequestSerializer, lesson_requests, ordering="-created_at"
        )

    @extend_schema(
        operation_id="createRequest",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=LessonRequestInputSerializer,
        responses={201: LessonRequestSerializer},
    )
    def post(self, request: Request) -> Response:
        body = self.parse_body(LessonRequestInputSerializer)
        student = self.get_student(body.pop("student_id"))
        lesson_request = create_request(
            student=student, idempotency_key=self.get_idempotency_key(), **body
        )
        return self.build_response(
            LessonRequestSerializer, lesson_request, status=HTTPStatus.CREATED
        )


class LessonRequestWithdrawView(BookingsAPIView):
    enabling_features = (Feature.REQUESTS,)

    @extend_schema(operation_id="withdrawRequest", request=None, responses=LessonRequestSerializer)
    def post(self, request: Request, id: int) -> Response:
        lesson_request = get_object_or_404(LessonRequest, pk=id, student__account=self.account)
        withdrawn_request = withdraw_request(lesson_request=lesson_request)
        return self.build_response(LessonRequestSerializer, withdrawn_request)
