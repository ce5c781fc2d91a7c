from datetime import date, datetime

from haulbook.core.pagination import Page, PageQuery
from haulbook.core.schemas import SearchText
from haulbook.users.schemas import PersonSummary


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
