from threading import Event

import jwt
import pytest
from werkzeug import Response

from slopeday.centers.models import Center
from slopeday.rentals.checks import check_wallet_key
from slopeday.rentals.models import WalletPass
from slopeday.rentals.wallet import google_client
from tests.rentals.factories import RentalCardFactory
from tests.rentals.google_server import (
    ISSUER_ID,
    SERVICE_ACCOUNT_EMAIL,
    build_error_response,
    build_response,
)
from tests.rentals.helpers import request_save_link

SAVE_URL_PREFIX = "https://pay.google.com/gp/v/save/"


def test_save_link_is_a_signed_jwt_that_names_the_object(google, rental_card, private_key):
    token = request_save_link(rental_card).json()["saveUrl"].removeprefix(SAVE_URL_PREFIX)

    assert len(token) < 1800
    assert jwt.decode(token, private_key.public_key(), ["RS256"], audience="google") == {
        "iss": SERVICE_ACCOUNT_EMAIL,
        "aud": "google",
        "typ": "savetowallet",
        "iat": 1799398800,
        "origins": ["https://slopeday.example"],
        "payload": {"genericObjects": [{"id": google.get_only_object()["id"]}]},
    }


def test_access_token_is_requested_once_with_the_issuer_scope(google, rental_card, private_key):
    request_save_link(rental_card)
    request_save_link(rental_card)

    [assertion] = google.token_assertions
    claims = jwt.decode(assertion, private_key.public_key(), ["RS256"], {"verify_aud": False})
    assert claims["scope"] == "https://www.googleapis.com/auth/wallet_object.issuer"


def test_object_describes_the_rental(google, rental_card):
    request_save_link(rental_card)

    assert google.get_only_object() == {
        "id": f"{ISSUER_ID}.rental-{WalletPass.objects.get().pk.hex}",
        "classId": f"{ISSUER_ID}.slopeday-rental",
        "state": "ACTIVE",
        "cardTitle": {"defaultValue": {"language": "en", "value": "Alpenhorn Ski School"}},
        "header": {"defaultValue": {"language": "en", "value": "Junior skis and boots"}},
        "subheader": {"defaultValue": {"language": "en", "value": "Mia"}},
        "hexBackgroundColor": "#0f4c81",
        "barcode": {"type": "QR_CODE", "value": "AH-4471-0932", "alternateText": "AH-4471-0932"},
        "validTimeInterval": {
            "start": {"date": "2027-01-05T00:00:00+01:00"},
            "end": {"date": "2027-03-28T23:59:59+02:00"},
        },
        "textModulesData": [
            {"id": "from", "header": "Valid from", "body": "5 January 2027"},
            {"id": "to", "header": "Valid to", "body": "28 March 2027"},
        ],
    }


def test_object_links_the_centers_logo(google, rental_card, center, settings):
    Center.objects.update(logo="logos/alpenhorn.png")
    settings.PUBLIC_URL = "https://slopeday.example"

    request_save_link(rental_card)

    logo_url = google.get_only_object()["logo"]["sourceUri"]["uri"]
    assert logo_url == f"https://slopeday.example/centers/{center.pk}/logo/alpenhorn.png"


def test_repeated_request_reuses_the_object(google, rental_card):
    first_link = request_save_link(rental_card).json()["saveUrl"]

    assert request_save_link(rental_card).json()["saveUrl"] == first_link


def test_second_card_reuses_the_class(google, rental_card):
    request_save_link(rental_card)

    request_save_link(RentalCardFactory())

    assert len(google.resources["genericObject"]) == 2


@pytest.mark.parametrize(
    "error_response",
    [
        build_error_response(401),
        build_error_response(403),
        build_error_response(500),
        Response("<html>"),
    ],
)
def test_failed_request_is_unavailable(google, rental_card, error_response):
    google.error_response = error_response

    response = request_save_link(rental_card)

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_revoked_key_is_unavailable(google, rental_card):
    google.token_response = build_response({"error": "invalid_grant"}, 400)

    assert request_save_link(rental_card).status_code == 503


def test_timeout_is_unavailable(google, rental_card, httpserver, monkeypatch):
    monkeypatch.setattr(google_client, "TIMEOUT_SECONDS", 0.05)
    reply_released = Event()

    def hold_reply(request):
        reply_released.wait(timeout=30)
        return google.token_response

    httpserver.expect_oneshot_request("/token").respond_with_handler(hold_reply)

    response = request_save_link(rental_card)

    reply_released.set()
    assert response.status_code == 503


def test_system_check_accepts_a_service_account_key(google):
    assert check_wallet_key() == []


def test_system_check_reports_a_malformed_key(google, tmp_path):
    (tmp_path / "service-account.json").write_text("{}")

    [error] = check_wallet_key()

    assert "GOOGLE_WALLET_KEY_FILE" in error.msg
