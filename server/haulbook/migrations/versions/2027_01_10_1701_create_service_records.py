"""Create service records"""

import sqlalchemy as sa
from alembic import op

revision = "a577b5574c9a"
down_revision = "da9ab3c5f70b"


def upgrade() -> None:
    op.create_table(
        "service_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("serviced_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("odometer_km", sa.Integer(), nullable=True),
        sa.Column("work", sa.Text(), nullable=False),
        sa.Column("cost", sa.Numeric(12, 2), nullable=False),
        sa.Column("provider", sa.Text(), nullable=True),
        sa.Column("next_service_km", sa.Integer(), nullable=True),
        sa.Column("next_service_date", sa.Date(), nullable=True),
        sa.Column("due_km", sa.Integer(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("recorded_by_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_by_name", sa.Text(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("cost >= 0", name=op.f("ck_service_records_cost_is_not_negative")),
        sa.ForeignKeyConstraint(
            ["operator_id", "recorded_by_id"],
            ["users.operator_id", "users.id"],
            name=op.f("fk_service_records_operator_id_recorded_by_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id", "vehicle_id"],
            ["vehicles.operator_id", "vehicles.id"],
            name=op.f("fk_service_records_operator_id_vehicle_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_service_records_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_records")),
    )
    op.create_index(
        "ix_service_records_vehicle", "service_records", ["vehicle_id", "serviced_at", "id"]
    )
