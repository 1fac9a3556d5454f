import pytest
from django.core.files.base import ContentFile

from slopeday.centers.branding import choose_text_color
from tests.centers.factories import CenterFactory
from tests.helpers import count_queries


def test_centers_are_listed_by_name_without_sign_in(client, db):
    CenterFactory(name="Yukimori")
    CenterFactory(name="Alpenhorn")

    assert [center["name"] for center in client.get("/centers").json()] == ["Alpenhorn", "Yukimori"]


def test_center_list_takes_one_query(client, db):
    CenterFactory.create_batch(3)

    assert count_queries(lambda: client.get("/centers")) == 1


@pytest.mark.parametrize(("currency", "expected_exponent"), [("EUR", 2), ("JPY", 0)])
def test_center_states_its_currency_exponent(client, db, currency, expected_exponent):
    CenterFactory(currency=currency)

    assert client.get("/centers").json()[0]["currencyExponent"] == expected_exponent


def test_center_states_its_current_utc_offset(client, db, time_machine):
    time_machine.move_to("2027-02-15T09:00Z")
    CenterFactory(timezone="America/Denver")

    assert client.get("/centers").json()[0]["utcOffsetMinutes"] == -420


def test_logo_url_serves_an_image_loader(client, center):
    center.logo.save("logo.png", ContentFile(b"logo bytes"))
    logo_url = client.get("/centers").json()[0]["logoUrl"]

    response = client.get(logo_url, headers={"Accept": "image/*"})

    assert response.getvalue() == b"logo bytes"


@pytest.mark.parametrize(
    ("background_color", "expected_color"), [("#767676", "#ffffff"), ("#777777", "#000000")]
)
def test_text_on_a_brand_color_keeps_its_contrast(background_color, expected_color):
    assert choose_text_color(background_color) == expected_color
