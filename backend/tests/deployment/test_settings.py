import secrets
import subprocess
import sys

import pytest
from django.conf import settings
from django.core.checks import run_checks
from django.test import override_settings

PRODUCTION_VARIABLES = {
    "SECRET_KEY": secrets.token_hex(32),
    "PUBLIC_URL": "https://slopeday.example.com",
    "DATABASE_URL": "mysql://slopeday@127.0.0.1:1/slopeday",
    "REDIS_URL": "redis://127.0.0.1:1",
    "EMAIL_URL": "smtp://127.0.0.1:1",
    "EMAIL_FROM": "no-reply@example.com",
}


def run_security_checks(**overrides):
    arguments = ["check", "--deploy", "--tag=security", "--fail-level=WARNING"]
    return subprocess.run(
        [sys.executable, settings.BASE_DIR / "manage.py", *arguments],
        env=PRODUCTION_VARIABLES | overrides,
        capture_output=True,
        text=True,
    )


def list_configuration_errors(**overrides):
    with override_settings(**{"PUBLIC_URL": PRODUCTION_VARIABLES["PUBLIC_URL"], **overrides}):
        errors = run_checks(tags=["configuration"], include_deployment_checks=True)
    return [error.id for error in errors]


def test_production_settings_pass_the_security_checks():
    assert "no issues (0 silenced)" in run_security_checks().stdout


@pytest.mark.parametrize("name", PRODUCTION_VARIABLES)
def test_empty_required_variable_stops_the_start(name):
    result = run_security_checks(**{name: ""})

    assert result.returncode == 1
    assert f"Set the {name} environment variable." in result.stderr


def test_short_secret_key_stops_the_start():
    result = run_security_checks(SECRET_KEY="secret")

    assert result.returncode == 1
    assert "security.W009" in result.stderr


@pytest.mark.parametrize(
    "public_url", ["ski.example", "http://ski.example", "https://ski.example/app", "https://"]
)
def test_public_url_that_is_no_https_origin_fails_the_checks(public_url):
    assert list_configuration_errors(PUBLIC_URL=public_url) == ["slopeday.E002"]


def test_public_url_can_have_a_port():
    assert list_configuration_errors(PUBLIC_URL="https://ski.example:8443") == []


def test_sender_without_an_address_fails_the_checks():
    assert list_configuration_errors(DEFAULT_FROM_EMAIL="Slopeday") == ["slopeday.E003"]


def test_sender_can_have_a_display_name():
    assert list_configuration_errors(DEFAULT_FROM_EMAIL="Slopeday <no-reply@ski.example>") == []
