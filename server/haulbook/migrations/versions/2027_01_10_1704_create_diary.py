"""Create the work diary"""

revision = "8ba808967970"
down_revision = "50517f22b2dd"


def upgrade() -> None:
    pass
