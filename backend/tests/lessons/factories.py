from datetime import timedelta

import factory
from django.utils import timezone

from slopeday.lessons.models import Discipline, Instructor, Slot
from tests.centers.factories import CenterFactory, LevelFactory


class InstructorFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Instructor

    center = factory.SubFactory(CenterFactory)
    first_name = "Jonas"
    last_name = "Gruber"


class SlotFactory(factory.django.DjangoModelFactory):
    """A free lesson of two hours that starts in three days."""

    class Meta:
        model = Slot

    center = factory.SubFactory(CenterFactory)
    title = "Parallel turns"
    start = factory.LazyFunction(lambda: timezone.now().replace(microsecond=0) + timedelta(days=3))
    end = factory.LazyAttribute(lambda slot: slot.start + timedelta(hours=2))
    discipline = Discipline.SKI
    level = factory.SubFactory(LevelFactory, center=factory.SelfAttribute("..center"))
    instructor = factory.SubFactory(InstructorFactory, center=factory.SelfAttribute("..center"))
    meeting_point = "Gondola base"
    capacity = 8
