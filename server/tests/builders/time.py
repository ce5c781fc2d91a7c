from datetime import UTC, datetime, timedelta

# 9 am on Tuesday 10 March in Sydney, while the date in UTC is still 9 March.
NOW = datetime(2026, 3, 9, 22, 0, tzinfo=UTC)


def format_time(**offset):
    """Return NOW plus `offset`, as the API writes it."""
    return (NOW + timedelta(**offset)).isoformat().replace("+00:00", "Z")
