from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from slopeday.accounts.api import AccountAPIView
from slopeday.bookings.selectors.slots import SlotFilter, count_slots_by_day, list_slots
from slopeday.bookings.serializers.slots import (
    ListedSlotSerializer,
    SlotDaySerializer,
    SlotQuerySerializer,
)
from slopeday.centers.models import Feature
from slopeday.common.schema import describe_page
from slopeday.common.serializers import PageQuerySerializer


class SlotSearchView(AccountAPIView):
    enabling_features = (Feature.BOOKING,)

    def parse_slot_filter(self) -> SlotFilter:
        query = self.parse_query(SlotQuerySerializer)
        if "student_id" in query:
            query["student"] = self.get_student(query.pop("student_id"))
        return SlotFilter(**query)


class SlotListView(SlotSearchView):
    @extend_schema(
        operation_id="listSlots",
        parameters=[SlotQuerySerializer, PageQuerySerializer],
        responses=describe_page(ListedSlotSerializer),
    )
    def get(self, request: Request) -> Response:
        """Future slots by start. A full slot that the student holds or waits for is listed too."""
        slots = list_slots(self.center, self.parse_slot_filter())
        return self.build_page_response(ListedSlotSerializer, slots, ordering="start")


class SlotDayListView(SlotSearchView):
    @extend_schema(
        operation_id="listSlotDays",
        parameters=[SlotQuerySerializer],
        responses=SlotDaySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """The local dates that have matching slots. Without `to`, four weeks from the first."""
        days = count_slots_by_day(self.center, self.parse_slot_filter())
        return self.build_response(SlotDaySerializer, days)
