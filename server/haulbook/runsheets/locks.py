"""The row lock on a shift serialises every write to its run-sheet and stops."""

from uuid import UUID

from haulbook.core.context import Context
from haulbook.core.errors import NotFoundError
from haulbook.core.scoping import select_operator_rows
from haulbook.runsheets.models import Stop
from haulbook.shifts.models import Shift


def lock_shift(context: Context, shift_id: UUID) -> Shift:
    shift = context.session.scalar(
        select_operator_rows(context, Shift)
        .where(Shift.id == shift_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    if shift is None:
        raise NotFoundError("Shift", shift_id)
    return shift


def lock_stop(context: Context, stop_id: UUID) -> tuple[Shift, Stop]:
    """Lock the stop's shift, and only then read the stop, which may be a removed one."""
    statement = select_operator_rows(context, Stop).where(Stop.id == stop_id)
    shift_id = context.session.scalar(statement.with_only_columns(Stop.run_sheet_id))
    if shift_id is None:
        raise NotFoundError("Stop", stop_id)
    shift = lock_shift(context, shift_id)
    return shift, context.session.scalars(statement.execution_options(populate_existing=True)).one()
