from datetime import date
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

from slopeday.bookings.models import WaitlistState
from slopeday.bookings.selectors.slots import SlotDay
from slopeday.bookings.serializers.common import OptionalStudentQuerySerializer
from slopeday.common.serializers import IdField
from slopeday.lessons.models import Discipline
from slopeday.lessons.serializers import SlotSerializer

# Converting local midnight to UTC overflows near year 1 and year 9999.
DATE_VALIDATORS = [MinValueValidator(date(1900, 1, 1)), MaxValueValidator(date(2999, 12, 31))]


class SlotQuerySerializer(OptionalStudentQuerySerializer):
    discipline = serializers.ChoiceField(Discipline.choices, required=False)
    level = serializers.CharField(source="level_code", required=False, max_length=30)
    includeFull = serializers.BooleanField(source="include_full", default=False)

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # `from` is a Python keyword and cannot be a class attribute.
        return super().get_fields() | {
            name: serializers.DateField(
                source=f"{name}_date",
                required=False,
                validators=DATE_VALIDATORS,
                help_text="A date in the center's time zone, inclusive.",
            )
            for name in ["from", "to"]
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("from_date", date.min) > attrs.get("to_date", date.max):
            raise serializers.ValidationError({"to": "Must not be before `from`."})
        return attrs


class ListedSlotSerializer(SlotSerializer):
    bookingId = IdField(source="booking_id", allow_null=True)
    waitlistEntryId = IdField(source="waitlist_entry_id", allow_null=True)
    waitlistState = serializers.ChoiceField(
        WaitlistState.choices, source="waitlist_state", allow_null=True
    )


class SlotDaySerializer(serializers.Serializer[SlotDay]):
    date = serializers.DateField()
    slotCount = serializers.IntegerField(source="slot_count")
