from functools import cached_property
from typing import Any, cast

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import UserRateThrottle
from rest_framework.views import APIView

from slopeday.accounts.models import Account, DeviceSession, Student
from slopeday.centers.models import Center, Feature
from slopeday.common.errors import ErrorCode, ForbiddenError
from slopeday.common.pagination import get_page
from slopeday.common.schema import SerializerClass
from slopeday.common.serializers import PageQuerySerializer


# The base of every view for a signed-in account. A docstring would end up in the OpenAPI file.
class AccountAPIView(APIView):
    throttle_classes = [UserRateThrottle]

    # The center must have at least one of these switched on. Empty means always available.
    enabling_features: tuple[Feature, ...] = ()

    @cached_property
    def device_session(self) -> DeviceSession:
        return cast(DeviceSession, self.request.auth)

    @cached_property
    def account(self) -> Account:
        return self.device_session.account

    @cached_property
    def center(self) -> Center:
        return self.account.center

    @property
    def default_response_headers(self) -> dict[str, str]:
        # The phone's HTTP cache would keep an account's responses on disk after Sign out.
        return {**super().default_response_headers, "Cache-Control": "private, no-store"}

    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        features = self.enabling_features
        if features and not any(self.center.has_feature(feature) for feature in features):
            raise ForbiddenError(
                ErrorCode.FEATURE_DISABLED,
                f"Center {self.center.pk} has disabled: {', '.join(features)}.",
            )

    def get_student(self, student_id: int) -> Student:
        """Return a student of this account. Any other id is a 404."""
        return get_object_or_404(self.account.students, pk=student_id)

    def parse_query(self, serializer_class: SerializerClass) -> dict[str, Any]:
        return self._validate_input(serializer_class, self.request.query_params)

    def parse_body(self, serializer_class: SerializerClass) -> dict[str, Any]:
        return self._validate_input(serializer_class, self.request.data)

    def build_response(
        self, serializer_class: SerializerClass, value: object, *, status: int = 200
    ) -> Response:
        """Serialize one object, or each object of a list or queryset."""
        return Response(self._serialize_output(serializer_class, value), status=status)

    def build_page_response(
        self, serializer_class: SerializerClass, queryset: QuerySet[Any], *, ordering: str
    ) -> Response:
        query = self.parse_query(PageQuerySerializer)
        page = get_page(
            queryset, ordering=ordering, cursor=query.get("cursor"), limit=query["limit"]
        )
        results = self._serialize_output(serializer_class, page.results)
        return Response({"results": results, "next": page.next})

    def _validate_input(self, serializer_class: SerializerClass, data: object) -> dict[str, Any]:
        serializer = serializer_class(data=data, context={"center": self.center})
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)

    def _serialize_output(self, serializer_class: SerializerClass, value: object) -> Any:
        many = isinstance(value, list | QuerySet)
        return serializer_class(value, many=many, context={"center": self.center}).data
