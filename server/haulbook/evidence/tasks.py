from haulbook.core.resources import Resources


def build_pending_exports(resources: Resources) -> None:
    pass
