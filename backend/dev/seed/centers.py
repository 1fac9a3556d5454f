from decimal import Decimal
from pathlib import Path

from django.core.files.base import ContentFile
from django.utils.text import slugify

from slopeday.centers.models import Center, Feature, Level

LOGO_DIRECTORY = Path(__file__).parent / "logos"

LEVELS = [
    ("Green 1", "First slides, and stopping in a wedge.", ["Balance", "Gliding", "Stopping"]),
    ("Green 2", "Wedge turns and riding the lift.", ["Balance", "Wedge turns", "Speed control"]),
    ("Blue 1", "From wedge to parallel on blue runs.", ["Balance", "Edge control", "Pole plant"]),
    ("Blue 2", "Linked parallel turns on any blue run.", ["Balance", "Edge control", "Pole plant"]),
    ("Red 1", "Short turns and carving on red runs.", ["Edge control", "Carving", "Short turns"]),
    ("Red 2", "Steep runs, bumps and changing snow.", ["Carving", "Short turns", "Bumps"]),
    ("Black 1", "Black runs and powder.", ["Short turns", "Bumps", "Powder"]),
]


def seed_centers() -> list[Center]:
    centers = _build_centers()
    for center in centers:
        filename = f"{center.tenant_id}.png"
        center.logo.save(filename, ContentFile((LOGO_DIRECTORY / filename).read_bytes()))
        Level.objects.bulk_create(
            Level(
                center=center,
                code=slugify(name),
                name=name,
                description=description,
                skills=skills,
                position=position,
            )
            for position, (name, description, skills) in enumerate(LEVELS, start=1)
        )
    return centers


def _list_features_without(*excluded: Feature) -> list[str]:
    return [feature for feature in Feature.values if feature not in excluded]


def _build_centers() -> list[Center]:
    return [
        Center(
            tenant_id="alpenhorn",
            name="Alpenhorn Ski School",
            town="Sölden",
            brand_color="#0f4c81",
            timezone="Europe/Vienna",
            currency="EUR",
            phone="+43 5254 555 0100",
            email="office@alpenhorn.example",
            address="Gletscherweg 12\n6450 Sölden\nAustria",
            tax_number="ATU12345675",
            tax_rate=Decimal(20),
            iban="AT611904300234573201",
            payment_instructions="Pay by bank transfer, or by card or cash at the front desk.",
        ),
        Center(
            tenant_id="cedar-ridge",
            name="Cedar Ridge Snowsports",
            town="Bozeman",
            brand_color="#166534",
            timezone="America/Denver",
            currency="USD",
            features=_list_features_without(Feature.CHAT),
            cancel_window_hours=48,
            phone="+1 406 555 0142",
            email="desk@cedar-ridge.example",
            address="400 Ridge Road\nBozeman, MT 59715\nUnited States",
            payment_instructions="Pay by card or check at the base lodge.",
        ),
        Center(
            tenant_id="polderpiste",
            name="Polderpiste",
            town="Haarlem",
            brand_color="#6d28d9",
            timezone="Europe/Amsterdam",
            currency="EUR",
            features=_list_features_without(Feature.INVOICES),
            cancel_window_hours=12,
            phone="+31 23 555 0177",
            email="balie@polderpiste.example",
            address="Duinweg 8\n2031 AB Haarlem\nNetherlands",
            tax_number="NL004495445B01",
            tax_rate=Decimal(9),
        ),
        Center(
            tenant_id="yukimori",
            name="Yukimori Snow Academy",
            town="Niseko",
            brand_color="#be123c",
            timezone="Asia/Tokyo",
            currency="JPY",
            features=_list_features_without(Feature.REQUESTS, Feature.WALLET),
            phone="+81 136 55 0123",
            email="hello@yukimori.example",
            address="3-14 Yamada\nNiseko, Hokkaido 048-1511\nJapan",
            tax_number="T1234567890123",
            tax_rate=Decimal(10),
            payment_instructions="Pay by card or cash at the academy’s reception.",
        ),
    ]
