import secrets
import subprocess
import sys

import pytest
from django.conf import settings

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
