"""Create pay rates, approvals, flags and entered distances"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql
from sqlalchemy.schema import SchemaItem

from haulbook.migrations.immutability import make_table_immutable

revision = "4ac98f83c73a"
down_revision = "6f25f8a059c3"


def upgrade() -> None:
    create_driver_table(
        "pay_rates",
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.Column("hourly", sa.Numeric(8, 4), nullable=False),
        sa.Column("per_km", sa.Numeric(8, 4), nullable=False),
        sa.Column("overtime_after_hours", sa.Numeric(4, 2), nullable=False),
        sa.Column("overtime_multiplier", sa.Numeric(4, 2), nullable=False),
        sa.UniqueConstraint(
            "operator_id",
            "driver_id",
            "effective_from",
            name=op.f("uq_pay_rates_operator_id_driver_id_effective_from"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    create_record_table(
        "pay_approvals",
        sa.Column("days", postgresql.JSONB(), nullable=False),
        sa.Column("amount", sa.Numeric(14, 2), nullable=False),
    )
    create_record_table("pay_flags")
    create_record_table("pay_distances", sa.Column("actual_km", sa.Integer(), nullable=False))


def create_driver_table(name: str, *items: SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        *items,
        sa.ForeignKeyConstraint(
            ["operator_id", "driver_id"],
            ["users.operator_id", "users.id"],
            name=op.f(f"fk_{name}_operator_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f(f"fk_{name}_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f(f"pk_{name}")),
    )


def create_record_table(name: str, *items: SchemaItem) -> None:
    create_driver_table(
        name,
        sa.Column("sequence", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("recorded_by_name", sa.Text(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retain_until", sa.DateTime(timezone=True), nullable=False),
        *items,
    )
    op.create_index(f"ix_{name}_period", name, ["operator_id", "period_end"])
    make_table_immutable(name)
