"""Add account deletion and retention"""

revision = "a76b1ec7f355"
down_revision = "1e8c2a5b38d4"


def upgrade() -> None:
    pass
