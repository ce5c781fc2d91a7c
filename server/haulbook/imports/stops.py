from collections import Counter, defaultdict
from collections.abc import Hashable, Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from haulbook.core.context import Context
from haulbook.core.wording import format_date, format_time
from haulbook.imports import cells
from haulbook.imports.rows import Column, Row, find_earlier_row
from haulbook.imports.service import Importer
from haulbook.imports.shift_selection import ShiftIndex
from haulbook.imports.site_positions import SiteIndex
from haulbook.imports.vehicles import REGO_SYNONYMS
from haulbook.runsheets.models import Stop
from haulbook.runsheets.planning import add_stops
from haulbook.runsheets.schemas import MAX_STOPS_PER_RUN_SHEET, StopCreate
from haulbook.runsheets.stops import list_stops_by_shift
from haulbook.shifts.models import Shift, ShiftStatus

COLUMNS = (
    Column("date", "Date", ("Delivery date", "Shift date"), cells.parse_date, is_required=True),
    Column("rego", "Rego", (*REGO_SYNONYMS, "Truck", "Vehicle"), cells.parse_identifier),
    Column("driver", "Driver", ("Driver name", "Driver e-mail")),
    Column("site_name", "Site", ("Customer", "Customer name", "Receiver"), is_required=True),
    Column("address", "Address", ("Delivery address", "Site address"), is_required=True),
    Column("window_start", "Window start", ("Window from", "Earliest"), cells.parse_time),
    Column("window_end", "Window end", ("Window to", "Latest"), cells.parse_time),
    Column("contact_phone", "Contact phone", ("Phone", "Mobile"), cells.parse_phone),
    Column(
        "consignment_no",
        "Consignment number",
        ("Consignment", "Con note", "Con note no"),
        cells.parse_identifier,
    ),
    Column("items", "Items", ("Goods", "Freight"), str),
    Column("weight_kg", "Weight (kg)", ("Weight", "Kg"), cells.parse_kilograms),
    Column("instructions", "Instructions", ("Delivery instructions", "Notes"), str),
    Column("lat", "Latitude", (), cells.parse_degrees),
    Column("lng", "Longitude", ("Lon", "Long"), cells.parse_degrees),
)


@dataclass(frozen=True)
class StopEntry:
    shift: Shift
    details: StopCreate


def check_rows(context: Context, rows: Sequence[Row]) -> list[StopEntry]:
    index = ShiftIndex(context, {row.values["date"] for row in rows if "date" in row.values})
    stops_by_shift = list_stops_by_shift(context, [shift.id for shift in index.shifts])
    stop_counts = Counter({shift_id: len(stops) for shift_id, stops in stops_by_shift.items()})
    # A run-sheet can visit one site twice, so each stop matches at most one row.
    unmatched_stops: dict[Hashable, list[Stop]] = defaultdict(list)
    for shift_id, stops in stops_by_shift.items():
        for stop in stops:
            unmatched_stops[_build_stop_key(shift_id, stop)].append(stop)

    site_index = SiteIndex(context)
    numbers_by_content: dict[Hashable, int] = {}
    entries = []
    for row in rows:
        if (entry := _build_entry(row, index)) is None:
            continue
        shift, details = entry.shift, entry.details
        content = (shift.id, details.model_dump_json(exclude={"id"}))
        if earlier_number := find_earlier_row(row, content, numbers_by_content):
            row.reject(f"This is the same stop as row {earlier_number}. Remove one of the rows.")
        elif stops := unmatched_stops[_build_stop_key(shift.id, details)]:
            row.mark_existing(stops.pop(0), details)
        elif shift.status is ShiftStatus.CLOSED:
            row.reject(f"{shift.driver.name}’s shift has ended, so it takes no more stops.")
        elif stop_counts[shift.id] >= MAX_STOPS_PER_RUN_SHEET:
            row.reject(f"A run-sheet holds up to {MAX_STOPS_PER_RUN_SHEET} stops.")
        else:
            stop_counts[shift.id] += 1
            _locate_entry(row, entry, site_index)
            entries.append(entry)
    return entries


def save_entries(context: Context, entries: Sequence[StopEntry]) -> None:
    stops_by_shift: dict[UUID, list[StopCreate]] = defaultdict(list)
    for entry in entries:
        stops_by_shift[entry.shift.id].append(entry.details)
    # Shifts are locked in a fixed order, which prevents deadlocks.
    for shift_id in sorted(stops_by_shift):
        add_stops(context, shift_id, stops_by_shift[shift_id])


def _build_entry(row: Row, index: ShiftIndex) -> StopEntry | None:
    row.title = row.cells["site_name"].text
    if not row.errors and ("lat" in row.values) != ("lng" in row.values):
        row.reject("Give both the latitude and the longitude, or neither.")
    shift = index.select_shift(row) if "date" in row.values else None
    start = end = None
    if shift:
        start = index.resolve_time(shift, row.values.get("window_start"))
        end = index.resolve_time(shift, row.values.get("window_end"))
    if start and end and end < start:
        row.reject_cell("window_end", "is before the window starts. Add am or pm if it is missing.")
    details = row.validate(StopCreate, id=uuid4(), window_start=start, window_end=end)
    if shift is None or details is None:
        return None
    row.summary = _summarize_stop(row, shift)
    return StopEntry(shift, details)


def _locate_entry(row: Row, entry: StopEntry, site_index: SiteIndex) -> None:
    details = entry.details
    if details.lat is not None:
        return
    if site := site_index.find_site(site_name=details.site_name, address=details.address):
        details.lat, details.lng = site.lat, site.lng
    else:
        row.unlocated_shift_id = entry.shift.id


def _build_stop_key(shift_id: UUID, stop: Stop | StopCreate) -> Hashable:
    texts = (stop.site_name, stop.address, stop.consignment_no or "")
    return (shift_id, *map(cells.normalize_name, texts))


def _summarize_stop(row: Row, shift: Shift) -> str:
    parts = [format_date(row.values["date"]), shift.driver.name]
    window = [
        f"{preposition} {format_time(row.values[name])}"
        for name, preposition in (("window_start", "from"), ("window_end", "until"))
        if name in row.values
    ]
    if window:
        parts.append(" ".join(window).capitalize())
    return " · ".join([*parts, row.values["address"]])


STOP_IMPORTER = Importer(COLUMNS, check_rows, save_entries)
