from datetime import datetime

import pytest

from slopeday.centers.models import Center
from slopeday.lessons.models import Slot


@pytest.mark.parametrize(
    ("start", "window_hours", "expected_deadline"),
    [
        pytest.param("2027-03-21T10:00+01:00", 24, "2027-03-20T10:00+01:00", id="no-change"),
        pytest.param("2027-03-28T10:00+02:00", 24, "2027-03-27T10:00+01:00", id="spring"),
        pytest.param("2027-10-31T10:00+01:00", 24, "2027-10-30T10:00+02:00", id="autumn"),
        pytest.param("2027-03-28T10:30+02:00", 8, "2027-03-28T03:30+02:00", id="skipped"),
        pytest.param("2027-10-31T10:30+01:00", 8, "2027-10-31T02:30+01:00", id="ambiguous"),
        pytest.param("2027-10-31T02:30+02:00", 0, "2027-10-31T02:30+02:00", id="at-most-start"),
    ],
)
def test_deadline_counts_wall_clock_hours(start, window_hours, expected_deadline):
    center = Center(timezone="Europe/Zurich", cancel_window_hours=window_hours)
    slot = Slot(start=datetime.fromisoformat(start))
    assert slot.get_cancel_deadline(center) == datetime.fromisoformat(expected_deadline)
