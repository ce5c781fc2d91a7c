from uuid import uuid4

import pytest
from sqlalchemy.exc import DataError

from haulbook.tracking.schemas import Ping
from haulbook.tracking.writer import PingRequest, write_group
from tests.builders.shifts import start_shift
from tests.builders.tracking import build_ping, count_pings, get_position


def build_request(client, vehicle):
    return PingRequest(client.sign_in_id, [Ping(**build_ping(vehicle))])


def test_each_request_of_a_group_gets_its_own_vehicles(
    resources, fleet, other_fleet, driver_client, create_client
):
    other_client = create_client(other_fleet.driver)
    start_shift(driver_client, fleet, fleet.rigid)
    start_shift(other_client, other_fleet, other_fleet.rigid)
    group = [
        build_request(driver_client, fleet.rigid),
        build_request(other_client, other_fleet.rigid),
    ]

    write_group(resources, group)

    vehicle_ids = [
        [each.id for each in request.future.result().shift_vehicles] for request in group
    ]
    assert vehicle_ids == [[fleet.rigid.id], [other_fleet.rigid.id]]


def test_another_drivers_shift_in_the_group_verifies_no_ping(
    resources, fleet, driver_client, other_driver_client, manager_client
):
    start_shift(driver_client, fleet, fleet.rigid)
    group = [
        PingRequest(driver_client.sign_in_id, []),
        build_request(other_driver_client, fleet.rigid),
    ]

    write_group(resources, group)

    assert get_position(manager_client, fleet.rigid) is None


def test_another_operator_in_the_group_admits_no_ping(
    resources, fleet, other_fleet, driver_client, create_client
):
    group = [
        PingRequest(driver_client.sign_in_id, []),
        build_request(create_client(other_fleet.driver), fleet.rigid),
    ]

    write_group(resources, group)

    assert count_pings(resources) == 0


def test_revoked_sign_in_is_refused_alone(resources, fleet, driver_client):
    revoked = PingRequest(uuid4(), [Ping(**build_ping(fleet.prime_mover))])

    write_group(resources, [revoked, build_request(driver_client, fleet.rigid)])

    assert (revoked.future.exception().code, count_pings(resources)) == ("token_invalid", 1)


@pytest.mark.filterwarnings("ignore:Pydantic serializer warnings")
def test_unstorable_request_fails_alone(resources, fleet, driver_client, other_driver_client):
    unstorable = build_request(other_driver_client, fleet.prime_mover)
    unstorable.pings[0].lat = "not a number"

    write_group(resources, [unstorable, build_request(driver_client, fleet.rigid)])

    assert (type(unstorable.future.exception()), count_pings(resources)) == (DataError, 1)
