import pytest

from haulbook.auth.service import SIGN_IN_LIFETIME
from haulbook.core.context import open_operator_context
from haulbook.tracking.models import PingSource
from haulbook.tracking.schemas import Ping
from haulbook.tracking.service import store_pings
from haulbook.tracking.tasks import delete_old_pings
from tests.builders.api import get_error, post_json
from tests.builders.shifts import close_shift, start_shift
from tests.builders.time import format_time
from tests.builders.tracking import build_ping, count_pings, get_position, send_pings


@pytest.fixture
def shift(driver_client, fleet, clock):
    """A shift on the rigid that started at NOW, an hour before the present."""
    shift = start_shift(driver_client, fleet, fleet.rigid)
    clock.advance(hours=1)
    return shift


def test_latest_ping_of_a_batch_becomes_the_position(shift, driver_client, manager_client, fleet):
    latest = build_ping(fleet.rigid, minutes=9, lat=-33.9)

    send_pings(driver_client, latest, build_ping(fleet.rigid, minutes=8))

    assert get_position(manager_client, fleet.rigid) == {
        "lat": -33.9,
        "lng": 150.85,
        "speedKmh": 62.5,
        "headingDeg": 90,
        "capturedAt": latest["ts"],
        "source": "phone",
    }


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"minutes": 5}, id="late"),
        pytest.param({"minutes": 61}, id="future-dated"),
        pytest.param({"minutes": 20, "lat": 0, "lng": 0}, id="0,0"),
        pytest.param({"minutes": 20, "accuracyM": 201}, id="inaccurate"),
    ],
)
def test_ping_leaves_the_position(overrides, shift, driver_client, manager_client, fleet):
    send_pings(driver_client, build_ping(fleet.rigid, minutes=10, lat=-33.5))
    expected = get_position(manager_client, fleet.rigid)

    send_pings(driver_client, build_ping(fleet.rigid, **overrides))

    assert get_position(manager_client, fleet.rigid) == expected


def test_repeated_pings_are_stored_once(shift, driver_client, fleet, resources):
    pings = [build_ping(fleet.rigid, minutes=minutes) for minutes in (1, 2, 2)]

    send_pings(driver_client, *pings)
    send_pings(driver_client, *pings)

    assert count_pings(resources) == 2


@pytest.mark.parametrize("overrides", [{"lat": 91}, {"ts": "yesterday"}, {"vehicleId": None}])
def test_invalid_ping_is_skipped_alone(overrides, shift, driver_client, fleet, resources):
    invalid_ping = build_ping(fleet.rigid, minutes=1, **overrides)

    send_pings(driver_client, invalid_ping, build_ping(fleet.rigid, minutes=2))

    assert count_pings(resources) == 1


def test_other_operators_ping_is_skipped_alone(shift, driver_client, fleet, other_fleet, resources):
    send_pings(driver_client, build_ping(other_fleet.rigid), build_ping(fleet.rigid))

    assert count_pings(resources) == 1


def test_batch_above_the_limit_is_refused(driver_client, fleet):
    response = driver_client.post("/pings", json={"pings": [build_ping(fleet.rigid)] * 1_001})

    assert get_error(response) == (422, "validation_failed")


def test_driver_cannot_move_another_drivers_truck(
    shift, other_driver_client, manager_client, fleet
):
    send_pings(other_driver_client, build_ping(fleet.rigid, minutes=10))

    assert get_position(manager_client, fleet.rigid) is None


def test_closed_shift_covers_only_its_own_period(shift, driver_client, manager_client, fleet):
    close_shift(driver_client, shift["id"], closedAt=format_time(minutes=30))

    send_pings(driver_client, *(build_ping(fleet.rigid, minutes=each) for each in (29, 31)))

    assert get_position(manager_client, fleet.rigid)["capturedAt"] == format_time(minutes=29)


def test_ping_that_precedes_its_shift_start_is_applied(driver_client, manager_client, fleet, clock):
    clock.advance(minutes=5)
    send_pings(driver_client, build_ping(fleet.rigid, minutes=1))

    start_shift(driver_client, fleet, fleet.rigid)

    assert get_position(manager_client, fleet.rigid)["capturedAt"] == format_time(minutes=1)


def test_response_has_the_statuses_of_the_shifts_vehicles(shift, driver_client, fleet):
    response = send_pings(driver_client, build_ping(fleet.rigid))

    assert response == {"vehicles": [{"id": str(fleet.rigid.id), "status": "in_use"}]}


def test_response_has_no_vehicles_after_the_shift_closes(shift, driver_client, fleet):
    close_shift(driver_client, shift["id"], closedAt=format_time(minutes=30))

    assert send_pings(driver_client, build_ping(fleet.rigid)) == {"vehicles": []}


def test_deactivated_driver_is_refused_on_the_next_ping(driver_client, fleet):
    post_json(driver_client, "/pings", {"pings": []})
    fleet.update_row(fleet.driver, active=False)

    response = driver_client.post("/pings", json={"pings": []})

    assert get_error(response) == (403, "account_disabled")


def test_signed_out_phone_is_refused_on_the_next_ping(client, driver_client):
    client.post("/auth/logout", json={"refreshToken": driver_client.refresh_token})

    response = driver_client.post("/pings", json={"pings": []})

    assert get_error(response) == (401, "token_invalid")


def test_expired_sign_in_is_refused(driver_client, clock):
    clock.now += SIGN_IN_LIFETIME

    response = driver_client.post("/pings", json={"pings": []})

    assert get_error(response) == (401, "token_invalid")


def test_ping_leaves_its_pooled_connection_transactional(driver_client, fleet, resources):
    resources.engine.dispose()
    send_pings(driver_client, build_ping(fleet.rigid))

    with resources.engine.connect() as connection:
        assert not connection.connection.dbapi_connection.autocommit


def test_telematics_ping_needs_no_shift(manager_client, fleet, resources):
    ping = Ping.model_validate(build_ping(fleet.trailer))

    with open_operator_context(resources, fleet.operator.id) as context:
        store_pings(context, [ping], source=PingSource.TELEMATICS)

    assert get_position(manager_client, fleet.trailer)["source"] == "telematics"


def test_only_pings_beyond_the_retention_are_deleted(shift, driver_client, fleet, resources, clock):
    send_pings(driver_client, *(build_ping(fleet.rigid, minutes=each) for each in (1, 60)))
    clock.advance(days=30, minutes=-1)

    delete_old_pings(resources)

    assert count_pings(resources) == 1
