from typing import Any

from rest_framework import serializers

from slopeday.bookings.models import Reminder
from slopeday.bookings.reminders.wording import format_reminder_body, format_reminder_title
from slopeday.common.serializers import CenterDateTimeField, IdField


class ReminderSerializer(serializers.Serializer[Reminder]):
    id = IdField()
    bookingId = IdField(source="booking_id")
    studentId = IdField(source="booking.student_id")
    studentName = serializers.CharField(source="booking.student.first_name")
    lessonTitle = serializers.CharField(source="booking.slot.title")
    lessonStart = CenterDateTimeField(source="booking.slot.start")
    dueAt = CenterDateTimeField(source="due_at")
    title = serializers.SerializerMethodField()
    body = serializers.SerializerMethodField()

    def get_title(self, reminder: Reminder) -> str:
        return format_reminder_title(reminder.booking, sent_at=reminder.due_at)

    def get_body(self, reminder: Reminder) -> str:
        return format_reminder_body(reminder.booking)


class ReminderListSerializer(serializers.Serializer[Any]):
    results = ReminderSerializer(many=True, help_text="The earliest 64; empty if `isRelayed`.")
    checkedAt = CenterDateTimeField(source="checked_at")
    isRelayed = serializers.BooleanField(
        source="is_relayed", help_text="The push relay displays this device's notifications."
    )
