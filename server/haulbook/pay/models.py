from datetime import date, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haulbook.core.models import JsonObject, TenantModel, build_tenant_foreign_key
from haulbook.users.models import User

# Seven years, including two leap days.
PAY_RETENTION = timedelta(days=2557)


class PayRate(TenantModel):
    __tablename__ = "pay_rates"
    __table_args__ = (
        build_tenant_foreign_key("driver_id", "users"),
        UniqueConstraint(
            "operator_id", "driver_id", "effective_from", postgresql_nulls_not_distinct=True
        ),
    )

    # Null for the operator's default rate.
    driver_id: Mapped[UUID | None] = mapped_column()
    effective_from: Mapped[date]
    hourly: Mapped[Decimal] = mapped_column(Numeric(8, 4))
    per_km: Mapped[Decimal] = mapped_column(Numeric(8, 4))
    overtime_after_hours: Mapped[Decimal] = mapped_column(Numeric(4, 2))
    overtime_multiplier: Mapped[Decimal] = mapped_column(Numeric(4, 2))

    driver: Mapped[User | None] = relationship(foreign_keys=driver_id, viewonly=True)


class PayRecord(TenantModel):
    """A manager's decision about one driver's pay over a period. Triggers make it immutable."""

    __abstract__ = True
    owner_column = "driver_id"

    # Orders records that have the same recorded_at.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    driver_id: Mapped[UUID]
    period_start: Mapped[date]
    period_end: Mapped[date]
    note: Mapped[str | None]
    recorded_by_name: Mapped[str]
    recorded_at: Mapped[datetime]
    retain_until: Mapped[datetime]

    def includes_date(self, day: date) -> bool:
        return self.period_start <= day <= self.period_end


class PayApproval(PayRecord):
    __tablename__ = "pay_approvals"
    __table_args__ = (
        build_tenant_foreign_key("driver_id", "users"),
        Index("ix_pay_approvals_period", "operator_id", "period_end"),
        Index("ix_pay_approvals_retention", "operator_id", "retain_until"),
    )

    # The schemas.PayDay of each date that was unapproved, or had changed since its approval.
    days: Mapped[list[JsonObject]]
    # What this approval adds to the earlier approvals of its period. It may be negative.
    amount: Mapped[Decimal] = mapped_column(Numeric(14, 2))


class PayFlag(PayRecord):
    __tablename__ = "pay_flags"
    __table_args__ = (
        build_tenant_foreign_key("driver_id", "users"),
        Index("ix_pay_flags_period", "operator_id", "period_end"),
    )


class PayDistance(PayRecord):
    """Replaces a missing or mistyped odometer distance. Its period is one date."""

    __tablename__ = "pay_distances"
    __table_args__ = (
        build_tenant_foreign_key("driver_id", "users"),
        Index("ix_pay_distances_period", "operator_id", "period_end"),
    )

    actual_km: Mapped[int]
