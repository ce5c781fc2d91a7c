from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import uuid4

from haulbook.runsheets.schemas import StopCreate
from haulbook.sites.schemas import SiteInput

WINDOW_DURATION = timedelta(hours=1)
PALLET_COUNTS = (3, 5, 8, 4, 2)
PALLET_WEIGHT_KG = 800


def build_demo_stops(
    sites: Sequence[SiteInput],
    *,
    first_window_start: datetime,
    interval: timedelta,
    first_consignment_number: int = 48_201,
) -> list[StopCreate]:
    """Return one stop for each of up to five `sites`, with windows `interval` apart."""
    return [
        StopCreate(
            **site.model_dump(),
            id=uuid4(),
            window_start=first_window_start + index * interval,
            window_end=first_window_start + index * interval + WINDOW_DURATION,
            consignment_no=f"SF-{first_consignment_number + index}",
            items=f"{PALLET_COUNTS[index]} pallets",
            weight_kg=PALLET_COUNTS[index] * PALLET_WEIGHT_KG,
        )
        for index, site in enumerate(sites)
    ]
