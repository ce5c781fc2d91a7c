"""The fields that Haulbook reads from Traccar's PositionData and EventData."""

from pydantic import AwareDatetime, Field

from haulbook.core.schemas import Latitude, Longitude, RequestSchema, ShortText


class TraccarDevice(RequestSchema):
    unique_id: ShortText = Field(description="The vehicle's telematics id.")


class TraccarAttributes(RequestSchema):
    alarm: str | None = Field(default=None, max_length=1_000, description="Comma-separated.")
    odometer: float | None = Field(default=None, description="Metres.")


class TraccarPosition(RequestSchema):
    # Not Instant: a device with no fix yet has the GPS epoch, 1980, and may still carry an alarm.
    device_time: AwareDatetime
    fix_time: AwareDatetime
    valid: bool
    outdated: bool = Field(default=False, description="A copied fix. Not sent by every version.")
    latitude: Latitude
    longitude: Longitude
    speed: float = Field(default=0, description="Knots.")
    course: float = 0
    accuracy: float = Field(default=0, description="Metres; 0 when unknown.")
    address: str | None = Field(default=None, max_length=1_000)
    attributes: TraccarAttributes = TraccarAttributes()


class TraccarEvent(RequestSchema):
    type: str
    event_time: AwareDatetime
    attributes: TraccarAttributes = TraccarAttributes()


class TraccarPositionForward(RequestSchema):
    position: TraccarPosition
    device: TraccarDevice


class TraccarEventForward(RequestSchema):
    event: TraccarEvent
    position: TraccarPosition | None = None
    device: TraccarDevice
