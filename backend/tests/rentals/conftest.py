import json
from datetime import date, datetime

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from tests.rentals.factories import RentalCardFactory
from tests.rentals.google_server import ISSUER_ID, SERVICE_ACCOUNT_EMAIL, GoogleServer


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-01-08T09:00Z"), tick=False)


@pytest.fixture
def rental_card(student):
    return RentalCardFactory(
        student=student,
        code="AH-4471-0932",
        valid_from=date(2027, 1, 5),
        valid_to=date(2027, 3, 28),
    )


@pytest.fixture(scope="session")
def private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def google(httpserver, private_key, settings, tmp_path):
    """Configures the real client to use a local server for its token and its API requests."""
    pem = private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    service_account = {
        "client_email": SERVICE_ACCOUNT_EMAIL,
        "private_key": pem.decode(),
        "token_uri": httpserver.url_for("/token"),
    }
    key_file = tmp_path / "service-account.json"
    key_file.write_text(json.dumps(service_account))
    settings.WALLET_CLIENT = {
        "BACKEND": "slopeday.rentals.wallet.google_client.GoogleWalletClient",
        "OPTIONS": {
            "api_url": httpserver.url_for("/v1/"),
            "issuer_id": ISSUER_ID,
            "key_file": str(key_file),
            "origin": "https://slopeday.example",
        },
    }
    return GoogleServer(httpserver)
