"""Create fatigue status and breaches"""

import sqlalchemy as sa
from alembic import op

revision = "8178702bc71f"
down_revision = "8ba808967970"


def upgrade() -> None:
    _create_driver_table(
        "fatigue_statuses",
        sa.Column("evaluated_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_evaluation_at", sa.DateTime(timezone=True)),
        sa.Column("activity", sa.Text()),
        sa.Column("activity_since", sa.DateTime(timezone=True)),
        sa.Column("rule", sa.Text()),
        sa.Column("rest_due_at", sa.DateTime(timezone=True)),
        sa.Column("work_allowed_at", sa.DateTime(timezone=True)),
        sa.Column("alert_severity", sa.Text()),
        sa.Column("is_diary_unchanged", sa.Boolean(), nullable=False),
        sa.UniqueConstraint("driver_id"),
    )
    op.create_index("ix_fatigue_statuses_due", "fatigue_statuses", ["next_evaluation_at"])

    _create_driver_table(
        "fatigue_breaches",
        sa.Column("rule", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("period_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("period_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("actual_minutes", sa.Integer()),
        sa.Column("night_rest_count", sa.Integer()),
        sa.Column("risk_category", sa.Text()),
        sa.Column("removed_at", sa.DateTime(timezone=True)),
        sa.UniqueConstraint("driver_id", "period_start", "rule", "kind"),
    )
    sort_key = ["day", "occurred_at", "id"]
    op.create_index("ix_fatigue_breaches_list", "fatigue_breaches", ["operator_id", *sort_key])
    op.create_index("ix_fatigue_breaches_driver", "fatigue_breaches", ["driver_id", *sort_key])


def _create_driver_table(name: str, *items: sa.schema.SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("operator_id", sa.Uuid(), sa.ForeignKey("operators.id"), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id", "driver_id"], ["users.operator_id", "users.id"], ondelete="CASCADE"
        ),
        *items,
    )
