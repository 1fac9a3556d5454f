"""Phrases that users read in notifications, on invoices and in a card's history."""

from collections.abc import Sequence

from django.template.defaultfilters import pluralize
from django.utils.text import get_text_list

from slopeday.bookings.models import Booking, ChargeKind
from slopeday.common.dates import (
    format_local_datetime,
    format_local_datetime_with_year,
    format_local_time,
)
from slopeday.common.money import format_money
from slopeday.lessons.models import Slot

MAX_LISTED_BOOKING_COUNT = 5


def format_start(slot: Slot) -> str:
    return format_local_datetime(slot.start, slot.center.zone)


def join_sentences(*sentences: str) -> str:
    """Join the non-blank sentences, adding the full stop that staff's own text may lack."""
    texts = filter(None, map(str.strip, sentences))
    return " ".join(
        text if text.endswith((".", "!", "?", "…", "。")) else f"{text}." for text in texts
    )


def join_student_names(bookings: Sequence[Booking]) -> str:
    names = {booking.student_id: booking.student.first_name for booking in bookings}
    return get_text_list(list(names.values()), "and")


def describe_lesson(slot: Slot) -> str:
    """Return "Parallel turns on Tue 12 Jan, 09:30"."""
    return f"{slot.title} on {format_start(slot)}"


def format_lesson_label(slot: Slot) -> str:
    """Return "Parallel turns · Tue 12 Jan, 09:30"."""
    return f"{slot.title} · {format_start(slot)}"


def format_invoice_detail(booking: Booking) -> str:
    """Return "Mia · Tue 12 Jan 2027, 09:30"."""
    start = format_local_datetime_with_year(booking.slot.start, booking.slot.center.zone)
    return f"{booking.student.first_name} · {start}"


def format_cancellation_title(booking_count: int) -> str:
    return "Lesson cancelled" if booking_count == 1 else f"{booking_count} lessons cancelled"


def describe_bookings(bookings: Sequence[Booking]) -> str:
    """Return one line for each booking."""
    descriptions = [
        f"{booking.student.first_name}: {describe_lesson(booking.slot)}"
        for booking in bookings[:MAX_LISTED_BOOKING_COUNT]
    ]
    if unlisted_count := len(bookings) - len(descriptions):
        descriptions.append(f"And {unlisted_count} more")
    return "\n".join(descriptions)


def describe_new_booking(booking: Booking) -> str:
    slot = booking.slot
    meeting = f"Meeting point: {slot.meeting_point}"
    return join_sentences(describe_lesson(slot), meeting, _describe_charge(booking))


def describe_refund(bookings: Sequence[Booking], *, refund: bool) -> str:
    credits = sum(booking.charged_credits for booking in bookings)
    amount_cents = sum(booking.charged_cents for booking in bookings)
    refunds = []
    if credits:
        refunds.append(f"{_format_credits(credits)} refunded")
    if amount_cents:
        refunds.append(f"{format_money(amount_cents, bookings[0].slot.center.currency)} credited")
    return "There is no refund" if refunds and not refund else " and ".join(refunds)


def describe_changes(slot: Slot, previous_slot: Slot) -> str:
    """Describe what those booked need to know. Return "" if none of it changed."""
    is_moved = (slot.start, slot.end) != (previous_slot.start, previous_slot.end)
    changes = []
    if is_moved:
        end_time = format_local_time(slot.end, slot.center.zone)
        changes.append(f"New time: {format_start(slot)} – {end_time}")
    if slot.meeting_point != previous_slot.meeting_point:
        changes.append(f"New meeting point: {slot.meeting_point}")
    if slot.instructor_id != previous_slot.instructor_id:
        changes.append(f"New instructor: {slot.instructor.first_name}")
    if is_moved:
        changes.append("Please contact the center if the new time doesn’t suit you")
    return join_sentences(*changes)


def _describe_charge(booking: Booking) -> str:
    center = booking.slot.center
    amount = format_money(booking.charged_cents, center.currency)
    match booking.charge.get_kind(center):
        case ChargeKind.CREDITS:
            return f"{_format_credits(booking.charged_credits)} charged to {booking.punch_card}"
        case ChargeKind.INVOICE:
            return f"{amount} invoiced"
        case ChargeKind.PAY_AT_CENTER:
            return f"Pay {amount} at the center"
        case ChargeKind.FREE:
            return "Free of charge"


def _format_credits(credits: int) -> str:
    return f"{credits} credit{pluralize(credits)}"
