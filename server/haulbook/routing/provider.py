from collections.abc import Sequence
from typing import Protocol

from haulbook.core.errors import DomainError
from haulbook.routing.schemas import Directions, RouteCombination, Waypoint


class RoutingUnavailableError(DomainError):
    status = 503


class RouteProvider(Protocol):
    def find_legs(
        self, waypoints: Sequence[Waypoint], combination: RouteCombination
    ) -> list[Directions]:
        """Return the directions between each two consecutive waypoints, or raise `DomainError`."""
        ...
