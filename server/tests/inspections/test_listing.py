import pytest

from tests.builders.api import get_json
from tests.builders.inspections import build_defect_answer, build_inspection, sign_inspections
from tests.builders.shifts import sign_pre_trips
from tests.builders.time import format_time


@pytest.fixture
def two_inspections(fleet, driver_client, other_driver_client):
    """Mia's clear pre-trip today, and Tom's flagged post-trip at 11 pm yesterday in Sydney."""
    sign_pre_trips(driver_client, fleet, fleet.rigid)
    sign_inspections(
        other_driver_client,
        build_inspection(fleet, fleet.prime_mover, lights=build_defect_answer("minor")),
        kind="post",
        startedAt=format_time(hours=-10, seconds=-20),
        signedAt=format_time(hours=-10),
    )


@pytest.mark.usefixtures("two_inspections")
@pytest.mark.parametrize(
    ("filters", "expected_regos"),
    [
        ({}, ["XB18RD", "XQ72LM"]),
        ({"search": "xq7"}, ["XQ72LM"]),
        ({"search": "nguyen"}, ["XB18RD"]),
        ({"search": "%"}, []),
        ({"from": "2026-03-10"}, ["XB18RD"]),
        ({"to": "2026-03-09"}, ["XQ72LM"]),
        ({"kind": "post"}, ["XQ72LM"]),
        ({"result": ["clear", "major"]}, ["XB18RD"]),
        ({"isFlagged": True}, ["XQ72LM"]),
        ({"isFlagged": False}, ["XB18RD"]),
    ],
    ids=str,
)
def test_filter_selects_matching_inspections(manager_client, filters, expected_regos):
    items = get_json(manager_client, "/inspections", **filters)["items"]

    assert [item["vehicle"]["rego"] for item in items] == expected_regos


@pytest.mark.usefixtures("two_inspections")
def test_driver_cannot_list_another_drivers_inspections(fleet, driver_client):
    page = get_json(driver_client, "/inspections", driverId=str(fleet.other_driver.id))

    assert page["items"] == []


def test_pages_split_inspections_signed_at_the_same_instant(fleet, driver_client):
    summaries = sign_pre_trips(driver_client, fleet, fleet.prime_mover, fleet.trailer)

    first = get_json(driver_client, "/inspections", limit=1)
    second = get_json(driver_client, "/inspections", limit=1, cursor=first["nextCursor"])

    assert {first["items"][0]["id"], second["items"][0]["id"]} == {each["id"] for each in summaries}
    assert second["nextCursor"] is None
