import pytest

from tests.accounts.factories import AccountFactory
from tests.helpers import create_api_client
from tests.messaging.factories import build_video_file, create_staff_message

MEDIA = bytes(range(251)) * 4000
VIDEO = build_video_file(MEDIA).read()


@pytest.fixture
def video_url(account):
    message = create_staff_message(account, file=build_video_file(MEDIA))
    return f"/attachments/{message.attachment_id}"


def test_serves_the_whole_file_and_offers_ranges(api_client, video_url):
    response = api_client.get(video_url, headers={"Accept": "video/*"})

    assert response.getvalue() == VIDEO
    assert (response["Content-Type"], response["Accept-Ranges"]) == ("video/mp4", "bytes")


@pytest.mark.parametrize(
    ("header", "first", "last"),
    [
        ("bytes=0-0", 0, 0),
        ("bytes=0-1", 0, 1),
        ("bytes=100-600000", 100, 600_000),
        ("bytes=100-", 100, len(VIDEO) - 1),
        ("bytes=100-99999999", 100, len(VIDEO) - 1),
        ("bytes=-10", len(VIDEO) - 10, len(VIDEO) - 1),
        ("bytes=-99999999", 0, len(VIDEO) - 1),
    ],
)
def test_serves_a_byte_range(api_client, video_url, header, first, last):
    response = api_client.get(video_url, headers={"Range": header})

    assert (response.status_code, response.getvalue()) == (206, VIDEO[first : last + 1])
    assert response["Content-Range"] == f"bytes {first}-{last}/{len(VIDEO)}"
    assert response["Content-Length"] == str(last - first + 1)


@pytest.mark.parametrize("header", [f"bytes={len(VIDEO)}-", "bytes=-0", "bytes=9-1"])
def test_refuses_an_unsatisfiable_range(api_client, video_url, header):
    response = api_client.get(video_url, headers={"Range": header})

    assert (response.status_code, response["Content-Range"]) == (416, f"bytes */{len(VIDEO)}")


@pytest.mark.parametrize("header", ["bytes=-", "bytes=0-1,5-6", "frames=0-1"])
def test_ignores_an_unsupported_range(api_client, video_url, header):
    response = api_client.get(video_url, headers={"Range": header})

    assert (response.status_code, response.getvalue()) == (200, VIDEO)


def test_refuses_a_download_with_no_token(client, video_url):
    assert client.get(video_url).status_code == 401


def test_hides_the_file_from_another_account(center, video_url):
    other_client = create_api_client(AccountFactory(center=center))

    assert other_client.get(video_url).status_code == 404
