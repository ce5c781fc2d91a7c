"""Add a shift's length and mass"""

import sqlalchemy as sa
from alembic import op

revision = "03eef047756e"
down_revision = "5127e84a1852"


def upgrade() -> None:
    op.add_column("shifts", sa.Column("length_m", sa.Double(), nullable=True))
    op.add_column("shifts", sa.Column("gross_mass_kg", sa.Integer(), nullable=True))
