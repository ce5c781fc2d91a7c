"""Add a shift's unpaid break"""

import sqlalchemy as sa
from alembic import op

revision = "8f3a52c7d1e4"
down_revision = "7be2a90c41d3"


def upgrade() -> None:
    op.add_column("shifts", sa.Column("unpaid_break_minutes", sa.Integer(), nullable=True))
