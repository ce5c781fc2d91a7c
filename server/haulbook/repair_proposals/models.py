from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from haulbook.core.models import TenantModel, build_tenant_foreign_key


class RepairProposal(TenantModel):
    """A repair that a maintenance system reported. It changes nothing until a manager signs."""

    __tablename__ = "repair_proposals"
    __table_args__ = (
        build_tenant_foreign_key("defect_id", "defects", ondelete="CASCADE"),
        UniqueConstraint("defect_id", "source", "reference"),
    )

    defect_id: Mapped[UUID]
    source: Mapped[str]
    source_name: Mapped[str]
    reference: Mapped[str]
    repairer: Mapped[str]
    work: Mapped[str]
    cost: Mapped[Decimal | None] = mapped_column(Numeric(12, 2))
    proposed_at: Mapped[datetime]
