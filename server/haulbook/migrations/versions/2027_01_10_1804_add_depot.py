"""Add an operator's depot"""

import sqlalchemy as sa
from alembic import op

revision = "6d41c09be2f7"
down_revision = "a76b1ec7f355"


def upgrade() -> None:
    op.add_column("operators", sa.Column("depot_address", sa.Text(), nullable=True))
    op.add_column("operators", sa.Column("depot_lat", sa.Double(), nullable=True))
    op.add_column("operators", sa.Column("depot_lng", sa.Double(), nullable=True))
