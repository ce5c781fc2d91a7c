"""The fields of Fleetbase's responses that the connector reads."""

from typing import Annotated

from pydantic import (
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    StringConstraints,
)

from haulbook.core.models import JsonObject
from haulbook.core.schemas import Instant, convert_blank_to_none

CANCELLED_ORDER_STATUSES = ("canceled", "order_canceled", "expired", "failed", "returned")

# Ids become path segments and parts of a stop's reference.
PublicId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class Record(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    id: PublicId


class Point(BaseModel):
    # GeoJSON order: longitude, latitude.
    coordinates: tuple[float, float]


class Place(Record):
    name: str | None = None
    address: str | None = None
    phone: str | None = None
    location: Point | None = None
    # Only a waypoint has these.
    notes: str | None = None
    status_code: str | None = None
    time_window_start: AwareDatetime | None = None
    time_window_end: AwareDatetime | None = None


class Entity(Record):
    name: str | None = None
    destination: str | None = None
    weight: Annotated[float | None, BeforeValidator(convert_blank_to_none)] = None
    weight_unit: str | None = None


class Payload(BaseModel):
    dropoff: Place | None = None
    waypoints: list[Place] = []
    entities: list[Entity] = []


class Vehicle(Record):
    plate_number: str | None = None


class Driver(Record):
    email: str | None = None


class TrackingNumber(BaseModel):
    tracking_number: str | None = None


class DeliveryAttempt(Record):
    note: str | None = None


class Order(Record):
    status: str
    dispatched: bool = False
    started: bool = False
    notes: str | None = None
    payload: Payload
    tracking_number: TrackingNumber | None = None
    vehicle_assigned: Vehicle | None = None
    driver_assigned: Driver | None = None
    delivery_attempts: list[DeliveryAttempt] = []
    scheduled_at: Instant | None = None
    time_window_start: AwareDatetime | None = None
    time_window_end: AwareDatetime | None = None

    @property
    def is_cancelled(self) -> bool:
        return self.status in CANCELLED_ORDER_STATUSES

    @property
    def is_finished(self) -> bool:
        return self.is_cancelled or self.status == "completed"

    @property
    def places(self) -> list[Place]:
        """The waypoints and then the drop-off, each once."""
        places = {waypoint.id: waypoint for waypoint in self.payload.waypoints}
        if self.payload.dropoff:
            places.setdefault(self.payload.dropoff.id, self.payload.dropoff)
        return list(places.values())

    @property
    def plate(self) -> str | None:
        return self.vehicle_assigned.plate_number if self.vehicle_assigned else None

    @property
    def driver_email(self) -> str | None:
        return self.driver_assigned.email if self.driver_assigned else None

    @property
    def consignment_no(self) -> str | None:
        return self.tracking_number.tracking_number if self.tracking_number else None


class Proof(Record):
    # PHP writes an empty object as an empty array.
    data: JsonObject | list[object] | None = None

    @property
    def haulbook_id(self) -> str | None:
        """The id of the stop (for its signature) or photo that this server sent as this proof."""
        value = self.data.get("haulbook_id") if isinstance(self.data, dict) else None
        return value if isinstance(value, str) else None


class WorkOrder(Record):
    code: str | None = None
    status: str | None = None
    instructions: str | None = None
    assignee_name: str | None = None
