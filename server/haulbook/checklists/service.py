from collections.abc import Sequence

from sqlalchemy.dialects.postgresql import distinct_on

from haulbook.checklists.defaults import get_default_items
from haulbook.checklists.models import Checklist
from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.vehicles.models import VehicleType


def create_default_checklists(context: Context) -> None:
    context.session.add_all(
        Checklist(
            operator_id=context.operator.id,
            vehicle_type=vehicle_type,
            version=1,
            items=[item.model_dump() for item in get_default_items(vehicle_type)],
            created_at=context.now,
        )
        for vehicle_type in VehicleType
    )


def list_current_checklists(context: Context) -> Sequence[Checklist]:
    return context.session.scalars(
        select_visible(context, Checklist)
        .ext(distinct_on(Checklist.vehicle_type))
        .order_by(Checklist.vehicle_type, Checklist.version.desc())
    ).all()


def find_item_label(context: Context, vehicle_type: VehicleType, code: str) -> str | None:
    """Return the label of item `code` from the newest version that has it."""
    checklist = context.session.scalar(
        select_visible(context, Checklist)
        .where(Checklist.vehicle_type == vehicle_type, Checklist.items.contains([{"code": code}]))
        .order_by(Checklist.version.desc())
        .limit(1)
    )
    if checklist is None:
        return None
    return next(str(item["label"]) for item in checklist.items if item["code"] == code)
