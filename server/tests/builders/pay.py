from datetime import UTC, date, datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from haulbook.diary.schemas import CorrectionEntry, DiaryCorrection
from haulbook.diary.service import correct_diary
from haulbook.pay import rates
from haulbook.pay.schemas import PayRateInput
from haulbook.runsheets.models import DistanceSource, RunSheet
from haulbook.shifts.models import Shift, ShiftStatus, VehicleUse
from tests.builders.api import get_json
from tests.builders.fleet import ODOMETER_KM

# The last full week before NOW.
MONDAY = date(2026, 3, 2)


def get_date(day_index):
    return (MONDAY + timedelta(days=day_index)).isoformat()


def build_period(first_index=0, last_index=6):
    return {"from": get_date(first_index), "to": get_date(last_index)}


def get_instant(day_index, hour):
    """Return the instant at which Sydney's clocks show `hour`, `day_index` days after MONDAY."""
    midnight = datetime.fromisoformat(get_date(day_index)).replace(
        tzinfo=ZoneInfo("Australia/Sydney")
    )
    return (midnight + timedelta(hours=hour)).astimezone(UTC)


def build_rate(**overrides):
    terms = {"hourly": 40, "perKm": 0.5, "overtimeAfterHours": 8, "overtimeMultiplier": 1.5}
    return {"effectiveFrom": "2025-01-01", **terms, **overrides}


def add_rate(fleet, **overrides):
    with fleet.open_context(fleet.admin) as context:
        return str(rates.add_rate(context, PayRateInput(**build_rate(**overrides))).id)


def record_work(fleet, day_index, start_hour, end_hour, *, driver=None, **overrides):
    """Write one diary entry, and return its id."""
    fields = {
        "activity": "work",
        "start": get_instant(day_index, start_hour),
        "end": None if end_hour is None else get_instant(day_index, end_hour),
    }
    entry = CorrectionEntry(id=uuid4(), **fields | overrides)
    with fleet.open_context(driver or fleet.driver) as context:
        correct_diary(
            context,
            DiaryCorrection(id=uuid4(), reason="Late", recorded_at=context.now, entries=[entry]),
        )
    return entry.id


def record_shift(
    fleet,
    pre_trip_id,
    *,
    start,
    end,
    distances_km,
    roster_hours,
    planned_km,
    unpaid_break_minutes=None,
):
    """Insert a closed shift with one truck per distance. None is a missing end odometer."""
    tenant = {"operator_id": fleet.operator.id}
    uses = [
        VehicleUse(
            **tenant,
            vehicle_id=fleet.rigid.id,
            pre_trip_id=pre_trip_id,
            position=0,
            started_at=start,
            ended_at=end,
            start_odometer_km=ODOMETER_KM,
            end_odometer_km=None if distance_km is None else ODOMETER_KM + distance_km,
        )
        for distance_km in distances_km
    ]
    shift = Shift(
        **tenant,
        driver_id=fleet.driver.id,
        status=ShiftStatus.CLOSED,
        planned_start=start,
        planned_end=start + timedelta(hours=roster_hours),
        unpaid_break_minutes=unpaid_break_minutes,
        started_at=start,
        closed_at=end,
        uses=uses,
    )
    with fleet.open_context(fleet.manager) as context:
        context.session.add(shift)
        context.session.flush()
        source = None if planned_km is None else DistanceSource.MANAGER
        context.session.add(
            RunSheet(**tenant, id=shift.id, planned_km=planned_km, planned_km_source=source)
        )


def get_line(manager_client, fleet, period=None):
    return get_json(
        manager_client, f"/payroll/drivers/{fleet.driver.id}", **period or build_period()
    )


def build_approval(*lines):
    return {
        "from": lines[0]["periodStart"],
        "to": lines[0]["periodEnd"],
        "lines": [
            {"driverId": line["driver"]["id"], "fingerprint": line["fingerprint"]} for line in lines
        ],
    }


def approve_period(manager_client, fleet, period=None):
    body = build_approval(get_line(manager_client, fleet, period))
    response = manager_client.post("/payroll/approvals", json=body)
    assert response.status_code == 204, response.text


def build_flag(fleet, note="Check Monday"):
    return {**build_period(), "driverId": str(fleet.driver.id), "note": note}


def build_distance(fleet, actual_km=200):
    driver_id = str(fleet.driver.id)
    return {"driverId": driver_id, "date": get_date(0), "actualKm": actual_km, "note": "From GPS"}


def list_day_amounts(line):
    return {day["figures"]["date"]: day["figures"]["earnings"]["amount"] for day in line["days"]}
