"""Index the managers' defect lists, and record why a manager closed a shift"""

import sqlalchemy as sa
from alembic import op

revision = "da9ab3c5f70b"
down_revision = "1ca9acfa98ec"

PRIORITY = (
    "CASE WHEN status = 'open' AND severity = 'major' THEN 4 WHEN status = 'open' THEN 3 "
    "WHEN status = 'deferred' THEN 2 WHEN status <> 'confirmed' THEN 1 ELSE 0 END"
)


def upgrade() -> None:
    op.add_column(
        "defects",
        sa.Column("priority", sa.Integer(), sa.Computed(PRIORITY, persisted=True), nullable=False),
    )
    op.create_index("ix_defects_list", "defects", ["operator_id", "priority", "reported_at", "id"])
    op.create_index(
        "ix_defects_vehicle_list", "defects", ["vehicle_id", "priority", "reported_at", "id"]
    )
    op.create_index(
        "ix_defects_deferred",
        "defects",
        ["operator_id", "deferred_until"],
        postgresql_where=sa.text("deferred_until IS NOT NULL"),
    )
    op.add_column("shifts", sa.Column("manager_close_reason", sa.Text(), nullable=True))
