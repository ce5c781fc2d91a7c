from haulbook.alerts.schemas import Alert
from haulbook.checklists.schemas import Checklist
from haulbook.core.schemas import Schema
from haulbook.defects.schemas import KnownDefect
from haulbook.inspections.schemas import InspectionSummary
from haulbook.shifts.schemas import Shift
from haulbook.vehicles.schemas import VehicleSummary


class DriverOverview(Schema):
    """Everything that a driver's phone needs to work offline."""

    shifts: list[Shift]
    vehicles: list[VehicleSummary]
    checklists: list[Checklist]
    defects: list[KnownDefect]
    inspections: list[InspectionSummary]
    alerts: list[Alert]
