import csv
from io import StringIO

import pytest
from hypothesis import strategies

from haulbook.imports.stops import STOP_IMPORTER
from haulbook.imports.users import USER_IMPORTER
from haulbook.imports.vehicles import VEHICLE_IMPORTER
from tests.builders.photos import build_rotated_image
from tests.builders.shifts import plan_shift
from tests.fuzz.extreme_values import DATES, INSTANTS, NUMBERS, TEXTS, TIME_ZONES
from tests.fuzz.generation import EXAMPLE_COUNT, run_examples
from tests.fuzz.session import list_logged_errors
from tests.fuzz.targets import ROUTES_BY_OPERATION, Target

IMPORTERS = {"vehicles": VEHICLE_IMPORTER, "users": USER_IMPORTER, "stops": STOP_IMPORTER}
VALID_CELLS = {
    "vehicles": {"rego": "XA11AA", "type": "Rigid", "make": "Isuzu", "model": "FVR"},
    "users": {"name": "Jo Marsh", "email": "jo@example.com", "role": "Driver"},
    "stops": {"date": "10/03/2026", "rego": "XB18RD", "site_name": "Hume", "address": "1 High St"},
}
EXTREME_CELLS = [
    *(TEXTS + TIME_ZONES + DATES + INSTANTS),
    *map(str, NUMBERS),
    *("9" * 5_000, "٣", "31/12/9999", "1/1/0001", "29/02/2100", "24:00", "99:99 pm"),
]


def build_csv(rows):
    output = StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue().encode(errors="surrogatepass")


@pytest.mark.parametrize("kind", IMPORTERS)
def test_extreme_cells_cause_no_server_error(kind, open_session, caplog):
    session = open_session(Target(ROUTES_BY_OPERATION[f"POST /imports/{kind}"]), "admin")
    plan_shift(session.fleet, session.fleet.driver, session.fleet.rigid)
    columns = IMPORTERS[kind].columns

    def import_row(cells):
        rows = [[each.heading for each in columns], [cells.get(each.name, "") for each in columns]]
        return session.send_request({"files": {"file": build_csv(rows)}})

    failures = [
        (column.name, repr(cell)[:60])
        for column in columns
        for cell in EXTREME_CELLS
        if import_row({**VALID_CELLS[kind], column.name: cell}) >= 500
    ]

    assert (failures, list_logged_errors(caplog)) == ([], [])


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_corrupt_images_cause_no_server_error(image_format, open_session, caplog):
    session = open_session(Target(ROUTES_BY_OPERATION["POST /uploads"]), "driver")
    image = build_rotated_image(image_format)
    byte_changes = strategies.dictionaries(
        strategies.integers(0, len(image) - 1), strategies.integers(0, 255), min_size=1, max_size=4
    )
    failures = []

    def upload_image(changes):
        content = bytes(changes.get(index, byte) for index, byte in enumerate(image))
        if session.send_request({**session.valid_request, "files": {"file": content}}) >= 500:
            failures.append(changes)

    run_examples(upload_image, byte_changes, example_count=20 * EXAMPLE_COUNT)

    assert (failures, list_logged_errors(caplog)) == ([], [])
