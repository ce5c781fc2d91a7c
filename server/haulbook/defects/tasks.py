from haulbook.core.jobs import run_for_each_operator
from haulbook.core.resources import Resources
from haulbook.defects.sign_off import expire_deferrals


def reopen_overdue_deferrals(resources: Resources) -> None:
    run_for_each_operator(resources, expire_deferrals)
