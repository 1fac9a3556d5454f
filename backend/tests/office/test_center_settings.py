from pathlib import Path
from unittest.mock import Mock

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.forms import model_to_dict
from PIL import Image

from slopeday.accounts.events import get_center_group
from slopeday.office.sections.center_settings import services
from tests.billing.factories import create_invoice
from tests.lessons.factories import SlotFactory
from tests.messaging.factories import build_photo_file
from tests.office.helpers import get_form_errors


@pytest.fixture
def save_settings(office_client, center, django_capture_on_commit_callbacks):
    def post_changes(**changes):
        data = model_to_dict(center, exclude=["logo"]) | changes
        with django_capture_on_commit_callbacks(execute=True):
            response = office_client.post("/office/settings/", data)
        center.refresh_from_db()
        return response

    return post_changes


def test_settings_are_saved(save_settings, center):
    save_settings(cancel_window_hours=48, brand_color="#123456")

    assert (center.cancel_window_hours, center.brand_color) == (48, "#123456")


def test_changed_features_make_sockets_recheck_access(save_settings, center, monkeypatch):
    request_access_check = Mock()
    monkeypatch.setattr(services, "request_access_check", request_access_check)

    save_settings(features=["lessons"])

    assert center.features == ["lessons"]
    request_access_check.assert_called_once_with(group=get_center_group(center.pk))


def test_new_center_can_change_zone_and_currency(save_settings, center):
    save_settings(timezone="Asia/Tokyo", currency="JPY")

    assert (center.timezone, center.currency) == ("Asia/Tokyo", "JPY")


def test_zone_is_fixed_by_a_lesson(save_settings, center):
    SlotFactory(center=center)

    assert list(get_form_errors(save_settings(timezone="Asia/Tokyo"))) == ["timezone"]


def test_currency_is_fixed_by_a_price(save_settings, center):
    SlotFactory(center=center, price_cents=8500)

    assert list(get_form_errors(save_settings(currency="JPY"))) == ["currency"]


def test_currency_is_fixed_by_an_invoice(save_settings, account):
    create_invoice(account)

    assert list(get_form_errors(save_settings(currency="JPY"))) == ["currency"]


def test_center_keeps_a_withdrawn_currency(save_settings, center):
    center.currency = "HRK"
    center.save()

    assert save_settings(town="Zagreb").status_code == 302


def test_logo_is_stored_as_a_small_png_without_metadata(save_settings, center):
    save_settings(new_logo=build_photo_file(size=(1024, 512), comment=b"private"))

    with Image.open(center.logo.path) as logo:
        assert (logo.format, logo.size, logo.info) == ("PNG", (512, 256), {})


@pytest.mark.parametrize(
    "content",
    [b"<svg xmlns='http://www.w3.org/2000/svg'/>", build_photo_file().read()[:-30]],
    ids=["svg", "truncated"],
)
def test_unreadable_logo_is_refused(save_settings, content):
    response = save_settings(new_logo=SimpleUploadedFile("logo.png", content))

    assert get_form_errors(response) == {"new_logo": ["Choose a PNG, JPEG or WebP picture."]}


def test_removed_logo_loses_its_file(save_settings, center):
    save_settings(new_logo=build_photo_file())
    logo_path = Path(center.logo.path)

    save_settings(remove_logo="on")

    assert not center.logo
    assert not logo_path.exists()
