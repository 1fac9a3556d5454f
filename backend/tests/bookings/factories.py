from datetime import timedelta

import factory

from slopeday.bookings.models import Booking, LessonRequest, WaitlistEntry
from slopeday.bookings.services.booking import create_booking
from slopeday.bookings.services.waitlist import join_waitlist
from slopeday.lessons.models import Discipline
from tests.accounts.factories import StudentFactory
from tests.lessons.factories import SlotFactory


class BookingFactory(factory.django.DjangoModelFactory):
    """Books through the service, so the slot must start in the future."""

    class Meta:
        model = Booking

    student = factory.SubFactory(StudentFactory)
    slot = factory.SubFactory(SlotFactory, center=factory.SelfAttribute("..student.account.center"))

    @classmethod
    def _create(cls, model_class, student, slot):
        return create_booking(student=student, slot=slot)


class FullSlotFactory(SlotFactory):
    """A slot whose seats other accounts have booked. It must be bookable without a card."""

    capacity = 1

    @classmethod
    def _create(cls, model_class, **values):
        slot = super()._create(model_class, **values)
        book_seats(slot, slot.capacity)
        slot.refresh_from_db()
        return slot


class WaitlistEntryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = WaitlistEntry

    student = factory.SubFactory(StudentFactory)
    slot = factory.SubFactory(
        FullSlotFactory, center=factory.SelfAttribute("..student.account.center")
    )

    @classmethod
    def _create(cls, model_class, student, slot):
        return join_waitlist(account=student.account, student_id=student.pk, slot_id=slot.pk)


class LessonRequestFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = LessonRequest

    student = factory.SubFactory(StudentFactory)
    discipline = Discipline.SKI

    @factory.lazy_attribute
    def preferred_dates(self):
        return [str(self.student.account.center.get_local_date() + timedelta(days=3))]


def book_seats(slot, seat_count):
    return BookingFactory.create_batch(
        seat_count, slot=slot, student__account__center=slot.center, student__level=slot.level
    )
