from collections.abc import Iterator

from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.evidence.records import Record, Section, Tone, Week, format_day, format_instant
from haulbook.service_records.models import ServiceRecord
from haulbook.vehicles.models import Vehicle

ON_TIME_BADGES: dict[bool | None, tuple[str, Tone]] = {
    True: ("On time", "success"),
    False: ("Late", "warning"),
    None: ("Unscheduled", "neutral"),
}


def iterate_services(context: Context, week: Week) -> Iterator[Record]:
    statement = (
        select_visible(context, ServiceRecord)
        .add_columns(Vehicle.rego)
        .join(Vehicle, Vehicle.id == ServiceRecord.vehicle_id)
        .where(ServiceRecord.date.between(week.from_day, week.to_day))
        .order_by(ServiceRecord.serviced_at, ServiceRecord.id)
    )
    for service, rego in context.session.execute(statement):
        status, tone = ON_TIME_BADGES[service.is_on_time]
        yield Record(
            id=str(service.id),
            title=f"{rego} · {format_day(service.date)}",
            status=status,
            tone=tone,
            fields={
                "Vehicle": rego,
                "Date": format_day(service.date),
                "Odometer (km)": service.odometer_km,
                "Work": service.work,
                "Provider": service.provider,
                "Cost (AUD)": service.cost,
                "Was due on": format_day(service.due_date),
                "Was due at (km)": service.due_km,
                "Next due on": format_day(service.next_service_date),
                "Next due at (km)": service.next_service_km,
                "Recorded by": service.recorded_by_name,
                "Corrected": format_instant(service.corrected_at, context.operator.timezone),
            },
        )


SERVICES = Section(
    name="services",
    title="Services",
    description="Each service, with the date and distance at which it was due.",
    iterate_records=iterate_services,
)
