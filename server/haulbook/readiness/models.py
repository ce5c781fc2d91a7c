from datetime import date, datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from haulbook.core.models import TenantModel


class PeriodCounts(TenantModel):
    """The shift and diary counts of one KPI period. See `haulbook.readiness.count_cache`."""

    __tablename__ = "readiness_period_counts"
    __table_args__ = (UniqueConstraint("operator_id", "from_day"),)

    from_day: Mapped[date]
    # No record of a later instant affects the counts.
    depends_until: Mapped[datetime]
    shift_count: Mapped[int]
    signed_shift_count: Mapped[int]
    work_day_count: Mapped[int]
    # The work days that have ended or are already confirmed.
    diary_day_count: Mapped[int]
    confirmed_day_count: Mapped[int]
