"""Create service records"""

revision = "a577b5574c9a"
down_revision = "da9ab3c5f70b"


def upgrade() -> None:
    pass
