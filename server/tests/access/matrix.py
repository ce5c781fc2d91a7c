"""Declares who may call a route. Each module in this package lists its domain's `ROUTES`."""

from collections.abc import Callable
from dataclasses import dataclass
from importlib import import_module
from pathlib import Path

from tests.builders.fleet import Fleet

ANYONE = frozenset({"anonymous", "driver", "manager", "admin"})
SIGNED_IN = frozenset({"driver", "manager", "admin"})
DRIVERS = frozenset({"driver"})
MANAGERS = frozenset({"manager", "admin"})
ADMINS = frozenset({"admin"})
NO_USER = frozenset()


@dataclass(frozen=True)
class Scene:
    """The operator whose records a request names. Driver records belong to `fleet.driver`."""

    fleet: Fleet
    create_client: Callable
    # The user who will send the request, or None.
    caller: object

    @property
    def driver_client(self):
        return self.create_client(self.fleet.driver)

    @property
    def manager_client(self):
        return self.create_client(self.fleet.manager)


@dataclass(frozen=True)
class Route:
    # "METHOD /path", as in the OpenAPI document.
    operation: str
    allowed: frozenset[str]
    # Arranges a request that succeeds. Returns the client's keyword arguments (json, params, data,
    # files), with the path's parameters under "path".
    build_request: Callable[[Scene], dict] = lambda scene: {}
    # The request names a record, so another operator must get 404.
    names_record: bool = False
    # That record is one driver's own, so another driver must get 404.
    is_driver_owned: bool = False
    allows_one_time_password: bool = False
    # The route takes an API key with this scope, and no user's token.
    scope: str | None = None


def load_routes():
    return [
        route
        for path in sorted(Path(__file__).parent.glob("[!_]*.py"))
        if path.stem != "matrix"
        for route in import_module(f"tests.access.{path.stem}").ROUTES
    ]
