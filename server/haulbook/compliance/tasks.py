from haulbook.core.resources import Resources


def scan_compliance(resources: Resources) -> None:
    pass
