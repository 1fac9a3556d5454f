"""Dates as users read them in notifications, e-mails and documents."""

from datetime import date, datetime, tzinfo

from django.utils import dateformat


def format_date(day: date) -> str:
    """Return "5 January 2027"."""
    return dateformat.format(day, "j F Y")


def format_local_time(instant: datetime, zone: tzinfo) -> str:
    """Return "09:30"."""
    return dateformat.format(instant.astimezone(zone), "H:i")


def format_local_datetime(instant: datetime, zone: tzinfo) -> str:
    """Return "Tue 12 Jan, 09:30"."""
    return dateformat.format(instant.astimezone(zone), "D j M, H:i")


def format_local_datetime_with_year(instant: datetime, zone: tzinfo) -> str:
    """Return "Tue 12 Jan 2027, 09:30"."""
    return dateformat.format(instant.astimezone(zone), "D j M Y, H:i")
