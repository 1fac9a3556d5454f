from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from slopeday.accounts.api import AccountAPIView
from slopeday.deletion.models import DeletionRequest
from slopeday.deletion.serializers import DeletionRequestSerializer
from slopeday.deletion.services import create_deletion_request


class DeletionRequestListView(AccountAPIView):
    @extend_schema(
        operation_id="listDeletionRequests", responses=DeletionRequestSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        deletion_requests = DeletionRequest.objects.filter(account=self.account)
        return self.build_response(DeletionRequestSerializer, deletion_requests)

    @extend_schema(
        operation_id="createDeletionRequest",
        request=None,
        responses={200: DeletionRequestSerializer, 201: DeletionRequestSerializer},
    )
    def post(self, request: Request) -> Response:
        """A repeat returns the account's open request with status 200."""
        deletion_request, is_new = create_deletion_request(account=self.account)
        return self.build_response(
            DeletionRequestSerializer, deletion_request, status=201 if is_new else 200
        )
