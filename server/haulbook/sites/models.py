from sqlalchemy import Computed, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from haulbook.core.models import TenantModel


class SiteColumns:
    """A stop copies these from a site, so that editing the site changes no run-sheet."""

    site_name: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    contact_phone: Mapped[str | None]
    instructions: Mapped[str | None]


class Site(SiteColumns, TenantModel):
    __tablename__ = "sites"
    __table_args__ = (
        UniqueConstraint("operator_id", "search_text"),
        Index("ix_sites_name", "operator_id", "site_name", "id"),
    )

    search_text: Mapped[str] = mapped_column(
        Computed("lower(site_name || ', ' || address)", persisted=True)
    )
