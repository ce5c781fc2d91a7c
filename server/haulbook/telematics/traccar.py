"""Applies what Traccar forwards. docs/integrations/traccar.md describes the set-up."""

from datetime import datetime, timedelta

from pydantic.alias_generators import to_snake

from haulbook.alerts.models import AlertSeverity
from haulbook.core.context import Context
from haulbook.core.schemas import MAX_YEAR, MIN_YEAR
from haulbook.integrations.models import Integration, Scope
from haulbook.telematics.camera_events import record_camera_event
from haulbook.telematics.devices import (
    find_vehicles,
    report_implausible_odometers,
    report_unknown_devices,
)
from haulbook.telematics.odometers import OdometerReading, apply_odometer_readings
from haulbook.telematics.schemas import CameraEventDetails
from haulbook.telematics.traccar_schemas import (
    TraccarDevice,
    TraccarEventForward,
    TraccarPosition,
    TraccarPositionForward,
)
from haulbook.tracking.models import PingSource
from haulbook.tracking.schemas import Ping
from haulbook.tracking.service import store_pings
from haulbook.vehicles.models import Vehicle

KMH_PER_KNOT = 1.852
MAX_SPEED_KNOTS = 1_000
METRES_PER_KM = 1_000
MAX_ALARM_LENGTH = 100
# Traccar gives a message that has no fix the previous one, however old, with its fixTime.
MAX_ALARM_FIX_AGE = timedelta(minutes=5)

# The keys are Traccar's Position.ALARM_* values. Any other alarm is information.
ALARMS = {
    "accident": ("Possible crash", AlertSeverity.CRITICAL),
    "fallDown": ("Possible fall or rollover", AlertSeverity.CRITICAL),
    "fatigueDriving": ("Signs of fatigue", AlertSeverity.CRITICAL),
    "sos": ("SOS button pressed", AlertSeverity.CRITICAL),
    "fault": ("Fault reported", AlertSeverity.WARN),
    "fuelLeak": ("Possible fuel leak", AlertSeverity.WARN),
    "general": ("General alarm", AlertSeverity.WARN),
    "gpsAntennaCut": ("GPS antenna cut", AlertSeverity.WARN),
    "hardAcceleration": ("Harsh acceleration", AlertSeverity.WARN),
    "hardBraking": ("Harsh braking", AlertSeverity.WARN),
    "hardCornering": ("Harsh cornering", AlertSeverity.WARN),
    "jamming": ("Signal jamming", AlertSeverity.WARN),
    "laneChange": ("Sudden lane change", AlertSeverity.WARN),
    "overspeed": ("Speeding", AlertSeverity.WARN),
    "powerCut": ("Tracker power cut", AlertSeverity.WARN),
    "removing": ("Tracker removed", AlertSeverity.WARN),
    "tampering": ("Tracker tampered with", AlertSeverity.WARN),
    "temperature": ("Temperature alarm", AlertSeverity.WARN),
    "tow": ("Being towed", AlertSeverity.WARN),
}


def record_position_forward(
    context: Context, integration: Integration, forward: TraccarPositionForward
) -> bool:
    """Return whether the vehicle's latest position changed."""
    vehicle = _find_vehicle(context, integration, forward.device)
    if vehicle is None:
        return False
    position = forward.position
    if Scope.CAMERAS in integration.scopes:
        for alarm in _split_alarms(position.attributes.alarm):
            details = _build_event(context, vehicle, alarm, position.device_time, position)
            record_camera_event(context, integration, vehicle, details)

    implausible_vehicles = apply_odometer_readings(context, _list_readings(vehicle, position))
    ping = _build_ping(vehicle, position)
    has_moved = store_pings(context, [ping] if ping else [], source=PingSource.TELEMATICS)
    if implausible_vehicles:
        report_implausible_odometers(context, integration, implausible_vehicles)
    return has_moved


def record_event_forward(
    context: Context, integration: Integration, forward: TraccarEventForward
) -> None:
    event = forward.event
    if event.type != "alarm":
        return
    if vehicle := _find_vehicle(context, integration, forward.device):
        for alarm in _split_alarms(event.attributes.alarm):
            details = _build_event(context, vehicle, alarm, event.event_time, forward.position)
            record_camera_event(context, integration, vehicle, details)


def _find_vehicle(
    context: Context, integration: Integration, device: TraccarDevice
) -> Vehicle | None:
    """An unknown device is not refused, because Traccar would retry each of its positions."""
    vehicle = find_vehicles(context, [device.unique_id]).get(device.unique_id)
    if vehicle is None:
        report_unknown_devices(context, integration, [device.unique_id])
    return vehicle


def _split_alarms(alarms: str | None) -> list[str]:
    return [
        alarm.strip()[:MAX_ALARM_LENGTH] for alarm in (alarms or "").split(",") if alarm.strip()
    ]


def _has_plausible_year(instant: datetime) -> bool:
    # Exclusive, because conversion to UTC can change the year.
    return MIN_YEAR < instant.year < MAX_YEAR


def _list_readings(vehicle: Vehicle, position: TraccarPosition) -> list[OdometerReading]:
    odometer_m = position.attributes.odometer
    if odometer_m is None:
        return []
    return [OdometerReading(vehicle, int(odometer_m / METRES_PER_KM), position.device_time)]


def _build_ping(vehicle: Vehicle, position: TraccarPosition) -> Ping | None:
    if not position.valid or position.outdated or not _has_plausible_year(position.fix_time):
        return None
    has_speed = 0 <= position.speed <= MAX_SPEED_KNOTS
    return Ping(
        vehicle_id=vehicle.id,
        ts=position.fix_time,
        lat=position.latitude,
        lng=position.longitude,
        speed_kmh=round(position.speed * KMH_PER_KNOT, 1) if has_speed else None,
        heading_deg=position.course % 360,
        accuracy_m=position.accuracy if position.accuracy > 0 else None,
    )


def _build_event(
    context: Context,
    vehicle: Vehicle,
    alarm: str,
    device_time: datetime,
    position: TraccarPosition | None,
) -> CameraEventDetails:
    default_title = f"{to_snake(alarm).replace('_', ' ').capitalize()} alarm"
    title, severity = ALARMS.get(alarm, (default_title, AlertSeverity.INFO))
    ping, address = None, None
    if position and device_time - position.fix_time <= MAX_ALARM_FIX_AGE:
        ping, address = _build_ping(vehicle, position), position.address
    return CameraEventDetails(
        # Both forwards give the same value: an alarm's eventTime is its position's deviceTime.
        # Ids cannot be used, because Traccar forwards a position before it has one.
        reference=f"{vehicle.id}:{device_time.timestamp():.0f}:{alarm}",
        title=title,
        severity=severity,
        occurred_at=device_time if _has_plausible_year(device_time) else context.now,
        description=f"Near {address}" if ping and address else None,
        lat=ping.lat if ping else None,
        lng=ping.lng if ping else None,
        speed_kmh=ping.speed_kmh if ping else None,
    )
