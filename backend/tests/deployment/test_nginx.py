"""Runs deploy/nginx.conf, with loopback addresses, in front of a stand-in for Gunicorn."""

import shutil
from types import SimpleNamespace

import pytest
import requests
from django.conf import settings
from django.urls import reverse

from benchmarks.harness.processes import ManagedProcess, find_free_port, run_command, wait_until
from slopeday.messaging.attachments.services import MAX_PHOTO_BYTES, MAX_VIDEO_BYTES
from slopeday.office.sections.family_import.files import MAX_FILE_BYTES
from tests.helpers import get_error

pytestmark = pytest.mark.skipif(not shutil.which("nginx"), reason="nginx is not on PATH.")

MEGABYTE = 1024 * 1024
BODY_LIMITS = [
    ("/bookings", settings.DATA_UPLOAD_MAX_MEMORY_SIZE),
    ("/attachments", MAX_PHOTO_BYTES + MEGABYTE),
    (reverse("admin:family_import"), MAX_FILE_BYTES + MEGABYTE),
    (reverse("admin:messaging_thread_change", args=[1]), MAX_VIDEO_BYTES + MEGABYTE),
]


def create_certificate(directory):
    directory.mkdir()
    options = "-x509 -nodes -newkey rsa:2048 -subj /CN=test -addext subjectAltName=IP:127.0.0.1"
    paths = ["-keyout", directory / "privkey.pem", "-out", directory / "fullchain.pem"]
    run_command(["openssl", "req", *options.split(), *paths])
    return str(directory / "fullchain.pem")


def write_configuration(directory, https_port, web_port):
    text = (settings.BASE_DIR.parent / "deploy" / "nginx.conf").read_text()
    temporary_paths = "".join(
        f"{module}_temp_path {directory / module};"
        for module in ["client_body", "proxy", "fastcgi", "scgi", "uwsgi"]
    )
    replacements = {
        "http {": f"http {{ {temporary_paths}",
        "listen 80": f"listen 127.0.0.1:{find_free_port()}",
        "listen 443": f"listen 127.0.0.1:{https_port}",
        "web:8000": f"127.0.0.1:{web_port}",
        "chat:8001": f"127.0.0.1:{find_free_port()}",
    }
    for original, replacement in replacements.items():
        text = text.replace(original, replacement)
    path = directory / "nginx.conf"
    path.write_text(f"daemon off; master_process off; pid {directory / 'nginx.pid'};\n{text}")
    return path


@pytest.fixture(scope="module")
def nginx(tmp_path_factory, make_httpserver):
    directory, port = tmp_path_factory.mktemp("nginx"), find_free_port()
    certificate_path = create_certificate(directory / "certificates")
    command = [
        "nginx",
        "-e",
        "stderr",
        "-c",
        write_configuration(directory, port, make_httpserver.port),
    ]

    def send_request(target, **options):
        url = f"https://127.0.0.1:{port}{target}"
        return requests.post(url, verify=certificate_path, timeout=60, **options)

    with ManagedProcess(command, directory / "nginx.log", port) as process:
        process.wait_until_listening()
        yield SimpleNamespace(send_request=send_request, read_log=process.log_path.read_text)


@pytest.mark.parametrize(("path", "max_bytes"), BODY_LIMITS)
def test_body_at_the_limit_reaches_django(nginx, httpserver, path, max_bytes):
    httpserver.expect_request(path, data=bytes(max_bytes)).respond_with_data("received")

    assert nginx.send_request(path, data=bytes(max_bytes)).text == "received"


@pytest.mark.parametrize(("path", "max_bytes"), BODY_LIMITS)
def test_body_over_the_limit_is_refused_in_the_api_format(nginx, path, max_bytes):
    assert get_error(nginx.send_request(path, data=bytes(max_bytes + 1))) == (413, "too_large")


def test_client_cannot_set_the_forwarded_scheme(nginx, httpserver):
    httpserver.expect_request("/me", headers={"X-Forwarded-Proto": "https"}).respond_with_data("")

    assert nginx.send_request("/me", headers={"X-Forwarded-Proto": "http"}).status_code == 200


def test_stopped_process_is_reported_in_the_api_and_oauth_formats(nginx):
    response = nginx.send_request("/chat")

    assert get_error(response) == (503, "unavailable")
    assert response.json()["error"] == "temporarily_unavailable"


def test_stopped_process_is_reported_to_a_browser_as_text(nginx):
    response = nginx.send_request("/chat", headers={"Accept": "text/html"})

    assert response.text == "Slopeday is unavailable. Please try again in a moment."


def test_log_of_a_failed_request_has_no_query_string(nginx):
    expected_count = nginx.read_log().count('"/chat"') + 1

    nginx.send_request("/chat?token=secret", headers={"Referer": "https://a.test/?token=secret"})

    wait_until(lambda: nginx.read_log().count('"/chat"') >= expected_count, "the log entry", 10)
    assert "secret" not in nginx.read_log()
