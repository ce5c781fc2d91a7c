from haulbook.core.resources import Resources
from haulbook.integrations.endpoint import ClaimedEvent, Endpoint


def deliver_event(resources: Resources, endpoint: Endpoint, event: ClaimedEvent) -> None:
    raise NotImplementedError


def check_connection(resources: Resources, endpoint: Endpoint) -> None:
    raise NotImplementedError
