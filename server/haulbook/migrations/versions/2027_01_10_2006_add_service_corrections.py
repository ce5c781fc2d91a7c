"""Add what correcting a service record needs"""

import sqlalchemy as sa
from alembic import op

revision = "c3e58f1a94d2"
down_revision = "8f3a52c7d1e4"


def upgrade() -> None:
    op.add_column(
        "service_records",
        sa.Column("has_set_schedule", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.add_column("service_records", sa.Column("replaced_odometer_km", sa.Integer(), nullable=True))
    op.add_column(
        "service_records", sa.Column("corrected_at", sa.DateTime(timezone=True), nullable=True)
    )
    # A back-dated record with nothing due may have been history, so it stays false.
    op.execute(
        """
        UPDATE service_records SET has_set_schedule = true
        WHERE num_nonnulls(next_service_km, next_service_date) > 0
          AND (serviced_at = recorded_at OR num_nonnulls(due_km, due_date) > 0)
        """
    )
