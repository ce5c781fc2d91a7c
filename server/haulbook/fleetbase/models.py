from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from haulbook.core.models import TenantModel, build_tenant_foreign_key


class StopLink(TenantModel):
    """One place of a Fleetbase order, and what has been exchanged about it."""

    __tablename__ = "fleetbase_stop_links"
    __table_args__ = (
        build_tenant_foreign_key("integration_id", "integrations", ondelete="CASCADE"),
        UniqueConstraint("integration_id", "order_id", "place_id"),
    )

    integration_id: Mapped[UUID]
    order_id: Mapped[str]
    place_id: Mapped[str]
    # A failed stop stays on its run-sheet, so a rescheduled order needs another reference.
    attempt_number: Mapped[int]
    # Hashes of what was last imported. Null while the order has no stop for this place.
    assignment_hash: Mapped[str | None]
    details_hash: Mapped[str | None]
    is_delivered: Mapped[bool] = mapped_column(default=False)
    proof_id: Mapped[str | None]

    @property
    def reference(self) -> str:
        """The stop's `external_reference`."""
        return f"{self.order_id}/{self.place_id}/{self.attempt_number}"


def parse_reference(reference: str) -> tuple[str, str]:
    """Return the order id and the place id of a `StopLink.reference`."""
    order_id, place_id, _ = reference.split("/")
    return order_id, place_id


class WorkOrderLink(TenantModel):
    """The Fleetbase work order of one defect."""

    __tablename__ = "fleetbase_work_order_links"
    __table_args__ = (
        build_tenant_foreign_key("integration_id", "integrations", ondelete="CASCADE"),
        build_tenant_foreign_key("defect_id", "defects", ondelete="CASCADE"),
        UniqueConstraint("defect_id", "integration_id"),
        Index(
            "ix_fleetbase_work_order_links_open",
            "integration_id",
            "polled_at",
            postgresql_where=text("is_open"),
        ),
    )

    integration_id: Mapped[UUID]
    defect_id: Mapped[UUID]
    work_order_id: Mapped[str]
    details_hash: Mapped[str]
    # The defect's `last_reported_at` when it was last sent. Null once it is resolved.
    reported_at: Mapped[datetime | None]
    is_open: Mapped[bool]
    proposal_count: Mapped[int] = mapped_column(default=0)
    polled_at: Mapped[datetime]


class Throttle(TenantModel):
    """The request count of one integration, shared by all processes. `id` is the integration's."""

    __tablename__ = "fleetbase_throttles"
    __table_args__ = (build_tenant_foreign_key("id", "integrations", ondelete="CASCADE"),)

    window_ends_at: Mapped[datetime]
    request_count: Mapped[int]
