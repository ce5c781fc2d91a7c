from uuid import uuid4

from haulbook.audit.service import record_audit_entry
from haulbook.checklists.defaults import get_default_items
from haulbook.checklists.models import Checklist
from haulbook.checklists.schemas import ChecklistDraft, ChecklistItemDraft
from haulbook.core.context import Context
from haulbook.core.errors import ConflictError, InvalidInputError
from haulbook.core.models import JsonObject
from haulbook.core.scoping import select_visible
from haulbook.events.service import queue_all_drivers_change, queue_change
from haulbook.vehicles.models import VehicleType


def publish_checklist(context: Context, draft: ChecklistDraft) -> Checklist:
    """Store `draft` as the next version, or return the current version if nothing differs."""
    current = _lock_current_checklist(context, draft.vehicle_type)
    if draft.base_version != current.version:
        raise ConflictError(
            "checklist_outdated", f"baseVersion must be {current.version}, got {draft.base_version}"
        )
    _check_codes(draft, current)
    _check_required_items(draft)
    items = [_build_item(item) for item in draft.items]
    if items == current.items:
        return current

    checklist = Checklist(
        operator_id=context.operator.id,
        vehicle_type=draft.vehicle_type,
        version=current.version + 1,
        items=items,
        created_at=context.now,
    )
    context.session.add(checklist)
    context.session.flush()
    details = _describe_changes(current, checklist)
    record_audit_entry(context, "checklist.published", checklist, details=details)
    queue_change(context, "checklists")
    queue_all_drivers_change(context, "driverOverview")
    return checklist


def _lock_current_checklist(context: Context, vehicle_type: VehicleType) -> Checklist:
    versions = select_visible(context, Checklist).where(Checklist.vehicle_type == vehicle_type)
    # Version 1 is the lock, because the newest row changes while a second publisher waits.
    context.session.execute(versions.where(Checklist.version == 1).with_for_update(key_share=True))
    return context.session.scalars(versions.order_by(Checklist.version.desc()).limit(1)).one()


def _check_codes(draft: ChecklistDraft, current: Checklist) -> None:
    current_codes = {item["code"] for item in current.items}
    for item in draft.items:
        if item.code and item.code not in current_codes:
            raise InvalidInputError(
                "checklist_item_unknown", f"code {item.code!r} is not in version {current.version}"
            )


def _check_required_items(draft: ChecklistDraft) -> None:
    # Renaming is refused too, because it would remove the check while keeping its code.
    labels_by_code = {item.code: item.label for item in draft.items}
    for item in get_default_items(draft.vehicle_type):
        if labels_by_code.get(item.code) != item.label:
            raise InvalidInputError(
                "checklist_item_required",
                f"items must include code {item.code!r} with label {item.label!r}",
            )


def _build_item(item: ChecklistItemDraft) -> JsonObject:
    # Defects merge by code, so a new item must never receive the code of a removed one.
    return item.model_dump() | {"code": item.code or f"custom_{uuid4().hex}"}


def _describe_changes(previous: Checklist, current: Checklist) -> JsonObject:
    before = {item["code"]: item for item in previous.items}
    after = {item["code"]: item for item in current.items}
    kept_codes = [code for code in after if code in before]
    changes = {
        "fromVersion": previous.version,
        "toVersion": current.version,
        "added": [item["label"] for code, item in after.items() if code not in before],
        "removed": [item["label"] for code, item in before.items() if code not in after],
        "reworded": [after[code]["label"] for code in kept_codes if after[code] != before[code]],
        "reordered": kept_codes != [code for code in before if code in after],
    }
    return {name: change for name, change in changes.items() if change}
