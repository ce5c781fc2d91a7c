from haulbook.core.resources import Resources


def poll_fleetbase(resources: Resources) -> None:
    pass
