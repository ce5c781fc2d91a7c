"""Main roads out of the depot, as waypoints close enough to follow them at fleet-map scale."""

from itertools import pairwise
from math import atan2, cos, degrees, hypot, radians
from typing import NamedTuple

KM_PER_DEGREE = 111.2

Waypoint = tuple[float, float]

M7_AND_HUME_MOTORWAY = [
    (-33.8010, 150.8540), (-33.8390, 150.8540), (-33.8800, 150.8410), (-33.9240, 150.8580),
    (-33.9340, 150.8750), (-33.9560, 150.8770), (-33.9920, 150.8470), (-34.0480, 150.8090),
    (-34.1000, 150.7610), (-34.2280, 150.6740), (-34.3020, 150.5920), (-34.3690, 150.5250),
    (-34.4320, 150.4640), (-34.4430, 150.3900), (-34.5670, 150.2340), (-34.7110, 150.0060),
    (-34.7430, 149.7760),
]  # fmt: skip
M2_AND_PACIFIC_MOTORWAY = [
    (-33.8010, 150.8540), (-33.7400, 150.8480), (-33.7340, 150.9170), (-33.7580, 150.9530),
    (-33.7580, 151.0480), (-33.7180, 151.1130), (-33.6540, 151.1370), (-33.6100, 151.1610),
    (-33.5310, 151.1990), (-33.4240, 151.2220), (-33.4150, 151.2930), (-33.3550, 151.3660),
    (-33.2840, 151.4020), (-33.1190, 151.4650), (-32.8950, 151.5950), (-32.8140, 151.6350),
]  # fmt: skip
M4_EAST = [
    (-33.8010, 150.8540), (-33.8100, 150.9130), (-33.8190, 150.9580), (-33.8280, 151.0020),
    (-33.8430, 151.0430), (-33.8610, 151.0820), (-33.8710, 151.1240), (-33.8880, 151.1480),
    (-33.8880, 151.1800),
]  # fmt: skip
M4_WEST = [
    (-33.8010, 150.8540), (-33.7940, 150.8060), (-33.7840, 150.7700), (-33.7840, 150.7160),
    (-33.7720, 150.6690), (-33.7610, 150.6480),
]  # fmt: skip
M7_AND_M5 = [
    *M7_AND_HUME_MOTORWAY[:5], (-33.9480, 150.8900), (-33.9380, 150.9270), (-33.9480, 150.9700),
    (-33.9410, 151.0140), (-33.9430, 151.0570), (-33.9370, 151.1020),
]  # fmt: skip

HIGHWAYS = [M7_AND_HUME_MOTORWAY, M2_AND_PACIFIC_MOTORWAY]
METRO_ROADS = [M4_EAST, M7_AND_M5, M4_WEST, M2_AND_PACIFIC_MOTORWAY[:6]]


class RoadPosition(NamedTuple):
    lat: float
    lng: float
    heading_deg: float


def get_road_position(road: list[Waypoint], distance_km: float) -> RoadPosition:
    """Return the position after `distance_km` of driving to the end of `road` and back, forever."""
    legs = list(pairwise([*road, *road[-2::-1]]))
    remaining_km = distance_km % sum(hypot(*_measure_leg(*leg)) for leg in legs)
    for start, end in legs:
        east_km, north_km = _measure_leg(start, end)
        length_km = hypot(east_km, north_km)
        if remaining_km <= length_km:
            break
        remaining_km -= length_km
    fraction = remaining_km / length_km
    return RoadPosition(
        lat=start[0] + (end[0] - start[0]) * fraction,
        lng=start[1] + (end[1] - start[1]) * fraction,
        heading_deg=round(degrees(atan2(east_km, north_km))) % 360,
    )


def _measure_leg(start: Waypoint, end: Waypoint) -> tuple[float, float]:
    """Return the kilometres east and north."""
    east_km = (end[1] - start[1]) * KM_PER_DEGREE * cos(radians(start[0]))
    return east_km, (end[0] - start[0]) * KM_PER_DEGREE
