from uuid import UUID

from sqlalchemy import func

from haulbook.core.context import Context
from haulbook.core.pagination import fetch_page
from haulbook.core.scoping import get_visible, select_visible
from haulbook.drivers import schemas
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.shifts.queries import select_shifts
from haulbook.users.models import Role, User

RECENT_SHIFT_COUNT = 5


def list_drivers(context: Context, query: schemas.DriverQuery) -> schemas.DriverPage:
    """List active drivers by name."""
    on_shift_ids = set(
        context.session.scalars(
            select_visible(context, Shift)
            .where(Shift.status == ShiftStatus.ACTIVE)
            .with_only_columns(Shift.driver_id)
        )
    )
    statement = select_visible(context, User).where(User.role == Role.DRIVER, User.active)
    if query.search:
        description = func.concat_ws(" ", User.name, User.licence_no)
        statement = statement.where(description.icontains(query.search, autoescape=True))
    if query.is_on_shift is not None:
        is_on_shift = User.id.in_(on_shift_ids)
        statement = statement.where(is_on_shift if query.is_on_shift else ~is_on_shift)

    drivers, cursor = fetch_page(context.session, statement, query, sort_key=[User.name, User.id])
    items = [
        schemas.DriverSummary(
            **dict(schemas.DriverProfile.model_validate(driver)),
            is_on_shift=driver.id in on_shift_ids,
        )
        for driver in drivers
    ]
    return schemas.DriverPage(items=items, next_cursor=cursor)


def get_driver(context: Context, driver_id: UUID) -> User:
    """Return any user, because a former driver's records still link to them."""
    return get_visible(context, User, driver_id)


def get_driver_shifts(context: Context, driver_id: UUID) -> schemas.DriverShifts:
    shifts = select_shifts(context).where(Shift.driver_id == get_driver(context, driver_id).id)
    active = shifts.where(Shift.status == ShiftStatus.ACTIVE).order_by(Shift.started_at.desc())
    planned = shifts.where(Shift.status == ShiftStatus.PLANNED, Shift.planned_end > context.now)
    closed = shifts.where(Shift.closed_at.is_not(None)).order_by(Shift.closed_at.desc())
    return schemas.DriverShifts.model_validate(
        {
            "current": context.session.scalar(active.limit(1)),
            "next": context.session.scalar(planned.order_by(Shift.planned_end).limit(1)),
            "recent": context.session.scalars(closed.limit(RECENT_SHIFT_COUNT)).all(),
        }
    )
