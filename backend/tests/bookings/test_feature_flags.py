import pytest

from tests.bookings.factories import BookingFactory
from tests.bookings.helpers import get_ids, get_json, post_cancel, update_row
from tests.helpers import disable_features, get_error

BOOKING_SOURCES = ["lessons", "booking", "requests"]


@pytest.mark.parametrize(
    ("method", "path", "features"),
    [
        ("GET", "/slots", ["booking"]),
        ("GET", "/slots/days", ["booking"]),
        ("POST", "/quotes", ["booking"]),
        ("POST", "/bookings", ["booking"]),
        ("POST", "/bookings/batch", ["booking"]),
        ("GET", "/waitlist", ["booking"]),
        ("POST", "/waitlist", ["booking"]),
        ("POST", "/waitlist/1/leave", ["booking"]),
        ("GET", "/requests", ["requests"]),
        ("POST", "/requests", ["requests"]),
        ("POST", "/requests/1/withdraw", ["requests"]),
        ("GET", "/schedule", ["lessons"]),
        ("GET", "/progress", ["lessons"]),
        ("GET", "/bookings", BOOKING_SOURCES),
        ("GET", "/bookings/1", BOOKING_SOURCES),
        ("POST", "/bookings/1/cancel", BOOKING_SOURCES),
    ],
)
def test_route_is_refused_without_its_features(api_client, center, method, path, features):
    disable_features(center, *features)
    assert get_error(api_client.generic(method, path)) == (403, "feature_disabled")


@pytest.mark.parametrize("feature", BOOKING_SOURCES)
def test_one_feature_is_enough_to_list_bookings(student, center, feature):
    booking = BookingFactory(student=student)
    update_row(center, features=[feature])
    assert get_ids(get_json(student, "/bookings")["results"]) == [booking.pk]


@pytest.mark.parametrize("feature", BOOKING_SOURCES)
def test_one_feature_is_enough_to_cancel(student, center, feature):
    booking = BookingFactory(student=student)
    update_row(center, features=[feature])
    assert post_cancel(booking).status_code == 200
