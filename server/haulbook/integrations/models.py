from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Text, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from haulbook.core.models import TenantModel, build_tenant_foreign_key, build_tenant_key


class IntegrationKind(StrEnum):
    API = "api"
    FLEETBASE = "fleetbase"
    TRACCAR = "traccar"


class Scope(StrEnum):
    OPERATIONS = "operations"
    MAINTENANCE = "maintenance"
    TELEMATICS = "telematics"
    CAMERAS = "cameras"


class EventType(StrEnum):
    STOP_COMPLETED = "stop.completed"
    DEFECT_UPDATED = "defect.updated"
    ODOMETER_UPDATED = "odometer.updated"


class OutboundEvent(TenantModel):
    """An undelivered event. Its body is built from the subject's state at delivery."""

    __tablename__ = "outbound_events"
    __table_args__ = (
        build_tenant_foreign_key("integration_id", "integrations", ondelete="CASCADE"),
        Index("ix_outbound_events_due", "integration_id", "next_attempt_at"),
    )

    integration_id: Mapped[UUID]
    type: Mapped[EventType]
    subject_id: Mapped[UUID]
    created_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)


class Integration(TenantModel):
    """Another system that exchanges data with one operator."""

    __tablename__ = "integrations"
    __table_args__ = (build_tenant_key(),)

    kind: Mapped[IntegrationKind]
    name: Mapped[str]
    scopes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    is_enabled: Mapped[bool]
    # For calls to the other system: its webhook or base address, and the secret or its API key.
    url: Mapped[str | None]
    encrypted_secret: Mapped[str | None]
    # For calls from the other system.
    key_hash: Mapped[str | None] = mapped_column(unique=True)
    key_suffix: Mapped[str | None]
    created_at: Mapped[datetime]
    last_success_at: Mapped[datetime | None]
    last_error_at: Mapped[datetime | None]
    last_error_code: Mapped[str | None]
    last_error_detail: Mapped[str | None]

    @declared_attr
    @classmethod
    def pending_event_count(cls) -> Mapped[int]:
        statement = select(func.count()).where(OutboundEvent.integration_id == cls.id)
        return column_property(statement.scalar_subquery(), deferred=True)

    @property
    def has_secret(self) -> bool:
        return self.encrypted_secret is not None

    @property
    def source(self) -> str:
        """The `external_source` of the stops that it creates."""
        return f"integration:{self.id}"
