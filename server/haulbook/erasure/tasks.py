from haulbook.core.resources import Resources


def erase_deleted_users(resources: Resources) -> None:
    pass
