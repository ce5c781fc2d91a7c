"""Valhalla's truck costing: https://valhalla.github.io/valhalla/api/route/api-reference/"""

import logging
from collections.abc import Sequence

import httpx2
from pydantic import BaseModel, Field, HttpUrl, ValidationError

from haulbook.core.errors import DomainError, InvalidInputError
from haulbook.routing.provider import RoutingUnavailableError
from haulbook.routing.schemas import Directions, Manoeuvre, RouteCombination, RouteStep, Waypoint

logger = logging.getLogger(__name__)

# Shorter than the app's request timeout, so that the app receives the cause.
TIMEOUT = httpx2.Timeout(12, connect=3)
# By default a location snaps to a road up to 35 km away.
SEARCH_CUTOFF_M = 500
# The default of service_limits.truck.max_locations.
MAX_LOCATIONS_PER_REQUEST = 20
# Valhalla replaces a larger value with its default, and reports only this warning.
MAX_TRUCK_OPTIONS = {"height": 10, "width": 10, "length": 50, "weight": 100}
VALUE_REPLACED_WARNING_CODE = 500

REFUSAL_CODES = {
    154: "route_too_long",
    170: "route_disconnected",
    171: "route_no_road_nearby",
    442: "route_not_found",
}
MANOEUVRE_TYPES = {
    Manoeuvre.DEPART: (1, 2, 3),
    Manoeuvre.ARRIVE: (4, 5, 6),
    Manoeuvre.SLIGHT_RIGHT: (9, 18, 20, 23),
    Manoeuvre.RIGHT: (10, 11),
    Manoeuvre.U_TURN: (12, 13),
    Manoeuvre.LEFT: (14, 15),
    Manoeuvre.SLIGHT_LEFT: (16, 19, 21, 24),
    Manoeuvre.MERGE: (25, 37, 38),
    Manoeuvre.ROUNDABOUT: (26, 27),
    Manoeuvre.FERRY: (28, 29),
}
MANOEUVRES_BY_TYPE = {
    number: manoeuvre for manoeuvre, numbers in MANOEUVRE_TYPES.items() for number in numbers
}


class _Maneuver(BaseModel):
    type: int
    instruction: str
    verbal_transition_alert_instruction: str | None = None
    street_names: list[str] = []
    begin_shape_index: int
    time: float


class _Summary(BaseModel):
    length: float
    time: float


class _Leg(BaseModel):
    shape: str
    summary: _Summary
    maneuvers: list[_Maneuver] = Field(min_length=2)


class _Warning(BaseModel):
    code: int
    text: str


class _Trip(BaseModel):
    legs: list[_Leg] = Field(min_length=1)
    warnings: list[_Warning] = []


class _RouteResponse(BaseModel):
    trip: _Trip


class _ErrorResponse(BaseModel):
    error_code: int
    error: str


class ValhallaProvider:
    def __init__(self, base_url: HttpUrl | None) -> None:
        self._route_url = f"{str(base_url).rstrip('/')}/route" if base_url else None

    def find_legs(
        self, waypoints: Sequence[Waypoint], combination: RouteCombination
    ) -> list[Directions]:
        truck_options = _build_truck_options(combination)
        # Each request starts at the last waypoint of the one before it.
        starts = range(0, len(waypoints) - 1, MAX_LOCATIONS_PER_REQUEST - 1)
        batches = [waypoints[start : start + MAX_LOCATIONS_PER_REQUEST] for start in starts]
        trips = [self._request_trip(batch, truck_options) for batch in batches]
        return [_build_directions(leg) for trip in trips for leg in trip.legs]

    def _request_trip(
        self, waypoints: Sequence[Waypoint], truck_options: dict[str, float]
    ) -> _Trip:
        if self._route_url is None:
            raise RoutingUnavailableError("routing_not_configured", "VALHALLA_URL is not set")
        body = {
            "locations": [_build_location(waypoint) for waypoint in waypoints],
            "costing": "truck",
            "costing_options": {"truck": truck_options},
            "units": "kilometers",
            "language": "en-AU",
        }
        try:
            return _parse_trip(httpx2.post(self._route_url, json=body, timeout=TIMEOUT))
        except (httpx2.HTTPError, ValidationError) as error:
            raise _report_outage(repr(error)) from error


def _build_truck_options(combination: RouteCombination) -> dict[str, float]:
    options = {
        "height": combination.height_m,
        "width": combination.width_m,
        "length": combination.length_m,
        "weight": combination.gross_mass_kg / 1_000,
    }
    for name, maximum in MAX_TRUCK_OPTIONS.items():
        if options[name] > maximum:
            raise InvalidInputError(
                "route_dimensions_unsupported", f"{name} must be <= {maximum}, got {options[name]}"
            )
    return options


def _build_location(waypoint: Waypoint) -> dict[str, float]:
    location = {"lat": waypoint.lat, "lon": waypoint.lng, "search_cutoff": SEARCH_CUTOFF_M}
    if waypoint.heading is not None:
        location["heading"] = waypoint.heading
    return location


def _parse_trip(response: httpx2.Response) -> _Trip:
    if response.status_code == httpx2.codes.BAD_REQUEST:
        refusal = _ErrorResponse.model_validate_json(response.content)
        detail = f"Valhalla error {refusal.error_code}: {refusal.error}"
        if refusal.error_code in REFUSAL_CODES:
            raise InvalidInputError(REFUSAL_CODES[refusal.error_code], detail)
        raise _report_outage(detail)

    trip = _RouteResponse.model_validate_json(response.raise_for_status().content).trip
    for warning in trip.warnings:
        if warning.code == VALUE_REPLACED_WARNING_CODE:
            raise InvalidInputError("route_dimensions_unsupported", warning.text)
    return trip


def _report_outage(reason: str) -> DomainError:
    """Log `reason`, which can contain VALHALLA_URL, and return an error that omits it."""
    logger.error("Valhalla (VALHALLA_URL) gave no usable response: %s", reason)
    return RoutingUnavailableError("routing_unavailable", "Valhalla gave no usable response")


def _build_directions(leg: _Leg) -> Directions:
    return Directions(
        polyline=leg.shape,
        distance_km=leg.summary.length,
        duration_seconds=leg.summary.time,
        steps=[_build_step(maneuver) for maneuver in leg.maneuvers],
    )


def _build_step(maneuver: _Maneuver) -> RouteStep:
    return RouteStep(
        manoeuvre=MANOEUVRES_BY_TYPE.get(maneuver.type, Manoeuvre.STRAIGHT),
        instruction=maneuver.instruction.removesuffix("."),
        spoken_instruction=maneuver.verbal_transition_alert_instruction or maneuver.instruction,
        street_name=maneuver.street_names[0] if maneuver.street_names else None,
        point_index=maneuver.begin_shape_index,
        duration_seconds=maneuver.time,
    )
