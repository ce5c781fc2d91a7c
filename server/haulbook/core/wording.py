"""Dates and times in the words that users see."""

from datetime import date, datetime, time


def format_date(day: date) -> str:
    """Return text such as "8 Mar 2027"."""
    return f"{day.day} {day:%b %Y}"


def format_time(local: time | datetime) -> str:
    """Return text such as "6:05 am"."""
    return f"{local.hour % 12 or 12}:{local:%M} {'am' if local.hour < 12 else 'pm'}"
