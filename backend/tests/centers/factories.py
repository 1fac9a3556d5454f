import factory

from slopeday.centers.models import Center, Level


class CenterFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Center

    name = "Alpenhorn Ski School"
    town = "Sölden"
    tenant_id = factory.Sequence(lambda index: f"center-{index}")
    timezone = "Europe/Zurich"
    currency = "EUR"
    email = "office@alpenhorn.example"
    phone = "+43 5254 5550 100"


class LevelFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Level

    center = factory.SubFactory(CenterFactory)
    code = factory.Sequence(lambda index: f"level-{index}")
    name = factory.Sequence(lambda index: f"Level {index}")
    position = factory.Sequence(int)
