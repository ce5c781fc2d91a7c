from dataclasses import dataclass
from datetime import timedelta

from dev.server.seed.demo import Demo
from dev.server.sites import METRO_SITES
from haulbook.alerts.models import AlertSeverity
from haulbook.core.context import Context, open_operator_context, open_user_context
from haulbook.core.scoping import get_visible
from haulbook.integrations.models import Integration, IntegrationKind, Scope
from haulbook.integrations.schemas import IntegrationInput
from haulbook.integrations.service import create_integration, issue_api_key, record_success
from haulbook.telematics.camera_events import record_camera_event
from haulbook.telematics.schemas import CameraEventDetails
from haulbook.vehicles.models import Vehicle
from haulbook.vehicles.service import lock_vehicles

FIRST_TELEMATICS_ID = 356_307_042_441_001
CAMERA_DRIVER_NAME = "Tom Walker"


@dataclass(frozen=True)
class DemoCameraEvent:
    # Into the driver's latest closed shift.
    minutes: int
    title: str
    severity: AlertSeverity
    speed_kmh: int
    description: str | None = None


CAMERA_EVENTS = [
    DemoCameraEvent(131, "Following too closely", AlertSeverity.INFO, 78),
    DemoCameraEvent(137, "Lane departure", AlertSeverity.INFO, 74),
    DemoCameraEvent(
        142,
        "Harsh braking",
        AlertSeverity.WARN,
        71,
        "Slowed from 71 to 18 km/h in 4 seconds behind a car. Clip 20418 is in the camera portal.",
    ),
]


def seed_integrations(demo: Demo) -> None:
    with open_user_context(demo.resources, demo.admin_id, now=demo.now) as context:
        _assign_telematics_ids(context, demo)
        _add_integration(
            context, IntegrationKind.TRACCAR, "Traccar", [Scope.TELEMATICS, Scope.CAMERAS]
        )
        cameras = _add_integration(context, IntegrationKind.API, "Dash cameras", [Scope.CAMERAS])
        cameras_id = cameras.id

    driver = next(each for each in demo.drivers if each.profile.name == CAMERA_DRIVER_NAME)
    shift = [each for each in driver.shifts if each.closed_at][-1]
    for index, event in enumerate(CAMERA_EVENTS):
        details = CameraEventDetails(
            reference=f"demo-{index}",
            title=event.title,
            severity=event.severity,
            occurred_at=shift.planned_start + timedelta(minutes=event.minutes),
            description=event.description,
            lat=METRO_SITES[3].lat,
            lng=METRO_SITES[3].lng,
            speed_kmh=event.speed_kmh,
        )
        now = details.occurred_at
        with open_operator_context(demo.resources, demo.operator_id, now=now) as context:
            integration = get_visible(context, Integration, cameras_id)
            vehicle = get_visible(context, Vehicle, driver.vehicles[0].id)
            record_camera_event(context, integration, vehicle, details)


def _assign_telematics_ids(context: Context, demo: Demo) -> None:
    vehicles = lock_vehicles(context, [vehicle.id for vehicle in demo.vehicles_by_rego.values()])
    for index, vehicle in enumerate(each for each in vehicles if each.is_powered):
        vehicle.telematics_id = str(FIRST_TELEMATICS_ID + index)


def _add_integration(
    context: Context, kind: IntegrationKind, name: str, scopes: list[Scope]
) -> Integration:
    """It has no webhook address, so the demo calls no other system."""
    details = IntegrationInput(kind=kind, name=name, scopes=scopes, is_enabled=True)
    integration = create_integration(context, details)
    issue_api_key(context, integration.id)
    record_success(context, integration)
    return integration
