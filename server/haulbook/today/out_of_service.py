from collections import defaultdict
from uuid import UUID

from sqlalchemy.orm import contains_eager

from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.defects.models import Defect, DefectEvent, DefectSeverity, DefectStatus
from haulbook.shifts.queries import list_upcoming_shifts_by_vehicle
from haulbook.today.schemas import OutOfServiceVehicle
from haulbook.vehicles.models import Vehicle


def list_out_of_service_vehicles(context: Context) -> list[OutOfServiceVehicle]:
    defects = context.session.scalars(
        select_visible(context, Defect)
        .join(Defect.vehicle)
        .options(contains_eager(Defect.vehicle))
        .where(Defect.status == DefectStatus.OPEN, Defect.severity == DefectSeverity.MAJOR)
        .where(Vehicle.archived_at.is_(None))
        .order_by(Defect.out_of_service_since)
    ).all()
    defects_by_vehicle = defaultdict(list)
    for defect in defects:
        defects_by_vehicle[defect.vehicle_id].append(defect)
    affected_shifts = list_upcoming_shifts_by_vehicle(context, defects_by_vehicle.keys())
    inspection_ids = _get_latest_inspection_ids(context, [defect.id for defect in defects])

    return [
        OutOfServiceVehicle.model_validate(
            {
                "vehicle": oldest.vehicle,
                "since": oldest.out_of_service_since,
                "defect_id": oldest.id,
                "item_code": oldest.item_code,
                "item_label": oldest.item_label,
                "note": oldest.note,
                "inspection_id": inspection_ids.get(oldest.id),
                "major_defect_count": 1 + len(others),
                "affected_shifts": affected_shifts[oldest.vehicle_id],
            }
        )
        for oldest, *others in defects_by_vehicle.values()
    ]


def _get_latest_inspection_ids(context: Context, defect_ids: list[UUID]) -> dict[UUID, UUID]:
    rows = context.session.execute(
        select_visible(context, DefectEvent)
        .where(DefectEvent.defect_id.in_(defect_ids), DefectEvent.inspection_id.is_not(None))
        .where(DefectEvent.severity == DefectSeverity.MAJOR)
        .order_by(DefectEvent.occurred_at)
        .with_only_columns(DefectEvent.defect_id, DefectEvent.inspection_id)
    )
    return {row.defect_id: row.inspection_id for row in rows}
