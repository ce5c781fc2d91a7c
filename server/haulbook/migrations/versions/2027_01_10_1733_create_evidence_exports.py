"""Create evidence exports"""

import sqlalchemy as sa
from alembic import op

revision = "c328d0f6651f"
down_revision = "4ac98f83c73a"


def upgrade() -> None:
    op.create_table(
        "evidence_exports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("operator_id", sa.Uuid(), sa.ForeignKey("operators.id"), nullable=False),
        sa.Column("from_day", sa.Date(), nullable=False),
        sa.Column("to_day", sa.Date(), nullable=False),
        sa.Column("requested_by_name", sa.Text(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("record_count", sa.Integer()),
        sa.Column("pending_photo_count", sa.Integer()),
        sa.Column("size_bytes", sa.BigInteger()),
        sa.Column("expires_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint("from_day <= to_day", name="range_is_ordered"),
    )
    op.create_index(
        "ix_evidence_exports_newest", "evidence_exports", ["operator_id", "requested_at", "id"]
    )
    op.create_index("ix_evidence_exports_status", "evidence_exports", ["status", "expires_at"])

    op.create_index("ix_shifts_started", "shifts", ["operator_id", "started_at"])
    op.create_index("ix_defects_reported", "defects", ["operator_id", "reported_at"])
    op.create_index("ix_defect_events_occurred", "defect_events", ["operator_id", "occurred_at"])
    op.create_index("ix_service_records_date", "service_records", ["operator_id", "date"])
    op.create_index("ix_diary_entries_started", "diary_entries", ["operator_id", "started_at"])
    op.create_index("ix_diary_confirmations_day", "diary_confirmations", ["operator_id", "day"])
