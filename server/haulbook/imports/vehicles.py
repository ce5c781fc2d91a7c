from collections.abc import Hashable, Sequence
from functools import partial
from typing import get_args

from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.core.wording import format_date
from haulbook.imports import cells
from haulbook.imports.rows import Column, Row, find_earlier_row
from haulbook.imports.service import Importer
from haulbook.vehicles.models import Vehicle, VehicleType
from haulbook.vehicles.registration import register_vehicles
from haulbook.vehicles.schemas import RegoState, VehicleCreate

TYPE_LABELS = {
    VehicleType.RIGID: "Rigid truck",
    VehicleType.PRIME_MOVER: "Prime mover",
    VehicleType.TRAILER: "Trailer",
}
TYPES_BY_NAME = {
    **dict.fromkeys(("rigid", "rigidtruck"), VehicleType.RIGID),
    **dict.fromkeys(("primemover", "pm"), VehicleType.PRIME_MOVER),
    **dict.fromkeys(("trailer", "semitrailer"), VehicleType.TRAILER),
}
STATES_BY_NAME = {
    **{state.lower(): state for state in get_args(RegoState)},
    "australiancapitalterritory": "ACT",
    "newsouthwales": "NSW",
    "northernterritory": "NT",
    "queensland": "QLD",
    "southaustralia": "SA",
    "tasmania": "TAS",
    "victoria": "VIC",
    "westernaustralia": "WA",
}
REGO_SYNONYMS = ("Registration", "Registration number", "Rego no", "Reg", "Plate", "Number plate")

COLUMNS = (
    Column(
        "rego",
        "Rego",
        REGO_SYNONYMS,
        cells.parse_identifier,
        is_required=True,
        refusal="is not a rego. Use up to 9 letters and digits.",
    ),
    Column(
        "type",
        "Type",
        ("Vehicle type",),
        partial(
            cells.parse_choice, choices=TYPES_BY_NAME, advice="Use Rigid, Prime mover or Trailer."
        ),
        is_required=True,
    ),
    Column("make", "Make", ("Manufacturer", "Brand"), is_required=True),
    Column("model", "Model", is_required=True),
    Column("odometer_km", "Odometer (km)", ("Odometer", "Odo", "Km"), cells.parse_kilometres),
    Column(
        "rego_state",
        "Rego state",
        ("State", "Registration state"),
        partial(cells.parse_choice, choices=STATES_BY_NAME, advice="Use a state, like NSW."),
    ),
    Column("rego_expiry", "Rego expiry", ("Registration expiry", "Rego due"), cells.parse_date),
    Column("height_m", "Height (m)", ("Height",), cells.parse_metres),
    Column("width_m", "Width (m)", ("Width",), cells.parse_metres),
    Column("length_m", "Length (m)", ("Length",), cells.parse_metres),
    Column(
        "gross_mass_kg",
        "Gross mass (kg)",
        ("Gross mass", "GVM", "GVM (kg)"),
        cells.parse_whole_kilograms,
    ),
    Column("next_service_km", "Next service (km)", ("Service due (km)",), cells.parse_kilometres),
    Column("next_service_date", "Next service date", ("Service due date",), cells.parse_date),
    Column("telematics_id", "Telematics ID", ("Tracker ID", "IMEI"), cells.parse_identifier),
)


def check_rows(context: Context, rows: Sequence[Row]) -> list[VehicleCreate]:
    # A current vehicle comes last, so it replaces an archived one with the same rego.
    statement = select_visible(context, Vehicle).order_by(Vehicle.archived_at.nulls_last())
    vehicles_by_rego = {vehicle.rego: vehicle for vehicle in context.session.scalars(statement)}
    regos_by_telematics_id: dict[str | None, str] = {
        vehicle.telematics_id: rego
        for rego, vehicle in vehicles_by_rego.items()
        if vehicle.telematics_id and vehicle.archived_at is None
    }
    numbers_by_rego: dict[Hashable, int] = {}
    entries = []
    for row in rows:
        row.title = row.cells["rego"].text
        if (details := row.validate(VehicleCreate)) is None:
            continue
        row.title, row.summary = details.rego, _summarize_vehicle(details)
        if earlier_number := find_earlier_row(row, details.rego, numbers_by_rego):
            row.reject_cell("rego", f"is also in row {earlier_number}. Remove one of the rows.")
        elif vehicle := vehicles_by_rego.get(details.rego):
            row.mark_existing(vehicle, details)
            if vehicle.archived_at:
                row.note = "This vehicle is archived. Restore it in Vehicles to use it."
        elif owner := regos_by_telematics_id.get(details.telematics_id):
            row.reject_cell("telematics_id", f"already belongs to {owner}. Check the ID.")
        else:
            entries.append(details)
            if details.telematics_id:
                regos_by_telematics_id[details.telematics_id] = details.rego
    return entries


def save_entries(context: Context, entries: Sequence[VehicleCreate]) -> None:
    register_vehicles(context, entries)


def _summarize_vehicle(details: VehicleCreate) -> str:
    parts = [f"{details.make} {details.model}", TYPE_LABELS[details.type]]
    if details.odometer_km:
        parts.append(f"{details.odometer_km:,} km")
    if details.rego_expiry:
        parts.append(f"Rego to {format_date(details.rego_expiry)}")
    return " · ".join(parts)


VEHICLE_IMPORTER = Importer(COLUMNS, check_rows, save_entries)
