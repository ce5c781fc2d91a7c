"""Create pings and latest positions"""

revision = "6f25f8a059c3"
down_revision = "03eef047756e"


def upgrade() -> None:
    pass
