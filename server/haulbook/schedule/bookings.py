"""Finds the shift that a plan overlaps. The exclusion constraints cannot say which one it is."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.schedule.wording import format_period
from haulbook.shifts.eligibility import list_eligibility_problems
from haulbook.shifts.models import Allocation, Shift, ShiftStatus
from haulbook.shifts.schemas import PlannedPeriod, Problem
from haulbook.users.models import User
from haulbook.vehicles.models import Vehicle

OPEN_STATUSES = (ShiftStatus.PLANNED, ShiftStatus.ACTIVE)


class Booking(NamedTuple):
    driver_name: str
    start: datetime
    end: datetime


class Bookings:
    """The planned periods of open shifts, by the id of each driver and vehicle on them."""

    def __init__(self, time_zone: str) -> None:
        self._time_zone = time_zone
        self._by_subject_id: defaultdict[UUID, list[Booking]] = defaultdict(list)

    def add_booking(self, subject_ids: Sequence[UUID], booking: Booking) -> None:
        for subject_id in subject_ids:
            self._by_subject_id[subject_id].append(booking)

    def find_driver_overlap(self, driver: User, period: PlannedPeriod) -> Problem | None:
        booking = self._find_booking(driver.id, period)
        if booking is None:
            return None
        message = f"{driver.name} already has a shift on {self._format_booking(booking)}."
        return Problem(code="driver_overlap", message=message, vehicle_id=None)

    def find_vehicle_overlap(self, vehicle: Vehicle, period: PlannedPeriod) -> Problem | None:
        booking = self._find_booking(vehicle.id, period)
        if booking is None:
            return None
        message = (
            f"{vehicle.rego} is with {booking.driver_name} on {self._format_booking(booking)}."
        )
        return Problem(code="vehicle_overlap", message=message, vehicle_id=vehicle.id)

    def _find_booking(self, subject_id: UUID, period: PlannedPeriod) -> Booking | None:
        for booking in self._by_subject_id[subject_id]:
            if booking.start < period.planned_end and booking.end > period.planned_start:
                return booking
        return None

    def _format_booking(self, booking: Booking) -> str:
        return format_period(booking.start, booking.end, self._time_zone)


def load_bookings(
    context: Context, start: datetime, end: datetime, *, excluded_shift_id: UUID | None = None
) -> Bookings:
    rows = context.session.execute(
        select_visible(context, Shift)
        .join(Shift.driver)
        .join(Shift.allocations)
        .where(Shift.status.in_(OPEN_STATUSES), Shift.id != excluded_shift_id)
        .where(Shift.planned_start < end, Shift.planned_end > start)
        .order_by(Shift.planned_start)
        .with_only_columns(
            Shift.driver_id,
            Allocation.vehicle_id,
            User.name,
            Allocation.planned_start,
            Allocation.planned_end,
        )
    )
    bookings = Bookings(context.user.time_zone)
    for driver_id, vehicle_id, driver_name, planned_start, planned_end in rows:
        booking = Booking(driver_name, planned_start, planned_end)
        bookings.add_booking([driver_id, vehicle_id], booking)
    return bookings


def list_refusals(
    bookings: Bookings, driver: User, vehicles: Sequence[Vehicle], period: PlannedPeriod
) -> list[Problem]:
    overlaps = [
        bookings.find_driver_overlap(driver, period),
        *(bookings.find_vehicle_overlap(vehicle, period) for vehicle in vehicles),
    ]
    return [
        *list_eligibility_problems(driver, vehicles, planned_end=period.planned_end),
        *(overlap for overlap in overlaps if overlap),
    ]
