from sqlalchemy import func

from haulbook.core.context import Context
from haulbook.core.pagination import fetch_page
from haulbook.core.scoping import select_visible
from haulbook.drivers import schemas
from haulbook.shifts.models import Shift, ShiftStatus
from haulbook.users.models import Role, User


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
