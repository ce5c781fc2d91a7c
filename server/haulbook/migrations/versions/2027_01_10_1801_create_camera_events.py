"""Create camera events"""

import sqlalchemy as sa
from alembic import op

revision = "023eef006dc8"
down_revision = "7000995163a0"


def upgrade() -> None:
    op.create_table(
        "camera_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("burst_id", sa.Uuid(), nullable=False),
        sa.Column("external_source", sa.Text(), nullable=False),
        sa.Column("external_reference", sa.Text(), nullable=False),
        sa.Column("source_name", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "severity",
            sa.Enum("info", "warn", "critical", name="alertseverity", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("speed_kmh", sa.Double(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retain_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id", "driver_id"],
            ["users.operator_id", "users.id"],
            name=op.f("fk_camera_events_operator_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "vehicle_id"],
            ["vehicles.operator_id", "vehicles.id"],
            name=op.f("fk_camera_events_operator_id_vehicle_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_camera_events_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_camera_events")),
    )
    op.create_index(
        "uq_camera_events_external_reference",
        "camera_events",
        ["operator_id", "external_source", "external_reference"],
        unique=True,
    )
    op.create_index(
        "ix_camera_events_vehicle", "camera_events", ["vehicle_id", "occurred_at", "id"]
    )
    op.create_index("ix_camera_events_driver", "camera_events", ["driver_id"])
    op.create_index("ix_camera_events_burst", "camera_events", ["burst_id"])
    op.create_index(
        "uq_vehicles_telematics_id",
        "vehicles",
        ["operator_id", "telematics_id"],
        unique=True,
        postgresql_where=sa.text("archived_at IS NULL"),
    )
