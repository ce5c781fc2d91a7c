from haulbook.core.resources import Resources


def delete_old_pings(resources: Resources) -> None:
    pass
