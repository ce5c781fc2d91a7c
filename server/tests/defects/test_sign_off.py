import pytest
from sqlalchemy import select

from haulbook.audit.models import AuditEntry
from haulbook.core.errors import ConflictError, InvalidInputError, NotFoundError
from tests.builders.api import get_error, get_vehicle, list_alerts, post_json
from tests.builders.defects import (
    build_deferral,
    build_no_repair_needed,
    build_repair,
    defer_defect_until,
    repair_defect,
    report_defect,
)


def test_repair_returns_the_vehicle_to_service(fleet, driver_client, manager_client):
    repair_defect(fleet, report_defect(driver_client, fleet.rigid))

    assert get_vehicle(manager_client, fleet.rigid)["status"] == "available"
    assert list_alerts(manager_client) == []


def test_vehicle_stays_out_of_service_while_a_major_is_left(fleet, driver_client, manager_client):
    report_defect(driver_client, fleet.rigid, itemCode="tyres")

    repair_defect(fleet, report_defect(driver_client, fleet.rigid))

    assert get_vehicle(manager_client, fleet.rigid)["status"] == "out_of_service"


def test_no_repair_needed_returns_the_vehicle_to_service(fleet, driver_client, manager_client):
    defect_id = report_defect(driver_client, fleet.rigid)

    post_json(manager_client, f"/defects/{defect_id}/no-repair-needed", build_no_repair_needed())

    assert get_vehicle(manager_client, fleet.rigid)["status"] == "available"


def test_repair_is_audited(fleet, driver_client):
    defect_id = report_defect(driver_client, fleet.rigid)

    repair_defect(fleet, defect_id)

    with fleet.open_context(fleet.admin) as context:
        entry = context.session.scalars(select(AuditEntry)).one()
        assert entry.action == "defect.repaired"
        assert (entry.actor_id, entry.subject_id) == (fleet.manager.id, defect_id)


def test_second_repair_is_refused(fleet, driver_client):
    defect_id = report_defect(driver_client, fleet.rigid)
    repair_defect(fleet, defect_id)

    with pytest.raises(ConflictError, match="is repaired"):
        repair_defect(fleet, defect_id)


def test_another_operator_cannot_repair(fleet, other_fleet, driver_client):
    with pytest.raises(NotFoundError):
        repair_defect(other_fleet, report_defect(driver_client, fleet.rigid))


def test_deferral_resolves_the_alert(fleet, driver_client, manager_client):
    defer_defect_until(fleet, report_defect(driver_client, fleet.rigid, "minor"))

    assert list_alerts(manager_client) == []


def test_major_defect_cannot_be_deferred(fleet, driver_client):
    with pytest.raises(ConflictError, match="is major"):
        defer_defect_until(fleet, report_defect(driver_client, fleet.rigid))


def test_deferral_must_end_after_the_operators_today(fleet, driver_client):
    with pytest.raises(InvalidInputError, match="must be after 2026-03-10"):
        defer_defect_until(fleet, report_defect(driver_client, fleet.rigid, "minor"), "2026-03-10")


@pytest.mark.parametrize(
    ("action", "build_body"),
    [
        ("repair", build_repair),
        ("no-repair-needed", build_no_repair_needed),
        ("deferral", build_deferral),
    ],
)
def test_decision_is_refused_after_an_unseen_report(
    fleet, driver_client, other_driver_client, manager_client, action, build_body
):
    defect_id = report_defect(driver_client, fleet.rigid, "minor")
    report_defect(other_driver_client, fleet.rigid, "minor")

    response = manager_client.post(f"/defects/{defect_id}/{action}", json=build_body(1))

    assert get_error(response) == (409, "defect_changed")
