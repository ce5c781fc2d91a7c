from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haulbook.core.models import TenantModel, build_tenant_foreign_key
from haulbook.users.models import User


class FatigueStatus(TenantModel):
    """The latest evaluation of a driver's diary. It holds until `next_evaluation_at`."""

    __tablename__ = "fatigue_statuses"
    __table_args__ = (
        build_tenant_foreign_key("driver_id", "users", ondelete="CASCADE"),
        UniqueConstraint("driver_id"),
        Index("ix_fatigue_statuses_due", "next_evaluation_at"),
    )
    owner_column = "driver_id"

    driver_id: Mapped[UUID] = mapped_column()
    # Breaches are up to date for the diary before this instant. A late entry moves it back.
    evaluated_until: Mapped[datetime]
    next_evaluation_at: Mapped[datetime | None]

    # The fields of schemas.FatigueState.
    activity: Mapped[str | None]
    activity_since: Mapped[datetime | None]
    rule: Mapped[str | None]
    rest_due_at: Mapped[datetime | None]
    work_allowed_at: Mapped[datetime | None]
    alert_severity: Mapped[str | None]
    is_diary_unchanged: Mapped[bool] = mapped_column(default=False)


class FatigueBreach(TenantModel):
    """A possible breach. It is kept, with `removed_at` set, when the diary stops showing it."""

    __tablename__ = "fatigue_breaches"
    __table_args__ = (
        build_tenant_foreign_key("driver_id", "users", ondelete="CASCADE"),
        UniqueConstraint("driver_id", "period_start", "rule", "kind"),
        Index("ix_fatigue_breaches_list", "operator_id", "day", "occurred_at", "id"),
        Index("ix_fatigue_breaches_driver", "driver_id", "day", "occurred_at", "id"),
    )
    owner_column = "driver_id"

    driver_id: Mapped[UUID] = mapped_column()
    rule: Mapped[str]
    kind: Mapped[str]
    period_start: Mapped[datetime]
    period_end: Mapped[datetime]
    # When work passed the maximum, or when the period that lacks rest ended.
    occurred_at: Mapped[datetime]
    # The calendar day of occurred_at in the driver's base time zone.
    day: Mapped[date]
    actual_minutes: Mapped[int | None]
    night_rest_count: Mapped[int | None]
    risk_category: Mapped[str | None]
    removed_at: Mapped[datetime | None]

    driver: Mapped[User] = relationship(foreign_keys=driver_id)

    @property
    def time_zone(self) -> str:
        return self.driver.time_zone
