from datetime import timedelta


def compute_backoff(
    failure_count: int, *, first_delay: timedelta, max_delay: timedelta
) -> timedelta:
    """Return the delay after `failure_count` failures: `first_delay`, doubling to `max_delay`."""
    multiplier: int = min(2 ** (failure_count - 1), max_delay // first_delay)
    return first_delay * multiplier
