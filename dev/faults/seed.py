"""Creates one driver's past roster and prints it as JSON: `python -m dev.faults.seed DAY_COUNT`."""

import base64
import json
import sys
from datetime import datetime, time, timedelta
from io import BytesIO
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from PIL import Image

from dev.server.isolated_fleet import FleetCreate, IsolatedFleet, create_isolated_fleet
from dev.server.sites import SOUTHERN_SITES
from haulbook.core.clock import get_system_time
from haulbook.core.context import Context, open_transaction, open_user_context
from haulbook.core.resources import create_resources
from haulbook.migrations.runner import upgrade_database
from haulbook.runsheets.planning import add_stops
from haulbook.runsheets.schemas import StopCreate
from haulbook.settings import Settings
from haulbook.shifts.planning import plan_shift
from haulbook.shifts.schemas import ShiftPlan

STOP_COUNT = 24
SHIFT_START = time(5, tzinfo=ZoneInfo("Australia/Sydney"))
SHIFT_DURATION = timedelta(hours=14)


def plan_day(context: Context, fleet: IsolatedFleet, start: datetime) -> UUID:
    plan = ShiftPlan(
        driver_id=fleet.users["mia"].id,
        vehicle_id=fleet.vehicles["primeMover"].id,
        trailer_ids=[fleet.vehicles["trailer"].id],
        planned_start=start,
        planned_end=start + SHIFT_DURATION,
    )
    shift_id = plan_shift(context, plan).id
    sites = [SOUTHERN_SITES[index % len(SOUTHERN_SITES)] for index in range(STOP_COUNT)]
    stops = [StopCreate(**site.model_dump(), id=uuid4(), items="8 pallets") for site in sites]
    add_stops(context, shift_id, stops)
    return shift_id


def render_photo() -> bytes:
    output = BytesIO()
    Image.linear_gradient("L").resize((1_600, 1_200)).save(output, "JPEG", quality=70)
    return output.getvalue()


def main(day_count: int) -> None:
    resources = create_resources(Settings(), clock=get_system_time)
    upgrade_database(resources.engine)
    today = get_system_time().astimezone(SHIFT_START.tzinfo).date()
    days = [today - timedelta(days=age) for age in range(day_count, 0, -1)]
    starts = [datetime.combine(day, SHIFT_START) for day in days]
    with open_transaction(resources, now=starts[0]) as transaction:
        fleet = create_isolated_fleet(transaction, FleetCreate())
    with open_user_context(resources, fleet.users["manager"].id, now=starts[0]) as context:
        shift_ids = [plan_day(context, fleet, start) for start in starts]
    roster = {
        "driver": fleet.users["mia"].model_dump(mode="json"),
        "shifts": [
            {"id": str(shift_id), "start": start.isoformat()}
            for shift_id, start in zip(shift_ids, starts, strict=True)
        ],
        "photoBase64": base64.b64encode(render_photo()).decode(),
    }
    print(json.dumps(roster))
    resources.close()


if __name__ == "__main__":
    main(int(sys.argv[1]))
