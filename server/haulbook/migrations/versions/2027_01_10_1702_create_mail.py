"""Create outgoing mail and password resets"""

revision = "704eea053214"
down_revision = "a577b5574c9a"


def upgrade() -> None:
    pass
