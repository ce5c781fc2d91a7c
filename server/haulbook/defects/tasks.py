from haulbook.core.resources import Resources


def reopen_overdue_deferrals(resources: Resources) -> None:
    pass
