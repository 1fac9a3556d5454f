import factory

from slopeday.accounts.models import Account, StaffUser, Student
from tests.centers.factories import CenterFactory, LevelFactory

PASSWORD = "fresh-powder-2027"


class AccountFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Account

    center = factory.SubFactory(CenterFactory)
    email = factory.Sequence(lambda index: f"account{index}@example.com")
    name = "Anna Berger"
    password = factory.django.Password(PASSWORD)


class StudentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Student

    account = factory.SubFactory(AccountFactory)
    first_name = "Mia"
    level = factory.SubFactory(LevelFactory, center=factory.SelfAttribute("..account.center"))


class StaffUserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = StaffUser

    center = factory.SubFactory(CenterFactory)
    email = factory.Sequence(lambda index: f"staff{index}@example.com")
    first_name = "Marta"
    password = factory.django.Password(PASSWORD)
