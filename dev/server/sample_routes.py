"""Hand-drawn routes for development without Valhalla. They follow no map data."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise
from math import copysign, cos, hypot, radians

import polyline

from haulbook.routing.schemas import (
    POLYLINE_PRECISION,
    Directions,
    Manoeuvre,
    RouteCombination,
    RouteStep,
    Waypoint,
)

Point = tuple[float, float]

KM_PER_DEGREE = 111.2
FIRST_TURN_DEGREES = 0.004
MATCH_DISTANCE_KM = 0.05


@dataclass(frozen=True)
class Road:
    manoeuvre: Manoeuvre
    # Precedes `name` in the instruction.
    phrase: str
    name: str
    speed_kmh: int
    # The road starts at the previous road's last point.
    points: list[Point]


DEPOT = (-33.8024, 150.8513)
# fmt: off
DEPOT_TO_GOULBURN = [
    Road(Manoeuvre.DEPART, "Drive south on", "Wallgrove Road", 50, [
        (-33.8034, 150.8513), (-33.8042, 150.85125), (-33.8048, 150.8511),
        (-33.8054, 150.8509), (-33.8060, 150.8506),
    ]),
    Road(Manoeuvre.LEFT, "Turn left onto", "Old Wallgrove Road", 50, [
        (-33.8063, 150.8516), (-33.8065, 150.8526), (-33.8066, 150.8534),
    ]),
    Road(Manoeuvre.RIGHT, "Turn right onto", "Westlink M7", 90, [
        (-33.8076, 150.8536), (-33.8120, 150.8536), (-33.8400, 150.8520), (-33.8750, 150.8420),
        (-33.9100, 150.8450), (-33.9300, 150.8740), (-33.9500, 150.8790),
    ]),
    Road(Manoeuvre.MERGE, "Merge onto", "Hume Motorway", 95, [
        (-33.9900, 150.8440), (-34.0600, 150.7950), (-34.1400, 150.7550), (-34.2300, 150.7000),
        (-34.3400, 150.5900), (-34.4300, 150.4600), (-34.4900, 150.3200), (-34.6100, 150.2100),
        (-34.7100, 150.0100), (-34.7400, 149.8400), (-34.7720, 149.7300), (-34.7760, 149.7140),
    ]),
    Road(Manoeuvre.SLIGHT_LEFT, "Take the Goulburn exit onto", "Hume Street", 55, [
        (-34.7772, 149.7100), (-34.7774, 149.7070), (-34.7766, 149.7052), (-34.7752, 149.7046),
        (-34.7740, 149.7046), (-34.7726, 149.7046), (-34.7717, 149.7048), (-34.7709, 149.7053),
    ]),
    Road(Manoeuvre.LEFT, "Turn left onto", "Finlay Road", 40, [
        (-34.7705, 149.7034), (-34.7704, 149.7031), (-34.7701, 149.7030), (-34.7689, 149.7031),
    ]),
]
# fmt: on


class SampleRouteProvider:
    def find_legs(
        self, waypoints: Sequence[Waypoint], combination: RouteCombination
    ) -> list[Directions]:
        points = [(waypoint.lat, waypoint.lng) for waypoint in waypoints]
        return [
            _build_directions(origin, _choose_roads(origin, destination))
            for origin, destination in pairwise(points)
        ]


def _choose_roads(origin: Point, destination: Point) -> list[Road]:
    goulburn = DEPOT_TO_GOULBURN[-1].points[-1]
    if _measure_km([origin, DEPOT]) + _measure_km([destination, goulburn]) < MATCH_DISTANCE_KM:
        return DEPOT_TO_GOULBURN
    return _build_grid_roads(origin, destination)


def _build_grid_roads(origin: Point, destination: Point) -> list[Road]:
    """Go north or south, then east or west, then north or south again."""
    lat_offset = destination[0] - origin[0]
    turn_lat = origin[0] + copysign(min(FIRST_TURN_DEGREES, abs(lat_offset) / 2), lat_offset)
    is_right_first = (lat_offset > 0) == (destination[1] > origin[1])
    turns = [Manoeuvre.RIGHT, Manoeuvre.LEFT]
    first, second = turns if is_right_first else reversed(turns)
    return [
        Road(Manoeuvre.DEPART, "Drive along", "Sample Street", 50, [(turn_lat, origin[1])]),
        Road(first, f"Turn {first} onto", "Sample Highway", 80, [(turn_lat, destination[1])]),
        Road(second, f"Turn {second} onto", "Sample Road", 80, [destination]),
    ]


def _build_directions(origin: Point, roads: list[Road]) -> Directions:
    points = [origin]
    steps = []
    for road in roads:
        instruction = f"{road.phrase} {road.name}"
        steps.append(
            RouteStep(
                manoeuvre=road.manoeuvre,
                instruction=instruction,
                spoken_instruction=f"{instruction}.",
                street_name=road.name,
                point_index=len(points) - 1,
                duration_seconds=_measure_km([points[-1], *road.points]) / road.speed_kmh * 3_600,
            )
        )
        points += road.points
    arrival = RouteStep(
        manoeuvre=Manoeuvre.ARRIVE,
        instruction="Your destination is on the left",
        spoken_instruction="Your destination will be on the left.",
        street_name=None,
        point_index=len(points) - 1,
        duration_seconds=0,
    )
    return Directions(
        polyline=polyline.encode(points, POLYLINE_PRECISION),
        distance_km=round(_measure_km(points), 3),
        duration_seconds=sum(step.duration_seconds for step in steps),
        steps=[*steps, arrival],
    )


def _measure_km(points: list[Point]) -> float:
    return KM_PER_DEGREE * sum(
        hypot(end[0] - start[0], (end[1] - start[1]) * cos(radians(start[0])))
        for start, end in pairwise(points)
    )
