from datetime import datetime

from django.utils import dateformat

from slopeday.bookings.models import Booking
from slopeday.common.dates import format_local_datetime, format_local_time

RELATIVE_DAYS = {0: "today", 1: "tomorrow"}


def format_reminder_title(booking: Booking, sent_at: datetime) -> str:
    """Return "Your lesson is tomorrow at 09:30"."""
    student = booking.student
    zone = student.account.center.zone
    start = booking.slot.start.astimezone(zone)
    day_offset = (start.date() - sent_at.astimezone(zone).date()).days
    day = RELATIVE_DAYS.get(day_offset) or f"on {dateformat.format(start, 'l')}"
    owner = "Your" if student.is_self else f"{student.first_name}’s"
    return f"{owner} lesson is {day} at {format_local_time(start, zone)}"


def format_reminder_body(booking: Booking) -> str:
    slot = booking.slot
    start = format_local_datetime(slot.start, booking.student.account.center.zone)
    return f"{slot.title}, {start}. Meeting point: {slot.meeting_point}"
