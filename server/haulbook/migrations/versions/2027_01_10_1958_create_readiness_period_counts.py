"""Create the cache of readiness counts"""

import sqlalchemy as sa
from alembic import op

revision = "7be2a90c41d3"
down_revision = "c801bd0fce52"


def upgrade() -> None:
    op.create_table(
        "readiness_period_counts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("operator_id", sa.Uuid(), sa.ForeignKey("operators.id"), nullable=False),
        sa.Column("from_day", sa.Date(), nullable=False),
        sa.Column("depends_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shift_count", sa.Integer(), nullable=False),
        sa.Column("signed_shift_count", sa.Integer(), nullable=False),
        sa.Column("work_day_count", sa.Integer(), nullable=False),
        sa.Column("diary_day_count", sa.Integer(), nullable=False),
        sa.Column("confirmed_day_count", sa.Integer(), nullable=False),
        sa.UniqueConstraint("operator_id", "from_day"),
    )
