def format_minutes(total_minutes: int) -> str:
    """Return text such as "6 h 30 min"."""
    hours, minutes = divmod(total_minutes, 60)
    if not hours:
        return f"{minutes} min"
    return f"{hours} h {minutes} min" if minutes else f"{hours} h"
