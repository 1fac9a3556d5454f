"""Upcoming lessons, requests and waitlists. Anna's and Mia's cards end at 3 of 10 used."""

from datetime import timedelta

import time_machine
from django.utils import timezone

from dev.seed.families import get_guardian, get_student
from dev.seed.lesson_history import seed_lesson_history
from dev.seed.timetable import LATE_AFTERNOON, get_slot, publish_slot, seed_timetable
from slopeday.bookings.models import Booking, LessonRequest
from slopeday.bookings.services.booking import create_booking
from slopeday.bookings.services.cancellation import cancel_booking
from slopeday.bookings.services.lesson_requests import (
    accept_request,
    create_request,
    decline_request,
    withdraw_request,
)
from slopeday.bookings.services.slot_cancellation import cancel_slots
from slopeday.bookings.services.waitlist import join_waitlist
from slopeday.bookings.services.waitlist_offers import offer_vacant_seats
from slopeday.centers.models import Center, Feature
from slopeday.lessons.models import Discipline, Slot
from slopeday.notifications.services import mark_notifications_read


def seed_lessons(center: Center) -> None:
    # The services refuse lessons that have started, so today's are set up at local midnight.
    with time_machine.travel(center.get_day_start(center.get_local_date()).timestamp()):
        seed_timetable(center)
        seed_lesson_history(center)
        _seed_todays_bookings(center)
    _seed_bookings(center)
    if center.has_feature(Feature.REQUESTS):
        _seed_requests(center)
    mark_notifications_read(account=get_guardian(center))
    _seed_cancelled_lesson(center)
    _seed_waitlists(center)


def _seed_todays_bookings(center: Center) -> None:
    _book_slot(get_slot(center, "green-1", 0), "Jan", "Sofia", "Chidi")
    _book_slot(get_slot(center, "blue-1", 0), "Léo")
    _book_slot(get_slot(center, "blue-2", 0), "Łucja", "Дарина", "さくら", "Matteo", "Zoé")
    _book_slot(get_slot(center, "red-1", 0), "Ada")


def _seed_bookings(center: Center) -> None:
    now = timezone.now().replace(second=0, microsecond=0)
    _book_slot(publish_slot(center, "red-1", now + timedelta(hours=5)), "Anna", "Olena", "Kenji")
    _book_slot(get_slot(center, "blue-2", 1), "Mia", "Łucja", "Дарина", "さくら")
    _book_slot(get_slot(center, "green-1", 1), "Theo", "Sofia", "Chidi")
    _book_slot(get_slot(center, "blue-1", 3), "Lukas", "Léo")
    _book_slot(get_slot(center, "blue-2", 4), "Łucja", "Дарина", "さくら", "Matteo", "Zoé")
    _book_slot(get_slot(center, "blue-2", 5), "Mia", "Zoé")
    _book_slot(get_slot(center, "red-1", 6, LATE_AFTERNOON), "Anna")
    [booking] = _book_slot(get_slot(center, "red-1", 8), "Anna")
    cancel_booking(booking=booking)


def _seed_requests(center: Center) -> None:
    withdrawn = _create_request(center, "Mia", Discipline.SKI, 10, "An early start, if possible.")
    withdraw_request(lesson_request=withdrawn)
    declined = _create_request(center, "Mia", Discipline.OTHER, 3, "Could she try ski jumping?")
    decline_request(lesson_request=declined, reason="We don’t teach ski jumping this season.")
    accepted = _create_request(center, "Mia", Discipline.SKI, 7, "One hour on pole timing, please.")
    accept_request(lesson_request=accepted, slot=get_slot(center, "blue-2", 7, LATE_AFTERNOON))
    _create_request(center, "Mia", Discipline.SNOWBOARD, 12, "Her first time on a board.")
    _create_request(center, "Anna", Discipline.OTHER, 15, "A half-day ski tour for a beginner.")
    _create_request(center, "Kenji", Discipline.SKI, 5, "Carving with video feedback, please.")


def _seed_cancelled_lesson(center: Center) -> None:
    slot = get_slot(center, "blue-2", 2)
    _book_slot(slot, "Mia", "Matteo")
    cancel_slots(slots=[slot], reason="Lifts closed for wind", refund=True)


def _seed_waitlists(center: Center) -> None:
    full_slot = get_slot(center, "blue-2", 8)
    _book_slot(full_slot, "Łucja", "Дарина", "さくら", "Matteo", "Zoé", "Léo")
    _join_waitlist(full_slot, "Lukas")
    _join_waitlist(full_slot, "Mia")

    private_slot = get_slot(center, "green-1", 4, LATE_AFTERNOON)
    [booking] = _book_slot(private_slot, "Jan")
    _join_waitlist(private_slot, "Theo")
    cancel_booking(booking=booking)
    offer_vacant_seats()


def _book_slot(slot: Slot, *first_names: str) -> list[Booking]:
    return [
        create_booking(student=get_student(slot.center, name), slot=slot) for name in first_names
    ]


def _join_waitlist(slot: Slot, first_name: str) -> None:
    student = get_student(slot.center, first_name)
    join_waitlist(account=student.account, student_id=student.pk, slot_id=slot.pk)


def _create_request(
    center: Center, first_name: str, discipline: Discipline, day_offset: int, note: str
) -> LessonRequest:
    first_date = center.get_local_date() + timedelta(days=day_offset)
    return create_request(
        student=get_student(center, first_name),
        discipline=discipline,
        preferred_dates=[first_date, first_date + timedelta(days=1)],
        note=note,
    )
