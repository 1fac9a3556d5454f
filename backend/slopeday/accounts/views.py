from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from slopeday.accounts.api import AccountAPIView
from slopeday.accounts.serializers import MeSerializer


class MeView(AccountAPIView):
    @extend_schema(operation_id="getMe", responses=MeSerializer)
    def get(self, request: Request) -> Response:
        me = {
            "account": self.account,
            "students": self.account.students.select_related("level"),
            "center": self.center,
            "levels": self.center.levels.all(),
        }
        return self.build_response(MeSerializer, me)
