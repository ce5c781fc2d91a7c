"""Create pay rates and pay lines"""

revision = "4ac98f83c73a"
down_revision = "6f25f8a059c3"


def upgrade() -> None:
    pass
