from haulbook.audit.service import record_audit_entry
from haulbook.checklists.service import create_default_checklists
from haulbook.core.context import Context, Transaction
from haulbook.core.models import JsonObject
from haulbook.events.service import queue_all_drivers_change, queue_change
from haulbook.operators.models import Operator
from haulbook.operators.schemas import OperatorCreate, OperatorUpdate
from haulbook.readiness.count_cache import invalidate_period_counts


def create_operator(transaction: Transaction, details: OperatorCreate) -> Operator:
    operator = Operator(**details.model_dump(), created_at=transaction.now)
    transaction.session.add(operator)
    transaction.session.flush()
    create_default_checklists(transaction.bind_operator(operator))
    return operator


def update_operator(context: Context, update: OperatorUpdate) -> Operator:
    operator = context.operator
    details = _describe_changes(operator, update)
    if not details:
        return operator
    if update.timezone != operator.timezone:
        invalidate_period_counts(context)
    operator.name = update.name
    operator.timezone = update.timezone
    operator.office_phone = update.office_phone
    operator.depot_address = update.depot_address
    operator.depot_lat = update.depot_lat
    operator.depot_lng = update.depot_lng
    record_audit_entry(context, "operator.updated", operator, details=details)
    # Phones hold these settings in their signed-in user, which they reload on "users".
    queue_change(context, "operator", "users", "today")
    queue_all_drivers_change(context, "users", "driverOverview")
    return operator


def _describe_changes(operator: Operator, update: OperatorUpdate) -> JsonObject:
    details: JsonObject = {}
    if update.name != operator.name:
        details |= {"fromName": operator.name, "toName": update.name}
    if update.timezone != operator.timezone:
        details |= {"fromTimeZone": operator.timezone, "toTimeZone": update.timezone}
    # These can be a person's own mobile and home, which the audit log could never erase.
    is_changed_by_field = {
        "officePhone": update.office_phone != operator.office_phone,
        "depot": _get_depot(update) != _get_depot(operator),
    }
    if any(is_changed_by_field.values()):
        details["fields"] = [name for name, is_changed in is_changed_by_field.items() if is_changed]
    return details


def _get_depot(source: Operator | OperatorUpdate) -> tuple[str | None, float | None, float | None]:
    return source.depot_address, source.depot_lat, source.depot_lng
