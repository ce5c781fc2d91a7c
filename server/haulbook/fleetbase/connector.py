from haulbook.core.resources import Resources
from haulbook.fleetbase.client import FleetbaseClient
from haulbook.fleetbase.delivery_results import send_delivery_result
from haulbook.fleetbase.schemas import Record
from haulbook.fleetbase.work_orders import send_defect
from haulbook.integrations.endpoint import ClaimedEvent, Endpoint
from haulbook.integrations.models import EventType


def deliver_event(resources: Resources, endpoint: Endpoint, event: ClaimedEvent) -> None:
    client = FleetbaseClient(resources, endpoint)
    if event.type is EventType.STOP_COMPLETED:
        send_delivery_result(client, event.subject_id)
    elif event.type is EventType.DEFECT_UPDATED:
        send_defect(client, event.subject_id)


def check_connection(resources: Resources, endpoint: Endpoint) -> None:
    client = FleetbaseClient(resources, endpoint)
    client.send_request("GET", "/orders", list[Record], query={"limit": 1})
