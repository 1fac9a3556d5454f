from datetime import date

from django.http import HttpRequest
from django.urls import reverse
from django.utils import dateformat
from django.utils.timezone import localdate

from slopeday.office.base.fields import DateField
from slopeday.office.base.query_values import parse_query_value


def get_requested_day(request: HttpRequest) -> date:
    """Return the `date` of the query string, or today if it is missing or invalid."""
    return parse_query_value(DateField(), request.GET.get("date")) or localdate()


def get_day_url(day: date) -> str:
    # Without a date, a tablet that stays on overnight shows the new day.
    return reverse("admin:today", query={} if day == localdate() else {"date": str(day)})


def format_day(day: date) -> str:
    """Return "Friday 8 January 2027"."""
    return dateformat.format(day, "l j F Y")
