"""The demo data. A feature adds a module with one step, and lists it in `SEED_STEPS`."""

from datetime import datetime

from dev.server.seed.diary import seed_diary
from dev.server.seed.fatigue import seed_fatigue
from dev.server.seed.fleet import seed_fleet
from dev.server.seed.integrations import seed_integrations
from dev.server.seed.pay import seed_pay
from dev.server.seed.positions import seed_positions
from dev.server.seed.reports import seed_reports
from dev.server.seed.run_sheets import seed_run_sheets
from dev.server.seed.second_operator import seed_second_operator
from dev.server.seed.service_records import seed_service_records
from dev.server.seed.shifts import seed_shifts
from dev.server.seed.workshop import seed_workshop
from haulbook.core.resources import Resources

SEED_STEPS = [
    seed_shifts,
    seed_workshop,
    seed_service_records,
    seed_diary,
    seed_fatigue,
    seed_run_sheets,
    seed_reports,
    seed_positions,
    seed_pay,
    seed_integrations,
    seed_second_operator,
]

DEMO_LOGINS = {
    "mia@example.com": "Driver: prime mover and trailer today, pre-trip still to do",
    "priya@example.com": "Driver: rigid today, pre-trip still to do",
    "tom@example.com": "Driver: on shift, at stop 3 of 5",
    "manager@example.com": "Manager",
    "admin@example.com": "Admin",
    "disabled@example.com": "Driver with a disabled account",
    "coastal@example.com": "Admin of a second operator",
}


def seed_demo(resources: Resources, *, now: datetime) -> None:
    demo = seed_fleet(resources, now=now)
    for step in SEED_STEPS:
        step(demo)
