from django.http import FileResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import ListSerializer
from rest_framework.views import APIView

from slopeday.centers.models import Center
from slopeday.centers.serializers import CenterSerializer


class CenterListView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(operation_id="listCenters", responses=CenterSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(ListSerializer(Center.objects.all(), child=CenterSerializer()).data)


class CenterLogoView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(operation_id="getCenterLogo", responses={(200, "image/*"): OpenApiTypes.BINARY})
    def get(self, request: Request, id: int, filename: str) -> FileResponse:
        # A superseded filename, as in an old e-mail, gets the current logo.
        center = get_object_or_404(Center.objects.exclude(logo=""), pk=id)
        return FileResponse(
            center.logo.open("rb"), headers={"Cache-Control": "public, max-age=31536000"}
        )
