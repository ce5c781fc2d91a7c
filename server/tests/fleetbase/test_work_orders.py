import pytest

from haulbook.fleetbase.tasks import poll_fleetbase
from haulbook.integrations.tasks import deliver_outbound_events
from tests.builders.api import get_vehicle, list_alert_conditions
from tests.builders.defects import defer_defect_until, repair_defect, report_defect
from tests.builders.fleet import ODOMETER_KM
from tests.builders.integrations import get_only_integration
from tests.builders.time import format_time
from tests.builders.vehicles import save_odometer


@pytest.fixture
def defect_id(fleetbase, fleet, driver_client):
    return report_defect(driver_client, fleet.rigid, "minor")


@pytest.fixture
def work_order(defect_id, fleetbase, resources):
    deliver_outbound_events(resources)
    [work_order] = fleetbase.work_orders.values()
    return work_order


def test_work_order_targets_the_vehicle_with_the_same_plate(work_order):
    assert work_order["target"] == "vehicle_xb18rd"


def test_unknown_vehicle_is_named_in_the_subject(defect_id, fleetbase, resources):
    fleetbase.vehicles.clear()

    deliver_outbound_events(resources)

    assert fleetbase.work_orders["work_order_1"]["subject"].startswith("XB18RD: ")


def test_lost_response_creates_one_work_order(defect_id, fleetbase, resources, clock):
    fleetbase.timeout_suffix = "/work-orders"
    deliver_outbound_events(resources)

    clock.advance(minutes=1)
    deliver_outbound_events(resources)

    assert len(fleetbase.work_orders) == 1


def test_repeated_event_sends_nothing_more(defect_id, fleet, driver_client, resources, remote):
    report_defect(driver_client, fleet.rigid, "minor")

    deliver_outbound_events(resources)

    assert [request.method for request in remote.requests if request.method != "GET"] == ["POST"]


def test_major_report_raises_the_priority(work_order, fleet, driver_client, resources):
    report_defect(driver_client, fleet.rigid, "major")

    deliver_outbound_events(resources)

    assert work_order["priority"] == "critical"


@pytest.mark.parametrize("status", ["awaiting_parts", "closed"])
def test_deferral_keeps_the_workshops_status(status, work_order, defect_id, fleet, resources):
    work_order["status"] = status
    poll_fleetbase(resources)
    defer_defect_until(fleet, defect_id)

    deliver_outbound_events(resources)

    assert (work_order["status"], work_order["due_at"]) == (status, "2026-03-19T13:00:00Z")


def test_signed_repair_closes_the_work_order(work_order, defect_id, fleet, resources):
    repair_defect(fleet, defect_id)

    deliver_outbound_events(resources)

    assert work_order["status"] == "closed"


@pytest.mark.parametrize(
    ("status", "is_proposed"), [("closed", True), ("canceled", False), ("in_progress", False)]
)
def test_only_a_closed_work_order_proposes_the_repair(
    status, is_proposed, work_order, resources, manager_client
):
    work_order["status"] = status

    poll_fleetbase(resources)

    assert ("repair_proposed" in list_alert_conditions(manager_client)) is is_proposed


def test_closed_work_order_leaves_the_vehicle_out_of_service(
    work_order, fleet, driver_client, resources, manager_client
):
    report_defect(driver_client, fleet.rigid, "major")
    work_order["status"] = "closed"

    poll_fleetbase(resources)

    assert get_vehicle(manager_client, fleet.rigid)["status"] == "out_of_service"


def test_unimported_order_does_not_delay_a_repair(work_order, fleetbase, resources, manager_client):
    fleetbase.add_order()
    work_order["status"] = "closed"

    poll_fleetbase(resources)

    assert "repair_proposed" in list_alert_conditions(manager_client)


def test_new_report_reopens_a_closed_work_order(work_order, fleet, driver_client, resources, clock):
    work_order["status"] = "closed"
    poll_fleetbase(resources)
    clock.advance(minutes=1)

    report_defect(driver_client, fleet.rigid, "minor", reportedAt=format_time(minutes=1))
    deliver_outbound_events(resources)

    assert work_order["status"] == "open"


def test_odometer_change_is_not_queued(fleetbase, fleet, manager_client, admin_client):
    save_odometer(manager_client, fleet.rigid, ODOMETER_KM + 5)

    assert get_only_integration(admin_client)["pendingEventCount"] == 0
