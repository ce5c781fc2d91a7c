"""Add account deletion and retention"""

import sqlalchemy as sa
from alembic import op

revision = "a76b1ec7f355"
down_revision = "1e8c2a5b38d4"


def upgrade() -> None:
    op.add_column("users", sa.Column("deleted_at", sa.DateTime(timezone=True)))
    op.add_column("users", sa.Column("erased_at", sa.DateTime(timezone=True)))
    op.create_check_constraint(
        op.f("ck_users_deleted_user_is_inactive"), "users", "deleted_at IS NULL OR NOT active"
    )
    op.create_index(
        "ix_users_pending_erasure",
        "users",
        ["deleted_at"],
        postgresql_where=sa.text("deleted_at IS NOT NULL AND erased_at IS NULL"),
    )
