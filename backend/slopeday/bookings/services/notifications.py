from collections import defaultdict
from collections.abc import Sequence

from slopeday.accounts.models import Student
from slopeday.bookings.models import Booking, Evaluation, LessonRequest, WaitlistEntry
from slopeday.bookings.services.wording import (
    describe_bookings,
    describe_changes,
    describe_lesson,
    describe_new_booking,
    describe_refund,
    format_cancellation_title,
    join_sentences,
    join_student_names,
)
from slopeday.common.dates import format_local_time
from slopeday.lessons.models import Slot
from slopeday.notifications.models import NotificationKind
from slopeday.notifications.services import create_notification


def notify_bookings_created(bookings: Sequence[Booking]) -> None:
    if len(bookings) == 1:
        title, body = "Lesson booked", describe_new_booking(bookings[0])
    else:
        title, body = f"{len(bookings)} lessons booked", describe_bookings(bookings)
    title = f"{title} for {join_student_names(bookings)}"
    _notify_account(bookings, NotificationKind.BOOKING_CREATED, title, body)


def notify_request_accepted(booking: Booking) -> None:
    title = f"Request accepted for {booking.student.first_name}"
    body = describe_new_booking(booking)
    _notify_account([booking], NotificationKind.REQUEST_ACCEPTED, title, body)


def notify_request_declined(lesson_request: LessonRequest) -> None:
    student = lesson_request.student
    create_notification(
        account=student.account,
        kind=NotificationKind.REQUEST_DECLINED,
        title=f"Request declined for {student.first_name}",
        body=join_sentences(lesson_request.decline_reason, "Nothing was charged"),
        student=student,
        target_id=lesson_request.pk,
    )


def notify_bookings_cancelled(bookings: Sequence[Booking], *, reason: str, refund: bool) -> None:
    title = format_cancellation_title(len(bookings))
    terms = join_sentences(reason, describe_refund(bookings, refund=refund))
    body = f"{describe_bookings(bookings)}\n{terms}".strip()
    _notify_account(bookings, NotificationKind.BOOKING_CANCELLED, title, body)


def notify_slot_changed(slot: Slot, previous_slot: Slot, roster: Sequence[Booking]) -> None:
    changes = describe_changes(slot, previous_slot)
    if not changes:
        return
    body = join_sentences(f"{describe_lesson(previous_slot)} has changed", changes)
    bookings_by_account_id = defaultdict(list)
    for booking in roster:
        bookings_by_account_id[booking.student.account_id].append(booking)
    for bookings in bookings_by_account_id.values():
        title = f"Lesson changed for {join_student_names(bookings)}"
        _notify_account(bookings, NotificationKind.BOOKING_CHANGED, title, body)


def notify_seat_offered(entry: WaitlistEntry) -> None:
    assert entry.offer_expires_at is not None
    expiry_time = format_local_time(entry.offer_expires_at, entry.slot.center.zone)
    create_notification(
        account=entry.student.account,
        kind=NotificationKind.WAITLIST_OFFERED,
        title=f"A place is free for {entry.student.first_name}",
        body=join_sentences(
            describe_lesson(entry.slot),
            f"The place is held for you until {expiry_time}",
            "Confirm it in the app to book it",
        ),
        student=entry.student,
        target_id=entry.pk,
    )


def notify_evaluation_recorded(evaluation: Evaluation) -> None:
    booking = evaluation.booking
    name = booking.student.first_name
    title = f"New evaluation for {name}"
    if evaluation.is_level_raised:
        title = f"{name} reached {evaluation.new_level}"
    body = f"See how {describe_lesson(booking.slot)} went."
    _notify_account([booking], NotificationKind.EVALUATION_RECORDED, title, body)


def _notify_account(
    bookings: Sequence[Booking], kind: NotificationKind, title: str, body: str
) -> None:
    """Notify the one account of `bookings`. A tap opens the lesson, if they share one."""
    slot_ids = {booking.slot_id for booking in bookings}
    create_notification(
        account=bookings[0].student.account,
        kind=kind,
        title=title,
        body=body,
        student=_get_only_student(bookings),
        target_id=bookings[0].pk if len(slot_ids) == 1 else None,
    )


def _get_only_student(bookings: Sequence[Booking]) -> Student | None:
    students = {booking.student for booking in bookings}
    return students.pop() if len(students) == 1 else None
