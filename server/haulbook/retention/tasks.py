from haulbook.core.resources import Resources


def delete_expired_records(resources: Resources) -> None:
    pass
