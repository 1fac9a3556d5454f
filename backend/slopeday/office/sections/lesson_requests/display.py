from django.utils import dateformat
from django.utils.safestring import SafeString

from slopeday.bookings.models import LessonRequest, LessonRequestState
from slopeday.office.base.display import Tone, render_badge
from slopeday.office.sections.lesson_requests.selectors import list_preferred_dates

MAX_LISTED_DATE_COUNT = 3
REQUEST_TONES: dict[str, Tone] = {
    LessonRequestState.PENDING: "warning",
    LessonRequestState.ACCEPTED: "success",
    LessonRequestState.DECLINED: "danger",
    LessonRequestState.WITHDRAWN: "neutral",
}


def format_preferred_dates(lesson_request: LessonRequest) -> str:
    """Return "Mon 11 Jan, Tue 12 Jan, Wed 13 Jan and 2 more"."""
    days = list_preferred_dates(lesson_request)
    text = ", ".join(dateformat.format(day, "D j M") for day in days[:MAX_LISTED_DATE_COUNT])
    unlisted_count = len(days[MAX_LISTED_DATE_COUNT:])
    return f"{text} and {unlisted_count} more" if unlisted_count else text


def render_request_badge(lesson_request: LessonRequest) -> SafeString:
    return render_badge(lesson_request.state, REQUEST_TONES[lesson_request.state])
