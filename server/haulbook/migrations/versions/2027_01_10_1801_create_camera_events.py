"""Create camera events"""

revision = "023eef006dc8"
down_revision = "7000995163a0"


def upgrade() -> None:
    pass
