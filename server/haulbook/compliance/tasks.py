from haulbook.compliance.scans import refresh_due_licence_alerts, refresh_due_vehicle_alerts
from haulbook.core.context import Context
from haulbook.core.jobs import run_for_each_operator
from haulbook.core.resources import Resources


def scan_compliance(resources: Resources) -> None:
    """Refresh the licence, rego and service alerts that the passing of time changes."""
    run_for_each_operator(resources, scan_operator)


def scan_operator(context: Context) -> None:
    refresh_due_licence_alerts(context)
    refresh_due_vehicle_alerts(context)
