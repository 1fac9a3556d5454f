from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from slopeday.accounts.api import AccountAPIView
from slopeday.bookings.reminders.selectors import list_upcoming_reminders
from slopeday.bookings.reminders.serializers import ReminderListSerializer
from slopeday.notifications.selectors import is_relayed


class ReminderListView(AccountAPIView):
    @extend_schema(operation_id="listReminders", responses=ReminderListSerializer)
    def get(self, request: Request) -> Response:
        is_device_relayed = is_relayed(self.device_session)
        reminder_list = {
            "results": [] if is_device_relayed else list_upcoming_reminders(account=self.account),
            "checked_at": timezone.now(),
            "is_relayed": is_device_relayed,
        }
        return self.build_response(ReminderListSerializer, reminder_list)
