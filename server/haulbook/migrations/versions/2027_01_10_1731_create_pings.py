"""Create pings and latest positions"""

import sqlalchemy as sa
from alembic import op

revision = "6f25f8a059c3"
down_revision = "03eef047756e"


def upgrade() -> None:
    _create_position_table(
        "pings",
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("accuracy_m", sa.Double()),
        sa.Column("is_unverified", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("vehicle_id", "captured_at"),
        vehicle_column="vehicle_id",
    )
    op.create_index(
        "ix_pings_unverified", "pings", ["driver_id"], postgresql_where=sa.text("is_unverified")
    )
    _create_position_table(
        "vehicle_positions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("operator_id", sa.Uuid(), sa.ForeignKey("operators.id"), nullable=False),
        vehicle_column="id",
    )


def _create_position_table(name: str, *items: sa.schema.SchemaItem, vehicle_column: str) -> None:
    op.create_table(
        name,
        *items,
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("driver_id", sa.Uuid()),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("speed_kmh", sa.Double()),
        sa.Column("heading_deg", sa.Double()),
        sa.ForeignKeyConstraint(
            ["operator_id", vehicle_column],
            ["vehicles.operator_id", "vehicles.id"],
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "driver_id"], ["users.operator_id", "users.id"], ondelete="CASCADE"
        ),
    )
