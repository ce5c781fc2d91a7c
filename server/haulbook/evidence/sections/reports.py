from collections.abc import Iterator

from sqlalchemy.orm import joinedload

from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.evidence.records import BATCH_SIZE, Record, Section, Week, format_code, format_instant
from haulbook.reports.models import Report, ReportStatus


def iterate_reports(context: Context, week: Week) -> Iterator[Record]:
    time_zone = context.operator.timezone
    statement = (
        select_visible(context, Report)
        .where(Report.occurred_at >= week.start, Report.occurred_at < week.end)
        .order_by(Report.occurred_at, Report.id)
        .options(joinedload(Report.vehicle), joinedload(Report.driver))
        .execution_options(yield_per=BATCH_SIZE)
    )
    for report in context.session.scalars(statement):
        report_type = format_code(report.type)
        occurred_at = format_instant(report.occurred_at, time_zone)
        yield Record(
            id=str(report.id),
            title=f"{report.vehicle.rego} · {report_type} · {occurred_at}",
            status=format_code(report.status),
            tone="warning" if report.status is ReportStatus.OPEN else "neutral",
            fields={
                "Type": report_type,
                "Vehicle": report.vehicle.rego,
                "Driver": report.driver.name,
                "Time": occurred_at,
                "Description": report.description,
                "Location": report.location,
                "Latitude": report.lat,
                "Longitude": report.lng,
                "Notice number": report.notice_no,
                "Amount (AUD)": report.amount,
                "Reviewed": format_instant(report.reviewed_at, time_zone),
                "Reviewed by": report.reviewed_by_name,
                "Review note": report.review_note,
                "Closed": format_instant(report.closed_at, time_zone),
                "Closed by": report.closed_by_name,
                "Closing note": report.close_note,
            },
            photos=[(report_type, photo_id) for photo_id in report.photo_ids],
        )


REPORTS = Section(
    name="reports",
    title="Reports",
    description="Incidents, infringements and damage, with photos and each review.",
    iterate_records=iterate_reports,
)
