from datetime import date, datetime

from haulbook.core.pagination import Page, PageQuery
from haulbook.core.schemas import Schema, SearchText
from haulbook.shifts.schemas import Shift
from haulbook.users.schemas import PersonSummary
from haulbook.vehicles.schemas import VehicleSummary


class DriverProfile(PersonSummary):
    licence_no: str | None
    licence_expiry: date | None
    time_zone: str
    active: bool
    last_synced_at: datetime | None


class DriverSummary(DriverProfile):
    is_on_shift: bool


class DriverPage(Page[DriverSummary]):
    pass


class DriverQuery(PageQuery):
    search: SearchText | None = None
    is_on_shift: bool | None = None


class DriverShift(Shift):
    vehicles: list[VehicleSummary]


class DriverShifts(Schema):
    current: DriverShift | None
    next: DriverShift | None
    recent: list[DriverShift]
