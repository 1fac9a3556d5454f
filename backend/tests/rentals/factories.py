from datetime import timedelta

import factory

from slopeday.rentals.models import RentalCard
from tests.accounts.factories import StudentFactory


class RentalCardFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = RentalCard

    student = factory.SubFactory(StudentFactory)
    item = "Junior skis and boots"
    code = factory.Sequence(lambda index: f"AH-4471-{index:04d}")
    valid_from = factory.LazyAttribute(lambda card: card.student.account.center.get_local_date())
    valid_to = factory.LazyAttribute(lambda card: card.valid_from + timedelta(days=30))
