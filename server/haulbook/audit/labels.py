from haulbook.alerts.models import Alert
from haulbook.checklists.models import Checklist
from haulbook.core.context import Context
from haulbook.core.models import Model
from haulbook.defects.models import Defect
from haulbook.evidence.models import EvidenceExport
from haulbook.integrations.models import Integration
from haulbook.operators.models import Operator
from haulbook.pay.models import PayRate
from haulbook.runsheets.models import Stop
from haulbook.sites.models import Site
from haulbook.users.models import User
from haulbook.vehicles.models import Vehicle


def get_subject_label(context: Context, subject: Model) -> str | None:
    """Return the name by which people know `subject`, or else the name of its driver or vehicle."""
    match subject:
        case Operator() | User() | Integration():
            return subject.name
        case Vehicle():
            return subject.rego
        case Defect():
            return f"{subject.item_label} on {subject.vehicle.rego}"
        case Checklist():
            return subject.vehicle_type.replace("_", " ")
        case Stop() | Site():
            return subject.site_name
        case PayRate(driver_id=None):
            return "all drivers"
        case EvidenceExport():
            return f"{subject.from_day:%d/%m/%Y} to {subject.to_day:%d/%m/%Y}"
        case Alert():
            return subject.title
    if driver_id := getattr(subject, "driver_id", None):
        return context.session.get_one(User, driver_id).name
    if vehicle_id := getattr(subject, "vehicle_id", None):
        return context.session.get_one(Vehicle, vehicle_id).rego
    return None
