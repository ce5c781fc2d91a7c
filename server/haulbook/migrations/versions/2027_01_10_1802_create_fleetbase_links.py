"""Create the links to Fleetbase records"""

revision = "1e8c2a5b38d4"
down_revision = "023eef006dc8"


def upgrade() -> None:
    pass
