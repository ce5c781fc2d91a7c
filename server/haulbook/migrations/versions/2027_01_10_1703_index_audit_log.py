"""Label and index the audit log"""

import sqlalchemy as sa
from alembic import op

revision = "50517f22b2dd"
down_revision = "704eea053214"


def upgrade() -> None:
    op.add_column("audit_entries", sa.Column("subject_label", sa.Text(), nullable=True))
    op.create_index(
        "ix_audit_entries_subject",
        "audit_entries",
        ["operator_id", "subject_table", "occurred_at", "id"],
    )
    op.create_index("ix_audit_entries_actor", "audit_entries", ["actor_id", "occurred_at", "id"])
    op.create_index(
        "ix_audit_entries_actor_subject",
        "audit_entries",
        ["actor_id", "subject_table", "occurred_at", "id"],
    )
