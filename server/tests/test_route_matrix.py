from datetime import timedelta

import pytest

from haulbook.main import create_api
from tests.access.matrix import ANYONE, Scene, load_routes
from tests.builders.api import get_error
from tests.builders.defects import report_defect
from tests.builders.integrations import ALL_SCOPES, create_key_client
from tests.builders.shifts import start_shift
from tests.builders.time import NOW

ALL_ROUTES = load_routes()
KEY_ROUTES = [route for route in ALL_ROUTES if route.scope]
ROUTES = [route for route in ALL_ROUTES if not route.scope]
PROTECTED_ROUTES = [route for route in ROUTES if "anonymous" not in route.allowed]


def parametrize_routes(routes):
    return pytest.mark.parametrize("route", routes, ids=lambda route: route.operation)


def get_allowed_user(route, fleet):
    return fleet.admin if "admin" in route.allowed else fleet.driver


def send_request(client, route, arguments):
    method, path = route.operation.split()
    return client.request(method, path.format(**arguments.pop("path", {})), **arguments)


@pytest.fixture
def call_route(fleet, client, create_client):
    def call_route(route, user):
        arguments = route.build_request(Scene(fleet, create_client, user))
        return send_request(create_client(user) if user else client, route, arguments)

    return call_route


def test_every_route_has_one_expectation():
    paths = create_api().openapi()["paths"]

    operations = [f"{method.upper()} {path}" for path in paths for method in paths[path]]

    assert sorted(route.operation for route in ALL_ROUTES) == sorted(operations)


@parametrize_routes([route for route in ALL_ROUTES if "{" in route.operation])
def test_route_with_path_parameter_is_checked_across_operators(route):
    assert route.names_record


@pytest.mark.parametrize("role", sorted(ANYONE))
@parametrize_routes(ROUTES)
def test_route_admits_only_its_roles(route, role, fleet, call_route):
    response = call_route(route, None if role == "anonymous" else getattr(fleet, role))

    if role in route.allowed:
        assert response.is_success, response.text
    elif role == "anonymous":
        assert get_error(response) == (401, "token_invalid")
    else:
        assert get_error(response) == (403, "forbidden")


@parametrize_routes([route for route in ROUTES if route.names_record])
def test_record_of_another_operator_is_not_found(route, other_fleet, call_route):
    response = call_route(route, get_allowed_user(route, other_fleet))

    assert get_error(response) == (404, "not_found")


@parametrize_routes([route for route in ROUTES if route.is_driver_owned])
def test_record_of_another_driver_is_not_found(route, fleet, call_route):
    response = call_route(route, fleet.other_driver)

    assert get_error(response) == (404, "not_found")


@parametrize_routes(
    [route for route in ROUTES if route.operation.startswith("GET") and not route.names_record]
)
def test_response_has_no_id_of_another_operator(
    route, other_fleet, create_client, fleet, call_route
):
    other_client = create_client(other_fleet.driver)
    start_shift(other_client, other_fleet, other_fleet.rigid)
    report_defect(other_client, other_fleet.rigid)

    response = call_route(route, get_allowed_user(route, fleet))

    assert response.is_success
    assert str(other_fleet.driver.id) not in response.text
    assert str(other_fleet.rigid.id) not in response.text


@parametrize_routes([route for route in PROTECTED_ROUTES if not route.allows_one_time_password])
def test_route_is_closed_until_one_time_password_is_replaced(route, fleet, create_client):
    user = get_allowed_user(route, fleet)
    arguments = route.build_request(Scene(fleet, create_client, user))
    fleet.update_row(user, one_time_password_expires_at=NOW + timedelta(days=1))

    response = send_request(create_client(user), route, arguments)

    assert get_error(response) == (403, "password_change_required")


@pytest.fixture
def call_key_route(fleet, create_client):
    def call_key_route(route, client):
        return send_request(client, route, route.build_request(Scene(fleet, create_client, client)))

    return call_key_route


@parametrize_routes(KEY_ROUTES)
def test_key_route_admits_a_key_with_its_scope(route, admin_client, call_key_route):
    response = call_key_route(route, create_key_client(admin_client, scopes=[route.scope]))

    assert response.is_success, response.text


@parametrize_routes(KEY_ROUTES)
def test_key_route_refuses_a_key_with_every_other_scope(route, admin_client, call_key_route):
    scopes = [scope for scope in ALL_SCOPES if scope != route.scope]

    response = call_key_route(route, create_key_client(admin_client, scopes=scopes))

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("role", sorted(ANYONE))
@parametrize_routes(KEY_ROUTES)
def test_key_route_refuses_users(route, role, fleet, client, create_client, call_key_route):
    user_client = client if role == "anonymous" else create_client(getattr(fleet, role))

    assert get_error(call_key_route(route, user_client)) == (401, "token_invalid")


@parametrize_routes([route for route in KEY_ROUTES if route.names_record])
def test_key_of_another_operator_finds_no_record(route, other_fleet, create_client, call_key_route):
    response = call_key_route(route, create_key_client(create_client(other_fleet.admin)))

    assert get_error(response) == (404, "not_found")
