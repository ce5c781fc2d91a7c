"""Create the links to Fleetbase records"""

import sqlalchemy as sa
from alembic import op

revision = "1e8c2a5b38d4"
down_revision = "023eef006dc8"


def upgrade() -> None:
    op.create_table(
        "fleetbase_stop_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("integration_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Text(), nullable=False),
        sa.Column("place_id", sa.Text(), nullable=False),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column("assignment_hash", sa.Text(), nullable=True),
        sa.Column("details_hash", sa.Text(), nullable=True),
        sa.Column("is_delivered", sa.Boolean(), nullable=False),
        sa.Column("proof_id", sa.Text(), nullable=True),
        _build_integration_key("integration_id"),
        sa.ForeignKeyConstraint(["operator_id"], ["operators.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("integration_id", "order_id", "place_id"),
    )
    op.create_table(
        "fleetbase_work_order_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("integration_id", sa.Uuid(), nullable=False),
        sa.Column("defect_id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Text(), nullable=False),
        sa.Column("details_hash", sa.Text(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_open", sa.Boolean(), nullable=False),
        sa.Column("proposal_count", sa.Integer(), nullable=False),
        sa.Column("polled_at", sa.DateTime(timezone=True), nullable=False),
        _build_integration_key("integration_id"),
        sa.ForeignKeyConstraint(
            ["operator_id", "defect_id"], ["defects.operator_id", "defects.id"], ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["operator_id"], ["operators.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("defect_id", "integration_id"),
    )
    op.create_index(
        "ix_fleetbase_work_order_links_open",
        "fleetbase_work_order_links",
        ["integration_id", "polled_at"],
        postgresql_where=sa.text("is_open"),
    )
    op.create_table(
        "fleetbase_throttles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("window_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        _build_integration_key("id"),
        sa.ForeignKeyConstraint(["operator_id"], ["operators.id"]),
        sa.PrimaryKeyConstraint("id"),
    )


def _build_integration_key(column: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["operator_id", column], ["integrations.operator_id", "integrations.id"], ondelete="CASCADE"
    )
