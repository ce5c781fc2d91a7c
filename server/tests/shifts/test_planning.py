import pytest

from haulbook.core.errors import ConflictError
from tests.builders.api import get_overview
from tests.builders.defects import report_defect
from tests.builders.shifts import close_shift, plan_shift, start_shift


def test_driver_cannot_have_overlapping_shifts(fleet):
    plan_shift(fleet, fleet.driver, fleet.rigid)

    with pytest.raises(ConflictError, match="The driver has another shift"):
        plan_shift(fleet, fleet.driver, fleet.prime_mover, start_hours=8)


def test_trailer_cannot_have_overlapping_shifts(fleet):
    plan_shift(fleet, fleet.driver, fleet.rigid, fleet.trailer)

    with pytest.raises(ConflictError, match="The vehicle has another shift"):
        plan_shift(fleet, fleet.other_driver, fleet.prime_mover, fleet.trailer, start_hours=8)


def test_shifts_can_be_back_to_back(fleet, other_driver_client):
    plan_shift(fleet, fleet.driver, fleet.rigid)

    shift_id = plan_shift(fleet, fleet.other_driver, fleet.rigid, start_hours=9)

    assert get_overview(other_driver_client)["shifts"][0]["id"] == shift_id


def test_early_close_frees_the_allocation(fleet, driver_client, other_driver_client):
    first_id = plan_shift(fleet, fleet.driver, fleet.rigid)
    start_shift(driver_client, fleet, fleet.rigid, shiftId=first_id)
    close_shift(driver_client, first_id)

    shift_id = plan_shift(fleet, fleet.other_driver, fleet.rigid, start_hours=8)

    assert get_overview(other_driver_client)["shifts"][0]["id"] == shift_id


def test_out_of_service_vehicle_cannot_be_allocated(fleet, manager_client):
    report_defect(manager_client, fleet.rigid)

    with pytest.raises(ConflictError, match="XB18RD is out of service"):
        plan_shift(fleet, fleet.driver, fleet.rigid)
