"""Each function closes its transaction before it waits on the route provider."""

from collections.abc import Callable
from contextlib import AbstractContextManager
from dataclasses import dataclass
from uuid import UUID

from haulbook.core.context import Context
from haulbook.core.errors import ConflictError, InvalidInputError
from haulbook.operators.models import Operator
from haulbook.routing.combinations import compute_combination
from haulbook.routing.provider import RouteProvider
from haulbook.routing.schemas import (
    RouteCombination,
    RouteQuery,
    TruckRoute,
    Waypoint,
    parse_waypoint,
)
from haulbook.runsheets.locks import lock_shift
from haulbook.runsheets.models import DistanceSource, Stop
from haulbook.runsheets.planning import set_planned_distance
from haulbook.runsheets.queries import get_run_sheet
from haulbook.runsheets.schemas import MAX_PLANNED_KM, PlannedDistance, RunSheet
from haulbook.runsheets.stops import list_stops_by_shift
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.shifts.queries import load_shift, select_shifts

ContextFactory = Callable[[], AbstractContextManager[Context]]


@dataclass(frozen=True)
class Itinerary:
    waypoints: list[Waypoint]
    combination: RouteCombination


def find_route(
    open_context: ContextFactory, provider: RouteProvider, query: RouteQuery
) -> TruckRoute:
    with open_context() as context:
        shift = load_shift(context, query.shift_id) if query.shift_id else _load_own_shift(context)
        combination = compute_combination(shift)
    origin = parse_waypoint(query.origin).model_copy(update={"heading": query.heading})
    [directions] = provider.find_legs([origin, parse_waypoint(query.destination)], combination)
    return TruckRoute(**dict(directions), combination=combination)


def route_run_sheet(
    open_context: ContextFactory, provider: RouteProvider, shift_id: UUID
) -> RunSheet:
    """Store the distance from the depot through the stops in order, and back to the depot."""
    with open_context() as context:
        itinerary = _load_itinerary(context, shift_id)
    legs = provider.find_legs(itinerary.waypoints, itinerary.combination)
    distance = _build_planned_distance(round(sum(leg.distance_km for leg in legs), 1))
    with open_context() as context:
        lock_shift(context, shift_id)
        if _load_itinerary(context, shift_id) != itinerary:
            raise ConflictError(
                "route_stale", f"The depot, stops or vehicles of shift {shift_id} changed"
            )
        set_planned_distance(context, shift_id, distance)
        return get_run_sheet(context, shift_id)


def _load_own_shift(context: Context) -> Shift:
    shift = context.session.scalar(
        select_shifts(context)
        .where(Shift.driver_id == context.user.id, Shift.status == ShiftStatus.ACTIVE)
        .order_by(Shift.started_at.desc())
        .limit(1)
    )
    if shift is None:
        raise InvalidInputError(
            "route_shift_required", "shiftId is required when the caller has no active shift"
        )
    return shift


def _load_itinerary(context: Context, shift_id: UUID) -> Itinerary:
    shift = load_shift(context, shift_id)
    stops = list_stops_by_shift(context, [shift.id])[shift.id]
    if not stops:
        raise InvalidInputError("route_too_few_stops", "A route needs >= 1 stop, got 0")
    depot = _build_depot_waypoint(context.operator)
    return Itinerary([depot, *map(_build_waypoint, stops), depot], compute_combination(shift))


def _build_depot_waypoint(operator: Operator) -> Waypoint:
    if operator.depot_lat is None or operator.depot_lng is None:
        raise InvalidInputError("route_depot_missing", "The operator has no depotLat and depotLng")
    return Waypoint(lat=operator.depot_lat, lng=operator.depot_lng)


def _build_waypoint(stop: Stop) -> Waypoint:
    if stop.lat is None or stop.lng is None:
        raise InvalidInputError(
            "route_stop_not_located", f"Stop {stop.seq} ({stop.site_name}) has no lat and lng"
        )
    return Waypoint(lat=stop.lat, lng=stop.lng)


def _build_planned_distance(distance_km: float) -> PlannedDistance:
    if distance_km == 0:
        raise InvalidInputError("route_too_few_stops", "All stops are at the depot's position")
    if distance_km > MAX_PLANNED_KM:
        raise InvalidInputError(
            "route_too_long", f"plannedKm must be <= {MAX_PLANNED_KM}, got {distance_km}"
        )
    return PlannedDistance(planned_km=distance_km, source=DistanceSource.ROUTE)
