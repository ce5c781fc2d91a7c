"""Defects and odometers out."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import joinedload

from haulbook.core.context import Context
from haulbook.core.pagination import PageQuery, fetch_page
from haulbook.core.scoping import get_visible, select_visible
from haulbook.defects.models import UNRESOLVED_DEFECT_STATUSES, Defect
from haulbook.integration_api.schemas import ExternalDefect, ExternalVehicle
from haulbook.vehicles.models import Vehicle


def list_unresolved_defects(
    context: Context, query: PageQuery
) -> tuple[Sequence[Defect], str | None]:
    statement = (
        select_visible(context, Defect)
        .where(Defect.status.in_(UNRESOLVED_DEFECT_STATUSES))
        .options(joinedload(Defect.vehicle))
    )
    return fetch_page(context.session, statement, query, sort_key=[Defect.reported_at, Defect.id])


def get_defect(context: Context, defect_id: UUID) -> ExternalDefect:
    return ExternalDefect.model_validate(get_visible(context, Defect, defect_id))


def get_vehicle(context: Context, vehicle_id: UUID) -> ExternalVehicle:
    return ExternalVehicle.model_validate(get_visible(context, Vehicle, vehicle_id))
