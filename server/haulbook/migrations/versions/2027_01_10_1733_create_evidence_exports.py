"""Create evidence exports"""

revision = "c328d0f6651f"
down_revision = "4ac98f83c73a"


def upgrade() -> None:
    pass
