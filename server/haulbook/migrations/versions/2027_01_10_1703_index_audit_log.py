"""Index the audit log"""

revision = "50517f22b2dd"
down_revision = "704eea053214"


def upgrade() -> None:
    pass
