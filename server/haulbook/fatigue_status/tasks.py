from haulbook.core.resources import Resources


def scan_fatigue(resources: Resources) -> None:
    pass
