from sqlalchemy import func

from haulbook.core.clock import get_local_date
from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.runsheets.models import Stop, StopStatus
from haulbook.runsheets.queries import IS_LISTED, build_day_criterion
from haulbook.shifts.models import Shift
from haulbook.today.schemas import FailedStop, TodayDeliveries
from haulbook.users.models import User


def summarize_deliveries(context: Context) -> TodayDeliveries:
    """Total the run-sheets that `GET /runsheets` lists for today, without loading their stops."""
    today = get_local_date(context.now, context.user.time_zone)
    shift_ids = (
        select_visible(context, Shift)
        .where(build_day_criterion(context, today), IS_LISTED)
        .with_only_columns(Shift.id)
        .correlate(None)
    )
    stops = select_visible(context, Stop).where(
        Stop.run_sheet_id.in_(shift_ids), Stop.seq.is_not(None)
    )
    is_failed = Stop.status == StopStatus.FAILED
    run_sheet_count, stop_count, delivered_count, failed_count = context.session.execute(
        stops.with_only_columns(
            func.count(Stop.run_sheet_id.distinct()),
            func.count(),
            func.count().filter(Stop.status == StopStatus.DELIVERED),
            func.count().filter(is_failed),
        )
    ).one()
    latest_failure = context.session.execute(
        stops.join(Shift, Shift.id == Stop.run_sheet_id)
        .join(Shift.driver)
        .where(is_failed)
        .with_only_columns(
            Shift.id.label("shift_id"), Stop.site_name, User.name.label("driver_name")
        )
        .order_by(Stop.failed_at.desc())
        .limit(1)
    ).first()
    return TodayDeliveries(
        run_sheet_count=run_sheet_count,
        stop_count=stop_count,
        delivered_count=delivered_count,
        failed_count=failed_count,
        latest_failure=FailedStop.model_validate(latest_failure) if latest_failure else None,
    )
