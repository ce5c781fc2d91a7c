from uuid import UUID

from haulbook.core.optional_fields import OptionalPosition, OptionalShortText
from haulbook.core.pagination import Page, PageQuery
from haulbook.core.schemas import (
    OptionalNote,
    Schema,
    SearchText,
    ShortText,
)


class SiteInput(OptionalPosition):
    site_name: ShortText
    address: ShortText
    contact_phone: OptionalShortText = None
    instructions: OptionalNote = None


class SiteDetails(Schema):
    site_name: str
    address: str
    lat: float | None
    lng: float | None
    contact_phone: str | None
    instructions: str | None


class Site(SiteDetails):
    id: UUID


class SitePage(Page[Site]):
    pass


class SiteQuery(PageQuery):
    search: SearchText | None = None
