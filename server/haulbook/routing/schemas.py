from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from haulbook.core.schemas import Latitude, Longitude, RequestSchema, Schema

POLYLINE_PRECISION = 6


class Waypoint(RequestSchema):
    lat: Latitude
    lng: Longitude
    heading: int | None = None


def parse_waypoint(text: str) -> Waypoint:
    try:
        lat, lng = map(float, text.split(","))
        return Waypoint(lat=lat, lng=lng)
    except ValueError as error:
        raise ValueError(f"expected lat,lng in degrees, got {text!r}") from error


def check_coordinates(text: str) -> str:
    parse_waypoint(text)
    return text


CoordinatesText = Annotated[str, Field(max_length=64), AfterValidator(check_coordinates)]


class RouteQuery(RequestSchema):
    origin: CoordinatesText = Field(alias="from", description="lat,lng")
    destination: CoordinatesText = Field(alias="to", description="lat,lng")
    shift_id: UUID | None = Field(
        default=None, description="Selects the combination. Defaults to the caller's active shift."
    )
    heading: int | None = Field(
        default=None, ge=0, le=360, description="The direction of travel at `from`, in degrees."
    )


class RouteCombination(Schema):
    vehicle_ids: list[UUID] = Field(description="The powered vehicle first.")
    height_m: float
    width_m: float
    length_m: float
    gross_mass_kg: int


class Manoeuvre(StrEnum):
    DEPART = "depart"
    STRAIGHT = "straight"
    SLIGHT_LEFT = "slight_left"
    LEFT = "left"
    SLIGHT_RIGHT = "slight_right"
    RIGHT = "right"
    U_TURN = "u_turn"
    MERGE = "merge"
    ROUNDABOUT = "roundabout"
    FERRY = "ferry"
    ARRIVE = "arrive"


class RouteStep(Schema):
    manoeuvre: Manoeuvre
    instruction: str
    spoken_instruction: str
    street_name: str | None
    point_index: int = Field(description="The polyline's point at which the manoeuvre happens.")
    duration_seconds: float = Field(description="From this manoeuvre to the next.")


class Directions(Schema):
    polyline: str = Field(description="An encoded polyline of precision 6.")
    distance_km: float
    duration_seconds: float
    steps: list[RouteStep]


class TruckRoute(Directions):
    combination: RouteCombination = Field(description="What the route was computed for.")
